import {createImportControl} from '../../../dev/testing/createImportContext';
import {
  createImportHarness,
  describePlace,
} from '../../../dev/testing/importHarness';
import {createPolarstepsTrip} from '../../../dev/testing/importSamples';
import {parseText} from '../../domain/import/parseText';
import {hasConflictingNote} from '../../domain/import/planTrips';
import {LOCALES} from '../../domain/locales';
import {createI18n} from '../../i18n/createI18n';
import {getCountries, getCountryName} from '../reference/countries';
import {matchSource} from './matchSource';

let harness;

beforeEach(async () => {
  harness = await createImportHarness();
});

async function getPlaces(text) {
  const {plan} = await harness.previewFile(text);
  return plan.marks.map(mark => describePlace(mark.place));
}

async function getMarks(text) {
  const {plan} = await harness.previewFile(text);
  return plan.marks.map(({place, value}) =>
    [place.city?.name ?? place.refId, value.status, value.firstVisitedYear]
      .join(' ')
      .trim(),
  );
}

async function getCandidates(text) {
  const {resolvedImport} = await harness.previewFile(text);
  return resolvedImport.questions[0].candidates.map(describePlace);
}

async function getIssues(text) {
  return (await harness.previewFile(text)).resolvedImport.issues;
}

describe('a list', () => {
  test.each([
    ['Chile, Kenya; Laos\nFiji', ['CL', 'KE', 'LA', 'FJ']],
    [
      '- Chile\n• Kenya\n3. Laos\n4) Fiji\n[x] Oman',
      ['CL', 'KE', 'LA', 'FJ', 'OM'],
    ],
    ['🇨🇱🇰🇪\n🇱🇦 Laos 🇫🇯 Fiji ❤️', ['CL', 'KE', 'LA', 'FJ']],
    ['FR, IN, DE, NA, che', ['FR', 'IN', 'DE', 'NA', 'CH']],
    ['U.S.A., the Gambia, Burma, St. Kitts & Nevis', ['US', 'GM', 'MM', 'KN']],
    ['法国、ドイツ，Україна، مصر', ['FR', 'DE', 'UA', 'EG']],
    ['Bosnia and Herzegovina', ['BA']],
    ['Korea, South, Korea, North', ['KR', 'KP']],
    ['Congo, Democratic Republic of the', ['CD']],
    ['Spain and Portugal', ['ES', 'PT']],
    ['Armenia, Colombia, Georgia', ['AM', 'CO', 'GE']],
    ['Countries visited:\nChile', ['CL']],
  ])('%j is the countries %j', async (text, expectedPlaces) => {
    expect(await getPlaces(text)).toEqual(expectedPlaces);
  });

  test.each([
    ['San Francisco, CA', ['San Francisco, California', 'US']],
    ['Athens, Georgia', ['Athens, Georgia', 'US']],
    ['Portland, ME, USA', ['Portland, Maine', 'US']],
    ['Washington, DC', ['Washington, District of Columbia', 'US']],
    ['Lebanon, PA', ['Lebanon, Pennsylvania', 'US']],
    ['London ON', ['London, Ontario', 'CA']],
    ['Córdoba (Spain)', ['Córdoba, Andalusia', 'ES']],
    ['München', ['Munich, Bavaria', 'DE']],
    ['경주', ['Gyeongju, Gyeongsangbuk-do', 'KR']],
    ['横滨', ['Yokohama, Kanagawa', 'JP']],
    ['Texas', ['US-TX', 'US']],
    ['🇺🇸 Georgia', ['US-GA', 'US']],
    [
      'Miami, FL; Atlanta; Georgia',
      ['Miami, Florida', 'US', 'Atlanta, Georgia', 'GE'],
    ],
  ])('%j is the places %j', async (text, expectedPlaces) => {
    expect(await getPlaces(text)).toEqual(expectedPlaces);
  });

  test.each(LOCALES)(
    'matches every country by its name in %s',
    async locale => {
      const iso2s = getCountries().map(country => country.iso2);
      const source = parseText(
        iso2s.map(iso2 => getCountryName(iso2, locale)).join('\n'),
      );

      const {marks} = await matchSource(
        harness.context.referenceDatabase,
        source,
        locale,
        createImportControl(),
      );

      expect(marks.map(({target}) => target.refId ?? target)).toEqual(iso2s);
    },
  );

  test.each(LOCALES)('matches the whole placeholder in %s', async locale => {
    const placeholder = createI18n(locale).t('importExport.input.placeholder');

    const {marks, issues} = await matchSource(
      harness.context.referenceDatabase,
      parseText(placeholder),
      locale,
      createImportControl(),
    );

    expect({
      places: marks.map(({target}) => target.city?.name ?? target.refId),
      issues,
    }).toEqual({places: ['FR', 'JP', 'PE', 'Kyoto', 'Denver'], issues: []});
  });

  test('does not read the code after an unknown city as a country', async () => {
    expect(await getPlaces('Gotham Falls, CA')).toEqual([]);
  });

  test('reports an unknown name with its line', async () => {
    expect(await getIssues('Chile\n\nMordor')).toEqual([
      {line: 3, text: 'Mordor', reason: 'unknownPlace'},
    ]);
  });

  test.each([
    ['Congo', ['CD', 'CG']],
    ['Georgia, USA', ['US-GA', 'GE']],
    ['Rome, New York', ['Rome, Lazio', 'Rome, New York']],
    ['Valencia', ['Valencia, Carabobo', 'Valencia, Valencia']],
  ])('asks about %j', async (text, expectedCandidates) => {
    expect((await getCandidates(text)).slice(0, 2)).toEqual(expectedCandidates);
  });

  test('asks once about a repeated name', async () => {
    const {resolvedImport} = await harness.previewFile(
      'Springfield\nspringfield',
    );

    expect(resolvedImport.questions).toHaveLength(1);
  });

  test('applies a status or year to the name beside it only', async () => {
    expect(await getMarks('Chile, Kenya (lived), Laos 2015')).toEqual([
      'CL been',
      'KE lived',
      'LA been 2015',
    ]);
  });

  test('applies a heading to the lines under it', async () => {
    expect(await getMarks('2015\nChile\n\nWant to go:\nKenya')).toEqual([
      'CL been 2015',
      'KE want',
    ]);
  });
});

