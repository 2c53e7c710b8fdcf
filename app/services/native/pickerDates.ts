import type {CalendarDate} from '../../domain/userData';

/**
 * The pickers work in UTC. Hermes caches the device's zone, so after a flight
 * JavaScript and the native picker could disagree on the local date.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function convertToPickerDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** Clamps to `maximumDate`, because Android's dialog reads its limit in the device's zone and may offer one more day. */
export function convertFromPickerDate(
  pickerDate: Date,
  maximumDate?: CalendarDate,
): CalendarDate {
  const date = pickerDate.toISOString().slice(0, 10);
  return maximumDate !== undefined && date > maximumDate ? maximumDate : date;
}
