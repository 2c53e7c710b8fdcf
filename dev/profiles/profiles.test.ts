import {createSeededServices} from '../testing/createSeededServices';
import {openTestUserDatabase} from '../testing/testDatabases';

test.each([
  ['empty', {countryCount: 0, cityCount: 0, tripCount: 0, photoCount: 0}],
  ['usual', {countryCount: 60, cityCount: 300, tripCount: 100, photoCount: 0}],
  [
    'heavy',
    {countryCount: 195, cityCount: 5000, tripCount: 2000, photoCount: 20000},
  ],
])('the %s profile has its documented size', async (profile, expected) => {
  const services = await createSeededServices({profile});
  const database = await openTestUserDatabase(services.userDatabasePath);

  const [counts] = await database.query(`SELECT
    (SELECT count(*) FROM place_mark WHERE kind = 'country') AS countryCount,
    (SELECT count(*) FROM place_mark WHERE kind = 'city') AS cityCount,
    (SELECT count(*) FROM trip) AS tripCount,
    (SELECT count(*) FROM trip_photo) AS photoCount`);

  expect(counts).toEqual(expected);
});

test('the demo profile writes a file for each photo', async () => {
  const {fileSystem} = await createSeededServices({profile: 'demo'});

  expect(
    await fileSystem.listDirectory(`${fileSystem.documentDirectory}/photos`),
  ).toHaveLength(19);
});
