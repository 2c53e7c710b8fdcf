import {parseConfig} from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/farflung',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Farflung <backup@example.test>',
};

test('parseConfig applies the defaults', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    maxArchiveByteCount: 2147483648,
  });
});

test('parseConfig splits TRUSTED_PROXIES on commas', () => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test('parseConfig names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required',
  );
});

test.each([
  ['PORT', '65536'],
  ['HOST', ''],
  ['MAX_ARCHIVE_BYTES', '2GB'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Farflung'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
])('parseConfig names %s when it is %j', (name, value) => {
  expect(() => parseConfig({...REQUIRED_VARIABLES, [name]: value})).toThrow(
    `${name} must`,
  );
});

test('parseConfig does not quote an invalid URL', () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: 'mysql://user:password@localhost',
  };

  expect(() => parseConfig(environment)).toThrow(
    /^Invalid configuration: DATABASE_URL must be a postgres:\/\/ URL$/,
  );
});
