import {validateReleaseInputs} from './releaseInputs';

const INPUTS = {
  backupServerUrl: 'https://backup.example.com',
  manifest: {referenceChecksum: 'abc', unescoSource: 'export'},
  databaseChecksum: 'abc',
};

test('accepts exported data and an HTTPS server', () => {
  expect(() => validateReleaseInputs(INPUTS)).not.toThrow();
});

test('rejects fixture data', () => {
  const manifest = {...INPUTS.manifest, unescoSource: 'fixture'};

  expect(() => validateReleaseInputs({...INPUTS, manifest})).toThrow(
    'unescoSource is "fixture"',
  );
});

test('rejects an HTTP server', () => {
  const backupServerUrl = 'http://backup.example.com';

  expect(() => validateReleaseInputs({...INPUTS, backupServerUrl})).toThrow(
    'HTTPS origin',
  );
});

test('rejects a database that does not match the manifest', () => {
  expect(() =>
    validateReleaseInputs({...INPUTS, databaseChecksum: 'def'}),
  ).toThrow('does not match');
});
