import {parseDate, parseYear} from './parseDate';

test.each([
  '2024-03-25',
  '2024/3/25',
  '2024-03-25T23:30:00-08:00',
  '20240325',
  '25/03/2024',
  '3/25/2024 1:30 PM',
  '25.03.24',
  '25 Mar 2024',
  '25-Mar-24',
  'Monday, March 25th, 2024',
  '25. März 2024',
  '25 de marzo de 2024',
  '25 марта 2024 г.',
  '2024年3月25日',
  '２０２４／３／２５',
  '٢٥/٣/٢٠٢٤',
  '45376',
])('reads %s as 25 March 2024', text => {
  expect(parseDate(text)).toMatchObject({
    dayFirst: '2024-03-25',
    monthFirst: '2024-03-25',
  });
});

test('gives both readings of an ambiguous date', () => {
  expect(parseDate('03/04/2025')).toEqual({
    dayFirst: '2025-04-03',
    monthFirst: '2025-03-04',
    provenOrder: null,
  });
});

test.each([
  ['25/12/2024', 'dayFirst'],
  ['12/25/2024', 'monthFirst'],
  ['2024-12-25', null],
  ['05/05/2024', null],
])('the order that %s proves is %s', (text, expectedOrder) => {
  expect(parseDate(text).provenOrder).toBe(expectedOrder);
});

test.each([
  '',
  'soon',
  '2023-02-29',
  '31/31/2024',
  '1899-12-31',
  'May 2024',
  '2024',
])('rejects "%s"', text => {
  expect(parseDate(text)).toBeNull();
});

test.each([
  ['2019', 2019],
  ['2019.0', 2019],
  ['May 2019', 2019],
  ['2021, 2018', 2018],
  ['03/04/19', 2019],
  ['often', null],
])('the year of "%s" is %s', (text, expectedYear) => {
  expect(parseYear(text)).toBe(expectedYear);
});
