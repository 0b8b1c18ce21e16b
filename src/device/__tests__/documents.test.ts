import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { documents } from '../documents';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write('%PDF');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('prints on A4 instead of the default US Letter', async () => {
  await documents.printToPdf('<p>Statement</p>', 'Statement.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Statement</p>', width: 595, height: 842 })
  );
});

test('stores the PDF under the requested name', async () => {
  const file = new File((await documents.printToPdf('<p>כהן</p>', 'דף חשבון.pdf')).uri);

  expect([file.name, await file.text()]).toEqual(['דף חשבון.pdf', '%PDF']);
});

test('shares a file with its MIME type', async () => {
  await documents.shareFile({ uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await documents.shareText('Receipt 12');

  expect(share).toHaveBeenCalledWith({ message: 'Receipt 12' });
});

test('describes a spreadsheet whose provider reports no type or size', async () => {
  const asset = { uri: 'file:///copy.csv', name: 'customers.csv' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

  expect(await documents.pickSpreadsheet()).toEqual({
    ...asset,
    mimeType: 'application/octet-stream',
    byteCount: null,
  });
});

test('returns null if the user cancels the document picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickSpreadsheet()).toBeNull();
});
