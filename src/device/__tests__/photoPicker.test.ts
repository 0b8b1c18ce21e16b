import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '../photoPicker';
import { removeTemporaryFiles } from '../temporaryFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const PICKED = { canceled: false, assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }] };

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

const readFiles = (uris) => Promise.all(uris.map((uri) => new File(uri).text()));

function mockImage(width = 800, height = 600) {
  const saveAsync = jest.fn(async () => ({ uri: createCacheFile('converted.jpg', 'JPEG').uri }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  mockImage();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PICKED);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED);
});

test('returns a JPEG at quality 0.7', async () => {
  const { image } = mockImage();

  const { uris } = await photoPicker.pickPhotos('camera', 5);

  expect(await readFiles(uris)).toEqual(['JPEG']);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test.each([
  [4032, 3024, [{ width: 1600 }]],
  [1200, 1601, [{ height: 1600 }]],
  [1600, 1600, []],
])('resizes %i x %i with %j', async (width, height, expected) => {
  const { context } = mockImage(width, height);

  await photoPicker.pickPhotos('library', 5);

  expect(context.resize.mock.calls.flat()).toEqual(expected);
});

test('releases the decoded image even if saving fails', async () => {
  const { image } = mockImage();
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(photoPicker.pickPhotos('camera', 5)).rejects.toThrow('disk full');
  expect(image.release).toHaveBeenCalledTimes(1);
});

test("deletes the picker's full-size copy", async () => {
  const original = createCacheFile('photo.heic', 'HEIC');
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: original.uri }] });

  await photoPicker.pickPhotos('camera', 5);

  expect(original.exists).toBe(false);
});

test('stores the JPEG with the temporary files', async () => {
  const { uris } = await photoPicker.pickPhotos('camera', 5);

  await removeTemporaryFiles();

  expect(new File(uris[0]).exists).toBe(false);
});

test('limits the library selection to maxCount', async () => {
  await photoPicker.pickPhotos('library', 3);

  expect(picker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 })
  );
});

test('returns no photos if the user cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('library', 5)).toEqual({ status: 'picked', uris: [] });
});

test.each([
  ['camera', 'permission_denied'],
  ['library', 'picked'],
] as const)('without the camera permission, the %s gives %s', async (source, status) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos(source, 5)).toMatchObject({ status });
});

test('reports the denial of the storage permission that the camera needs on Android 9', async () => {
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.pickPhotos('camera', 5)).toEqual({ status: 'permission_denied' });
});

test.each([
  ['a photo', PICKED, ['JPEG']],
  ['an error', { code: 'ERR_FAILED', message: 'failed' }, []],
  ['absent', null, []],
])('recovers from a pending result that is %s', async (_, result, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await readFiles(await photoPicker.recoverPhotos())).toEqual(expected);
});
