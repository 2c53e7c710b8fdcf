import {parseBackupServerUrl} from './backupServerUrl';

test('parseBackupServerUrl removes a trailing slash', () => {
  expect(parseBackupServerUrl('https://backup.example.com:8443/')).toBe(
    'https://backup.example.com:8443',
  );
});

test.each([
  undefined,
  '',
  'backup.example.com',
  'http://backup.example.com',
  'https://backup.example.com/api',
  'https://user:password@backup.example.com',
])('parseBackupServerUrl rejects %p', value => {
  expect(() => parseBackupServerUrl(value)).toThrow('must be an HTTPS origin');
});
