import {parseCityRow} from './cities';

const COLUMNS = [
  '1',
  'Testdorf',
  'Testdorf',
  '',
  '-22.5',
  '17.1',
  'P',
  'PPL',
  'NA',
  '',
  '06',
  '',
  '',
  '',
  '900',
  '',
  '0',
  'Africa/Windhoek',
  '2023-01-01',
];

test('keeps the country code NA and the leading zero of an admin1 code', () => {
  expect(parseCityRow(COLUMNS.join('\t'), 0)).toMatchObject({
    countryIso2: 'NA',
    admin1Code: '06',
  });
});

test('rejects a line with an added column', () => {
  expect(() => parseCityRow([...COLUMNS, ''].join('\t'), 4)).toThrow(
    'line 5 has an unexpected shape at columnCount',
  );
});

test('rejects a latitude out of range', () => {
  const line = COLUMNS.join('\t').replace('-22.5', '122.5');

  expect(() => parseCityRow(line, 0)).toThrow('unexpected shape at lat');
});
