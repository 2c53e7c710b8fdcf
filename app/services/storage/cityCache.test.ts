import {openTestReferenceDatabase} from '../../../dev/testing/testDatabases';
import {getCachedCities} from './cityCache';

const KYOTO_ID = 1857910;
const VIENNA_ID = 2761369;
const UNKNOWN_ID = 1;

let database;

beforeEach(async () => {
  database = await openTestReferenceDatabase();
});

async function getNames(ids) {
  return (await getCachedCities(database, ids)).map(city => city.name);
}

test('returns the cities in the order of ids', async () => {
  expect(await getNames([KYOTO_ID, VIENNA_ID])).toEqual(['Kyoto', 'Vienna']);
});

test('omits an unknown id', async () => {
  expect(await getNames([UNKNOWN_ID, KYOTO_ID])).toEqual(['Kyoto']);
});

test('reads only the added city', async () => {
  await getNames([KYOTO_ID]);
  const query = jest.spyOn(database, 'query');

  await getNames([KYOTO_ID, VIENNA_ID]);

  expect(query.mock.calls).toEqual([[expect.any(String), ['[2761369]']]]);
});

test('reads a city again after a failed read', async () => {
  jest.spyOn(database, 'query').mockRejectedValueOnce(new Error('I/O error'));
  await expect(getNames([KYOTO_ID])).rejects.toThrow('I/O error');

  expect(await getNames([KYOTO_ID])).toEqual(['Kyoto']);
});
