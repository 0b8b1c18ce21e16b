import { emailSchema, oneTimeCodeSchema, passwordSchema } from '../lib/credentialSchemas';

const CODE = 'aB3dE6gH9jK2mN5pQ8sT1vW4yZ7bC0eF';

test.each([
  ['the code', CODE],
  ['the code with whitespace and direction marks', `\u200F ${CODE}\u200E\n`],
  ['the mailed link', `https://ledger.example.com/invite?code=${CODE}`],
  ['the app link', `mizan://accept-invite?code=${CODE}`],
  ['a link inside a sentence', `Open <https://example.com/invite?code=${CODE}&language=ar>.`],
  [
    'a wrapped link',
    `https://example.net/?url=https%3A%2F%2Fexample.com%2Finvite%3Fcode%3D${CODE}%26a`,
  ],
])('the one-time code is read from %s', (_name, text) => {
  expect(oneTimeCodeSchema.parse(text)).toBe(CODE);
});

test.each(['', 'https://ledger.example.com/invite'])('%j holds no one-time code', (text) => {
  expect(oneTimeCodeSchema.safeParse(text).success).toBe(false);
});

test.each([
  [' dana@example.com ', 'dana@example.com'],
  ['\u202Adana@example.com\u202C', 'dana@example.com'],
  ['דנה@example.co.il', 'דנה@example.co.il'],
])('the email address %j is accepted', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

test.each(['dana', 'dana@example', 'dana@example,com', 'dana levi@example.com'])(
  'the email address %j is rejected',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  }
);

test('a password keeps its spaces', () => {
  expect(passwordSchema.parse(' two words ')).toBe(' two words ');
});
