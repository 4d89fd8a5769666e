/** Holds the content of a stand-in: memory in tests, IndexedDB in the preview. */
export interface BackingStore<Value> {
  getKeys(): Promise<string[]>;
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
}

export function createMemoryStore<Value>(): BackingStore<Value> {
  const values = new Map<string, Value>();
  return {
    getKeys: async () => [...values.keys()],
    get: async (key) => values.get(key),
    async set(key, value) {
      values.set(key, value);
    },
    async delete(key) {
      values.delete(key);
    },
  };
}

export async function clearStore<Value>(store: BackingStore<Value>): Promise<void> {
  await Promise.all((await store.getKeys()).map((key) => store.delete(key)));
}
