import type { KeyValueStorage } from '@freguesia/mobile/lib/services';

/** A stand-in for AsyncStorage that keeps its values in `items`. */
export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
