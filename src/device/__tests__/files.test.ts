import { File, Paths } from 'expo-file-system';
import { files } from '../files';

const PATH = 'cache/staff/accounts.json';
const { write, moveSync } = File.prototype;

/** Splits each native call into its steps (a partial write, a delete, a rename) and fails one. */
function crashAtStep(failingStep: number) {
  let stepCount = 0;
  const startStep = () => {
    if (++stepCount >= failingStep) throw new Error('crash');
  };
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, text) {
    write.call(this, text.slice(0, 2));
    startStep();
    write.call(this, text);
  });
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (this: File, target, options) {
    startStep();
    if (options?.overwrite && target.exists) target.delete();
    startStep();
    moveSync.call(this, target);
  });
}

async function writeAndCrash(text: string, failingStep: number) {
  crashAtStep(failingStep);
  await expect(files.writeText(PATH, text)).rejects.toThrow('crash');
  jest.restoreAllMocks();
}

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test('reads null from a missing file', async () => {
  expect(await files.readText(PATH)).toBeNull();
});

test('reads the text that was written last', async () => {
  await files.writeText(PATH, 'a much longer first text');
  await files.writeText(PATH, 'أحمد משה');

  expect(await files.readText(PATH)).toBe('أحمد משה');
});

describe.each([1, 2, 3, 4, 5])('after a crash at step %i of a write', (failingStep) => {
  test('reads the complete old or new text', async () => {
    await files.writeText(PATH, 'old text');
    await writeAndCrash('new text', failingStep);

    expect(['old text', 'new text']).toContain(await files.readText(PATH));
  });

  test('reads no partial text from a new file', async () => {
    await writeAndCrash('new text', failingStep);

    expect([null, 'new text']).toContain(await files.readText(PATH));
  });

  test('accepts the next write', async () => {
    await writeAndCrash('new text', failingStep);
    await files.writeText(PATH, 'next text');

    expect(await files.readText(PATH)).toBe('next text');
  });

  test('leaves nothing behind once the file is removed', async () => {
    await writeAndCrash('new text', failingStep);
    await files.removePath(PATH);

    expect(new File(Paths.document, PATH).parentDirectory.list()).toEqual([]);
  });
});

test('removes a directory with its files', async () => {
  await files.writeText(PATH, 'text');
  await files.removePath('cache');

  expect(Paths.document.list()).toEqual([]);
});

test('ignores the removal of a missing path', async () => {
  await expect(files.removePath('missing')).resolves.toBeUndefined();
});

test('copies a temporary file into a new directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('photo bytes');

  await files.copyFile(source.uri, 'photos/1.jpg');

  expect(await new File(await files.getUri('photos/1.jpg')).text()).toBe('photo bytes');
});
