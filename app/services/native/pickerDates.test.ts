import {convertFromPickerDate, convertToPickerDate} from './pickerDates';

test.each(['1900-01-01', '2011-12-30', '2024-02-29', '2025-03-30'])(
  '%s survives the round trip through the picker',
  date => {
    expect(convertFromPickerDate(convertToPickerDate(date))).toBe(date);
  },
);

test.each(['2025-03-01T00:00:00Z', '2025-03-01T23:59:59Z'])(
  'convertFromPickerDate reads %s in UTC',
  instant => {
    expect(convertFromPickerDate(new Date(instant))).toBe('2025-03-01');
  },
);

test('convertFromPickerDate clamps to maximumDate', () => {
  expect(
    convertFromPickerDate(new Date('2025-03-02T12:00:00Z'), '2025-03-01'),
  ).toBe('2025-03-01');
});
