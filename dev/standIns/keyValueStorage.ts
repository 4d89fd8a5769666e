import type { KeyValueStorage } from '../../src/services';
import { createMemoryStore, type BackingStore } from './backingStore';

export function createKeyValueStorage(store: BackingStore<string> = createMemoryStore()): KeyValueStorage {
  return {
    getAllKeys: () => store.getKeys(),
    async getMany(keys) {
      return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null])));
    },
    async setMany(entries) {
      await Promise.all(Object.entries(entries).map(([key, value]) => store.set(key, value)));
    },
    async removeMany(keys) {
      await Promise.all(keys.map((key) => store.delete(key)));
    },
  };
}