describe('a table of marks', () => {
  test('marks the city and the country of each row, and merges repeated places', async () => {
    const text =
      '\ufeffTravels;;;\r\n;;;\r\nCountry;City;Status;Year\r\nnepal;Pokhara;Visited;2016\r\nNP;;been;\r\nCanada;London;want to go;';

    expect(await getMarks(text)).toEqual([
      'NP been 2016',
      'Pokhara been 2016',
      'CA want',
      'London want',
    ]);
  });

  test('qualifies a city by the region column', async () => {
    expect(await getPlaces('City,State,Country\nSpringfield,IL,USA')).toEqual([
      'US',
      'Springfield, Illinois',
    ]);
  });

  test('marks a region in a row without a city', async () => {
    expect(await getPlaces('Country,State\nUSA,CA')).toEqual(['US', 'US-CA']);
  });

  test('asks about a city that is not in the country of its row', async () => {
    expect(await getCandidates('Country,City\nPeru,Helsinki')).toEqual([
      'Helsinki, Uusimaa',
    ]);
  });

  test('asks what an unknown status means', async () => {
    const {resolvedImport} = await harness.previewFile(
      'Country,Status\nQatar,Layover',
    );

    expect(resolvedImport.questions).toMatchObject([
      {type: 'status', text: 'Layover', line: 2},
    ]);
  });

  test('reports a year in the future', async () => {
    expect(await getIssues('Country,Year\nPeru,2099')).toMatchObject([
      {reason: 'invalidYear', line: 2},
    ]);
  });
});

describe('a beans backup', () => {
  const createBackup = locs =>
    `{"id":0,"grps":{"1":{"key":1,"name":"Visited"},"7":{"key":7,"name":"Lived"}}}\n---\n${JSON.stringify({id: 0, locs})}`;

  test('takes each status from the name of its group', async () => {
    expect(await getMarks(createBackup({CHL: 1, XKO: 7, KEN: 0}))).toEqual([
      'CL been',
      'XK lived',
    ]);
  });

  test.each([
    ['CAN_BC', 'CA-BC'],
    ['CHN_HA', 'CN-HI'],
    ['FRA_BT', 'FR-BRE'],
    ['ITA_52', 'IT-52'],
    ['AFG_PT', 'AF-PIA'],
    ['HND_CP', 'HN-SB'],
    ['OMN_DH', 'OM-BU'],
    ['VEN_Z', 'VE-Z'],
  ])('matches the region %s to %s', async (code, expectedId) => {
    expect(
      await getPlaces(createBackup({[code.slice(0, 3)]: -1, [code]: 1})),
    ).toEqual([expectedId.slice(0, 2), expectedId]);
  });

  test('reports a code that covers two regions as unmatched', async () => {
    expect(await getIssues(createBackup({ESP_ML: 1}))).toMatchObject([
      {text: 'ESP_ML', reason: 'unknownPlace'},
    ]);
  });

  test('keeps the country of an unknown region', async () => {
    expect(await getPlaces(createBackup({JPN: -1, JPN_ZZ: 1}))).toEqual(['JP']);
  });
});

describe('a Polarsteps step', () => {
  const createTrip = location =>
    createPolarstepsTrip({all_steps: [{id: 1, location}]});

  test('is the city of its name that is nearest', async () => {
    const text = createTrip({
      name: 'Paris',
      country_code: 'US',
      lat: 33.66,
      lon: -95.55,
    });

    expect(await getPlaces(text)).toEqual(['US', 'Paris, Texas']);
  });

  test('is only its country if no city of its name is near', async () => {
    const text = createTrip({
      name: 'Paris',
      country_code: 'PE',
      lat: -13.1,
      lon: -72.5,
    });

    expect(await getPlaces(text)).toEqual(['PE']);
  });
});

test('shortens a trip name to the limit and reports it', async () => {
  const {resolvedImport} = await harness.previewFile(
    `Trip,Date\n${'🌍'.repeat(81)},2020-01-01`,
  );

  expect(resolvedImport).toMatchObject({
    trips: [{name: '🌍'.repeat(80)}],
    issues: [{reason: 'shortenedName'}],
  });
});

test('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await matchSource(
    harness.context.referenceDatabase,
    parseText('Peru\n'.repeat(200)),
    'en',
    {...createImportControl(), onProgress},
  );

  expect(onProgress.mock.calls.flat().slice(-2)).toEqual([0.5, 1]);
});

test.each([
  ['Saved', false],
  ['Imported', true],
])(
  'the note %j beside the saved note "Saved" conflicts: %s',
  async (note, isConflict) => {
    const {previewFile} = await createImportHarness({
      data: {
        trips: [
          {
            name: 'Alps',
            startDate: '2020-01-01',
            endDate: '2020-01-01',
            note: 'Saved',
          },
        ],
      },
    });

    const {plan} = await previewFile(`Trip,Date,Note\nAlps,2020-01-01,${note}`);

    expect(hasConflictingNote(plan.trips[0])).toBe(isConflict);
  },
);
