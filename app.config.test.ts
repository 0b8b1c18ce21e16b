import createAppConfig from './app.config';
import arabicStrings from './locales/ar.json';
import englishStrings from './locales/en.json';
import hebrewStrings from './locales/he.json';

const RELEASE = { MIZAN_API_URL: 'https://ledger.example.com/' };

function createConfigWith(variables: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'ledger.example.com', 'http://ledger.example.com'])(
  'refuses a release build with the API address %p',
  (MIZAN_API_URL) => {
    expect(() => createConfigWith({ MIZAN_API_URL })).toThrow('MIZAN_API_URL must be an https://');
  }
);

test('passes the API address on without a trailing slash', () => {
  expect(createConfigWith(RELEASE).extra?.apiUrl).toBe('https://ledger.example.com');
});

test('allows plain HTTP only under the development identifier', () => {
  const config = createConfigWith({ APP_VARIANT: 'development' });

  expect(config.extra?.apiUrl).toBe('http://127.0.0.1:8080');
  expect(config.android?.package).toBe('app.mizan.ledger.dev');
});

test('refuses a build number that is not a positive integer', () => {
  expect(() => createConfigWith({ ...RELEASE, MIZAN_BUILD_NUMBER: '1.2' })).toThrow(
    'MIZAN_BUILD_NUMBER'
  );
});

test.each([
  ['Arabic', arabicStrings],
  ['Hebrew', hebrewStrings],
])('has every permission prompt in %s', (_, strings) => {
  expect(Object.keys(strings.ios)).toEqual(expect.arrayContaining(Object.keys(englishStrings.ios)));
});
