import type { KeyValueStorage } from '~/shared/device';

/** Stores each value in localStorage under `namespace:key`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getEntries: async (keyPrefix) =>
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith(prefix + keyPrefix))
        .map(([key, value]) => [key.slice(prefix.length), value]),
  };
}
