import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { type DownloadTask, File } from 'expo-file-system';
import { network } from '../network';
import { emitAppState } from './emitAppState';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const DOWNLOAD = {
  url: 'https://ledger.example.com/exports/balances',
  headers: { Authorization: 'Bearer token' },
  name: 'Balances.xlsx',
  mimeType: 'application/zip',
};

function mockDownloadTask(downloadAsync = jest.fn()) {
  return jest
    .spyOn(File, 'createDownloadTask')
    .mockReturnValue({ downloadAsync } as unknown as DownloadTask);
}

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reports the state %j as connected: %s', (state, expected) => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('refreshes connectivity when the app returns to the foreground', () => {
  network.subscribeToConnectivity(jest.fn());

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('appends a file as the descriptor that React Native uploads', async () => {
  const append = jest.fn();
  const file = { uri: 'file:///1.jpg', name: '1.jpg', mimeType: 'image/jpeg' };

  await network.appendFile({ append } as unknown as FormData, 'file', file);

  expect(append).toHaveBeenCalledWith('file', { uri: file.uri, name: '1.jpg', type: 'image/jpeg' });
});

test('downloads with the given headers into a file of the given name', async () => {
  const createDownloadTask = mockDownloadTask();

  const file = await network.downloadFile(DOWNLOAD);

  const [url, destination, options] = createDownloadTask.mock.lastCall!;
  expect([url, options?.headers]).toEqual([DOWNLOAD.url, DOWNLOAD.headers]);
  expect(file).toEqual({
    uri: destination.uri,
    name: 'Balances.xlsx',
    mimeType: DOWNLOAD.mimeType,
  });
});

test('reports an unknown download size as null', async () => {
  const createDownloadTask = mockDownloadTask();
  const onProgress = jest.fn();
  await network.downloadFile({ ...DOWNLOAD, onProgress });

  createDownloadTask.mock.lastCall![2]!.onProgress!({ bytesWritten: 512, totalBytes: -1 });

  expect(onProgress).toHaveBeenCalledWith(512, null);
});

test('rejects if the download fails', async () => {
  mockDownloadTask(jest.fn().mockRejectedValue(new Error('server returned HTTP 403')));

  await expect(network.downloadFile(DOWNLOAD)).rejects.toThrow('HTTP 403');
});
