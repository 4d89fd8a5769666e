import type { Services } from '../../src/services';
import {
  createArchiver,
  createFileSystem,
  createKeyValueStorage,
  createMemoryStore,
  type BackingStore,
  type FileNode,
} from '../standIns';
import { throwIfFailing, type OutcomeStore } from './outcomes';

export interface BackingStores {
  values: BackingStore<string>;
  files: BackingStore<FileNode>;
}

export function createMemoryStores(): BackingStores {
  return { values: createMemoryStore(), files: createMemoryStore() };
}

function rejectWritesWhenFull<Value>(store: BackingStore<Value>, outcomes: OutcomeStore): BackingStore<Value> {
  return {
    ...store,
    async set(key, value) {
      if (outcomes.get().disk === 'full') {
        throw new Error(`ENOSPC: no space left on device: ${key}`);
      }
      await store.set(key, value);
    },
  };
}

/** The storage stand-ins, subject to the outcomes `disk` and `storageRead`. */
export function createFakeStorage(
  stores: BackingStores,
  outcomes: OutcomeStore,
): Pick<Services, 'keyValueStorage' | 'fileSystem' | 'archiver'> {
  const keyValueStorage = createKeyValueStorage(rejectWritesWhenFull(stores.values, outcomes));
  const baseFileSystem = createFileSystem(rejectWritesWhenFull(stores.files, outcomes));
  const fileSystem = {
    ...baseFileSystem,
    getFreeBytes: async () => (outcomes.get().disk === 'full' ? 0 : baseFileSystem.getFreeBytes()),
  };

  return {
    keyValueStorage: {
      ...keyValueStorage,
      async getMany(keys) {
        throwIfFailing(outcomes, 'storageRead');
        return keyValueStorage.getMany(keys);
      },
    },
    fileSystem,
    archiver: createArchiver(fileSystem),
  };
}
