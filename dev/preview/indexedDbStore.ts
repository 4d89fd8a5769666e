import { createStore, del, get, keys, set } from 'idb-keyval';
import type { BackingStore } from '../standIns';

export function createIndexedDbStore<Value>(databaseName: string): BackingStore<Value> {
  const store = createStore(databaseName, 'entries');
  return {
    getKeys: () => keys<string>(store),
    get: (key) => get<Value>(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
  };
}
