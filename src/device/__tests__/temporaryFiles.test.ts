import { allocateTemporaryFile, removeTemporaryFiles } from '../temporaryFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

test.each([
  ['كشف حساب أحمد 2026-06-30.pdf', 'كشف حساب أحمد 2026-06-30.pdf'],
  ['Cohen & Sons #2 100%.pdf', 'Cohen & Sons #2 100%.pdf'],
  ['A/B [Ltd]: "C"?.pdf', 'A-B -Ltd-- -C--.pdf'],
])('stores %s as %s', (fileName, expected) => {
  expect(allocateTemporaryFile(fileName).name).toBe(expected);
});

test('shortens a name to the byte limit and keeps its extension', () => {
  expect(allocateTemporaryFile(`${'م'.repeat(200)}.pdf`).name).toBe(`${'م'.repeat(120)}.pdf`);
});

test('keeps two files of the same name apart', () => {
  expect(allocateTemporaryFile('a.pdf').uri).not.toBe(allocateTemporaryFile('a.pdf').uri);
});

test('removes the files of earlier launches', async () => {
  const file = allocateTemporaryFile('statement.pdf');
  file.write('balances');

  await removeTemporaryFiles();

  expect(file.exists).toBe(false);
});
