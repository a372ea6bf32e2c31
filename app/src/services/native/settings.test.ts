import { parseSettings } from './settings';

const SETTINGS = {
  API_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};

test('maps each setting to its field', () => {
  expect(parseSettings(SETTINGS)).toMatchObject({
    apiUrl: SETTINGS.API_URL,
    termsUrl: SETTINGS.TERMS_URL,
    privacyUrl: SETTINGS.PRIVACY_URL,
  });
});

test('removes a trailing slash from API_URL', () => {
  const config = parseSettings({
    ...SETTINGS,
    API_URL: 'https://example.com/api/',
  });
  expect(config.apiUrl).toBe('https://example.com/api');
});

test.each([
  '',
  'http://example.com',
  'example.com',
  'https://',
  'https://example .com',
])('rejects API_URL=%j', apiUrl => {
  expect(() => parseSettings({ ...SETTINGS, API_URL: apiUrl })).toThrow(
    /^API_URL must be set to an https/,
  );
});

test('names every missing setting', () => {
  expect(() => parseSettings({})).toThrow('API_URL, TERMS_URL, PRIVACY_URL');
});
