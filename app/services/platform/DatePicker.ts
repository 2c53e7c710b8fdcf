import type {ComponentType} from 'react';

import type {CalendarDate} from '../../domain/userData';

export interface DatePickerProps {
  /** The accessible name and title of the picker. */
  label: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** A modal picker that opens when it mounts. The parent unmounts it in either callback. */
export type DatePicker = ComponentType<DatePickerProps>;
