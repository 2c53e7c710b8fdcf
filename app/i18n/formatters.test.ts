import {createFormatters} from './formatters';

test.each([
  ['en', '2025-04-03', '2025-04-03', '3 Apr 2025'],
  ['en', '2025-04-03', '2025-04-07', '3–7 Apr 2025'],
  ['en', '2025-03-28', '2025-04-07', '28 Mar – 7 Apr 2025'],
  ['en', '2024-12-25', '2025-01-02', '25 Dec 2024 – 2 Jan 2025'],
  ['de', '2025-04-03', '2025-04-07', '3.–7. Apr. 2025'],
  ['ja', '2025-04-03', '2025-04-07', '2025年4月3日–7日'],
])(
  'formatDateRange in %s formats %s to %s',
  (locale, startDate, endDate, expectedText) => {
    expect(createFormatters(locale).formatDateRange({startDate, endDate})).toBe(
      expectedText,
    );
  },
);

test.each([
  ['en', 0, '0.0%'],
  ['de', 13.3, '13,3\u00a0%'],
  ['tr', 13.3, '%13,3'],
])('formatPercentage in %s formats %d', (locale, percentage, expectedText) => {
  expect(createFormatters(locale).formatPercentage(percentage)).toBe(
    expectedText,
  );
});
