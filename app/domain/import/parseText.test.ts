import {createPolarstepsTrip} from '../../../dev/testing/importSamples';
import {decodeText, parseText} from './parseText';

function getErrorCode(operation) {
  try {
    operation();
  } catch (error) {
    return error.code;
  }
}

describe('a table of marks', () => {
  const expectedMark = {
    query: {countries: [{text: 'Chile'}], cities: [{text: 'Arica'}]},
    status: 'lived',
    year: 2012,
  };

  test.each([
    ['commas', 'Country,City,Status,Year\nChile,Arica,Lived,2012'],
    ['semicolons', 'Country;City;Status;Year\nChile;Arica;Lived;2012'],
    ['tabs', 'Country\tCity\tStatus\tYear\nChile\tArica\tLived\t2012'],
    ['pipes', 'Country|City|Status|Year\nChile|Arica|Lived|2012'],
    [
      'Markdown',
      '```\n| Country | City | Status | Year |\n|---|---|---|---|\n| Chile | Arica | Lived | 2012 |\n```',
    ],
    [
      'CRLF and empty rows',
      'Country,City,Status,Year\r\n,,,\r\n\r\nChile,Arica,Lived,2012\r\n',
    ],
    [
      'another order and case',
      'YEAR,status,CITY,country_name\n2012,LIVED,Arica,Chile',
    ],
    [
      'a title with commas',
      'Here, there, everywhere\nCountry;City;Status;Year\nChile;Arica;Lived;2012',
    ],
    [
      'spaces before quotes',
      'Country, City, Status, Year\n"Chile", "Arica", Lived, 2012',
    ],
    ['Spanish headers', 'País;Ciudad;Estado;Año\nChile;Arica;Vivido;2012'],
    ['checkbox columns', 'Country,City,Visited,Lived\nChile,Arica,x,2012'],
  ])('is read with %s', (_, text) => {
    expect(parseText(text).marks).toMatchObject([expectedMark]);
  });

  test('numbers rows by line, past a cell with a line break', () => {
    const {marks} = parseText('Country,City\n\nPeru,"Lima\nCusco"\nChile,');

    expect(marks.map(mark => mark.line)).toEqual([3, 5]);
  });

  test.each([
    ['aboveHeader', 1, 'Holidays\nCountry,Year\nPeru,2019'],
    ['ignoredColumn', 1, 'Country,Cost\nPeru,900'],
    ['notVisited', 2, 'Country,Visited\nPeru,'],
    ['missingPlace', 2, 'Country,Year\n,2019'],
    ['invalidYear', 2, 'Country,Year\nPeru,often'],
    ['extraCells', 2, 'Country,Year\nKorea, South,2019'],
  ])('reports %s on line %d', (reason, line, text) => {
    expect(parseText(text).issues).toMatchObject([{reason, line}]);
  });

  test('is refused with the line of an unclosed quote', () => {
    expect(() =>
      parseText('Country,City\nPeru,Lima\n"Chile,Arica\nCuba,'),
    ).toThrow(expect.objectContaining({code: 'malformedQuotes', line: 3}));
  });
});

describe('a table of trips', () => {
  const ambiguousText = 'Trip,From,To\nRome,01/02/2020,03/02/2020';

  test('takes the date order from a row that proves it', () => {
    const {trips} = parseText(`${ambiguousText}\nOslo,30/06/2020,01/07/2020`);

    expect(trips[0]).toMatchObject({
      startDate: '2020-02-01',
      endDate: '2020-02-03',
    });
  });

  test('asks for the date order if no row proves it', () => {
    expect(parseText(ambiguousText).ambiguousDate).toEqual({
      line: 2,
      text: '01/02/2020',
      dayFirst: '2020-02-01',
      monthFirst: '2020-01-02',
    });
  });

  test('asks for the date order if rows prove both', () => {
    const text = `${ambiguousText}\nOslo,30/06/2020,\nBern,06/30/2020,`;

    expect(parseText(text).ambiguousDate.line).toBe(2);
  });

  test('uses the chosen date order', () => {
    expect(parseText(ambiguousText, 'monthFirst').trips).toMatchObject([
      {startDate: '2020-01-02', endDate: '2020-03-02'},
    ]);
  });

  test.each(['Departure,Return', 'Arrival,Departure'])(
    'takes its dates from the columns %s',
    columns => {
      const {trips} = parseText(`Trip,${columns}\nRome,2020-03-01,2020-03-04`);

      expect(trips).toMatchObject([
        {startDate: '2020-03-01', endDate: '2020-03-04'},
      ]);
    },
  );

  test('joins the rows that have one name and date range', () => {
    const {trips} = parseText(
      'Trip,Date,City\nRail,2020-05-01,Bern\nRail,2020-05-01,Basel',
    );

    expect(trips.map(trip => trip.places.length)).toEqual([2]);
  });

  test.each([
    ['invalidDate', 'Rome,2020-02-30,2020-03-01'],
    ['reversedDates', 'Rome,2020-03-02,2020-03-01'],
    ['missingTripName', ',2020-03-01,2020-03-02'],
  ])('leaves out a row with %s', (reason, row) => {
    expect(parseText(`Trip,Start,End\n${row}`)).toMatchObject({
      trips: [],
      issues: [{reason, line: 2}],
    });
  });
});

