import { randomUUID } from 'node:crypto';
import type { DeviceAdapters, FileStorage, KeyValueStorage, Unsubscribe } from '~/shared/device';
import { type Interceptor, InterceptorChain } from './InterceptorChain';

export type FileContent = string | Uint8Array<ArrayBuffer>;

/** Selects every write by default. `prefix` is the start of a key or of a file's path. */
interface WriteFilter {
  prefix?: string;
  count?: number;
}

type RunWrite = (keyOrPath: string, change: () => void) => Promise<void>;

const URI_PREFIX = 'file:///';

function createKeyValueStorage(values: Map<string, string>, runWrite: RunWrite): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => runWrite(key, () => values.set(key, value)),
    removeItem: (key) => runWrite(key, () => values.delete(key)),
    // Sorted by key, because a phone does not keep the order of insertion either.
    getEntries: async (prefix) => [...values].filter(([key]) => key.startsWith(prefix)).sort(),
  };
}

/** A phone's persistent data. Tests may read and edit the maps directly. */
export class FakeStorage {
  readonly secureValues = new Map<string, string>();
  readonly values = new Map<string, string>();
  /** Contents by path. Temporary files are under "tmp/". */
  readonly files = new Map<string, FileContent>();
  private readonly interceptors = new InterceptorChain<string, void>();

  /** Makes writes and removals reject. Returns a function that ends the fault. */
  failWrites(filter?: WriteFilter): Unsubscribe {
    return this.interceptWrites(() => Promise.reject(new Error('The disk is full')), filter);
  }

  interceptWrites(
    interceptor: Interceptor<string, void>,
    { prefix = '', count }: WriteFilter = {}
  ): Unsubscribe {
    return this.interceptors.addInterceptor(interceptor, (key) => key.startsWith(prefix), count);
  }

  /** Returns the new file's URI. */
  createTemporaryFile(name: string, content: FileContent): string {
    const path = `tmp/${randomUUID()}/${name}`;
    this.files.set(path, content);
    return URI_PREFIX + path;
  }

  readUri(uri: string): FileContent {
    const content = this.files.get(uri.slice(URI_PREFIX.length));
    if (content === undefined) throw new Error(`No file exists at ${uri}`);
    return content;
  }

  /** Once `isProcessAlive` returns false, a write changes nothing and never completes. */
  createAdapters(
    isProcessAlive: () => boolean
  ): Pick<DeviceAdapters, 'secureStorage' | 'keyValueStorage' | 'files'> {
    const runWrite: RunWrite = async (keyOrPath, change) => {
      await this.interceptors.runOperation(keyOrPath, async () => {
        if (isProcessAlive()) change();
      });
      if (!isProcessAlive()) await new Promise(() => undefined);
    };
    return {
      secureStorage: createKeyValueStorage(this.secureValues, runWrite),
      keyValueStorage: createKeyValueStorage(this.values, runWrite),
      files: this.createFileStorage(runWrite),
    };
  }

  private createFileStorage(runWrite: RunWrite): FileStorage {
    const { files } = this;
    return {
      readText: async (path) => files.get(path)?.toString() ?? null,
      writeText: (path, text) => runWrite(path, () => files.set(path, text)),
      copyFile: (uri, path) => runWrite(path, () => files.set(path, this.readUri(uri))),
      getUri: async (path) => URI_PREFIX + path,
      removePath: (path) =>
        runWrite(path, () => {
          for (const filePath of files.keys()) {
            if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
          }
        }),
    };
  }
}
