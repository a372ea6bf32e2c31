import { readSettings, type SettingName } from './settings';

test('reads only the named settings', () => {
  expect(readSettings(['PORT'], { PORT: '8080', SMTP_URL: 'invalid' })).toEqual(
    { PORT: 8080 },
  );
});

test('defaults to loopback and trusts proxies on private addresses', () => {
  expect(readSettings(['HOST', 'TRUST_PROXY'], {})).toEqual({
    HOST: '127.0.0.1',
    TRUST_PROXY: ['loopback', 'uniquelocal'],
  });
});

test('splits a list of proxies', () => {
  expect(
    readSettings(['TRUST_PROXY'], { TRUST_PROXY: 'loopback, 10.0.0.0/8' }),
  ).toEqual({ TRUST_PROXY: ['loopback', '10.0.0.0/8'] });
});

test('trusts no proxy when told "none"', () => {
  expect(readSettings(['TRUST_PROXY'], { TRUST_PROXY: 'none' })).toEqual({
    TRUST_PROXY: [],
  });
});

test.each([
  ['"Foldline <codes@example.com>"', 'Foldline <codes@example.com>'],
  ["'Foldline <codes@example.com>'", 'Foldline <codes@example.com>'],
  ['"codes@example.com"', 'codes@example.com'],
  [
    '"Foldline, Inc." <codes@example.com>',
    '"Foldline, Inc." <codes@example.com>',
  ],
  ['codes@localhost', 'codes@localhost'],
])('reads MAIL_FROM=%s as %s', (MAIL_FROM, expected) => {
  expect(readSettings(['MAIL_FROM'], { MAIL_FROM }).MAIL_FROM).toBe(expected);
});

test('names every missing or blank setting', () => {
  expect(() => readSettings(['PORT', 'MEDIA_DIR'], { PORT: ' ' })).toThrow(
    'PORT is not set; MEDIA_DIR is not set',
  );
});

test.each<[SettingName, string]>([
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/foldline'],
  ['SMTP_URL', 'localhost:25'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['MAIL_FROM', 'Foldline'],
  ['MAIL_FROM', '"Foldline <mail@example.com>'],
  ['MAIL_FROM', 'one@example.com, two@example.com'],
  ['APP_SECRET', 'hunter2'],
  ['TRUST_PROXY', 'true'],
  ['SERVER_ROLE', 'both'],
])('refuses %s=%s without printing the value', (name, value) => {
  const read = () => readSettings([name], { [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});