describe('a Polarsteps trip', () => {
  const lateEvening = Date.UTC(2023, 4, 3, 23) / 1000;

  test.each([
    ['Asia/Tokyo', '2023-05-04'],
    [null, '2023-05-03'],
    ['Unknown/Zone', '2023-05-03'],
  ])('in time zone %s starts on %s', (timeZone, expectedDate) => {
    const text = createPolarstepsTrip({
      start_date: lateEvening,
      timezone_id: timeZone,
    });

    expect(parseText(text).trips[0].startDate).toBe(expectedDate);
  });

  test('without an end date ends at its last step', () => {
    const text = createPolarstepsTrip({
      end_date: null,
      all_steps: [{id: 1, start_time: Date.UTC(2023, 4, 6) / 1000}],
    });

    expect(parseText(text).trips[0].endDate).toBe('2023-05-06');
  });

  test('keeps the summary and the step descriptions as its note', () => {
    const text = createPolarstepsTrip({
      summary: 'By rail',
      all_steps: [{id: 1, display_name: 'Porto', description: 'Rain.'}],
    });

    expect(parseText(text).trips[0].note).toBe('By rail\n\nPorto\nRain.');
  });
});

test.each([
  ['empty', 'blank text', ' \n\n'],
  ['empty', 'a header alone', 'Country,City'],
  ['textTooLarge', 'text over 10 MB', 'a'.repeat(10 * 1024 ** 2 + 1)],
  ['tooManyRows', 'a list of 50,001 lines', 'Peru\n'.repeat(50_001)],
  ['tooManyRows', 'a line of 150,001 names', 'Peru,'.repeat(150_001)],
  [
    'tooManyRows',
    'a table of 50,001 rows',
    `Country,Year\n${'Peru,\n'.repeat(50_001)}`,
  ],
  ['unsupportedJson', 'other JSON', '{"places": []}'],
  [
    'unsupportedJson',
    'a truncated beans backup',
    '{"grps":{}}\n---\n{"locs":{"FRA"',
  ],
  ['notUtf8', 'UTF-16 without a byte order mark', 'P\0e\0r\0u\0'],
])('throws %s for %s', (expectedCode, _, text) => {
  expect(getErrorCode(() => parseText(text))).toBe(expectedCode);
});

test('a list with a city that is spelled like a column name is not a table', () => {
  const {marks} = parseText('Juneau, AK\nNome, AK\nSitka, AK');

  expect(marks.map(mark => mark.query.type)).toEqual([
    'names',
    'names',
    'names',
  ]);
});

test('accepts a table of exactly 50,000 rows', () => {
  expect(
    parseText(`Country,Year\n${'Peru,\n'.repeat(50_000)}`).marks,
  ).toHaveLength(50_000);
});

test('decodeText drops a byte order mark', () => {
  expect(decodeText(Buffer.from('\ufeffŁódź'))).toBe('Łódź');
});

test.each(['latin1', 'utf16le'])('decodeText refuses %s', encoding => {
  expect(
    getErrorCode(() => decodeText(Buffer.from('\ufeffCuraçao', encoding))),
  ).toBe('notUtf8');
});
