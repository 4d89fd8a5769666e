// A phone on which the app can be launched, killed and launched again, with a fault at any chosen write.
import { createFakeMedia } from '../../../dev/fakes/media';
import { createHeadlessMediaHost } from '../../../dev/fakes/mediaHost';
import { createOutcomeStore } from '../../../dev/fakes/outcomes';
import { createArchiver, createFileSystem, createKeyValueStorage } from '../../../dev/standIns';
import { DiaryStore } from '../../../src/storage';
import { createId } from '../../../src/utils/createId';

/**
 * `reject`: the write has no effect. `rejectAfterWriting`: it takes effect and still rejects.
 * `rejectAndWriteLater`: it takes effect at the next launch, unless its key is written again first.
 * `kill`: neither it nor any later write takes effect. A file is left half written by `reject` and `kill`.
 */
export const FAULT_KINDS = ['reject', 'rejectAfterWriting', 'rejectAndWriteLater', 'kill'];

export function createPhone() {
  const values = new Map();
  const files = new Map();
  const outcomes = createOutcomeStore();
  const delayedWrites = new Map();
  let fault = null;
  let isKilled = false;

  /** The stand-ins write one key at a time, so a fault inside `setMany` leaves it half applied. */
  async function write(map, key, value) {
    const apply = () => (value === undefined ? map.delete(key) : map.set(key, value));
    if (isKilled) {
      throw new Error('The app was killed');
    }
    delayedWrites.delete(key);
    phone.writtenKeys.push(key);
    if (fault?.writeIndex !== phone.writtenKeys.length - 1) {
      apply();
      return;
    }
    phone.hasFaultOccurred = true;
    isKilled = fault.kind === 'kill';
    if (fault.kind === 'rejectAfterWriting') {
      apply();
    } else if (fault.kind === 'rejectAndWriteLater') {
      delayedWrites.set(key, apply);
    } else if (value instanceof Uint8Array) {
      map.set(key, value.slice(0, value.length / 2));
    }
    throw new Error(`Injected fault: ${fault.kind}`);
  }

  const toBackingStore = (map) => ({
    getKeys: async () => [...map.keys()],
    get: async (key) => map.get(key),
    set: (key, value) => write(map, key, value),
    delete: (key) => write(map, key, undefined),
  });

  const fileSystem = createFileSystem(toBackingStore(files));
  const media = createFakeMedia(fileSystem, createHeadlessMediaHost([]), outcomes);

  const phone = {
    values,
    files,
    outcomes,
    savedFiles: media.calls.savedFiles,
    now: new Date('2027-03-17T19:30:00'),
    /** Keys and paths that were written or deleted. */
    writtenKeys: [],
    hasFaultOccurred: false,
    store: null,
    services: {
      ...media.services,
      fileSystem,
      keyValueStorage: createKeyValueStorage(toBackingStore(values)),
      archiver: createArchiver(fileSystem),
      clock: { getNow: () => phone.now },
    },

    async launch() {
      delayedWrites.forEach((apply) => apply());
      delayedWrites.clear();
      fault = null;
      isKilled = false;
      phone.writtenKeys = [];
      phone.store = new DiaryStore(phone.services);
      await phone.store.load();
      return phone.store.getState();
    },

    injectFault(kind, writeIndex) {
      fault = { kind, writeIndex: phone.writtenKeys.length + writeIndex };
    },

    getData: () => phone.store.getState().data,
    editDiary: (edit) => phone.store.commit((data) => ({ ...data, diary: edit(data.diary) })),
    findKey: (pattern) => [...values.keys()].find((key) => key.includes(pattern)),

    /** `content` is a byte array or a Latin-1 string. */
    pickFile(content, name = null) {
      const path = `${fileSystem.cacheDirectory}/${createId()}`;
      files.set(path, Uint8Array.from(Buffer.from(content, 'latin1')));
      return { path, name };
    },

    /** Returns the Latin-1 content of each file below `directory`, by relative path. */
    readFiles(directory = fileSystem.documentsDirectory) {
      const entries = [...files].filter(([path, node]) => path.startsWith(directory) && node !== 'directory');
      return Object.fromEntries(
        entries.map(([path, bytes]) => [path.slice(directory.length + 1), Buffer.from(bytes).toString('latin1')]),
      );
    },

    listCachedFiles: () => Object.keys(phone.readFiles(fileSystem.cacheDirectory)),
    removeFile: (filePath) => files.delete(`${fileSystem.documentsDirectory}/${filePath}`),
    /** Everything that survives a launch, for comparing before and after. */
    readPersistentState: () => ({ values: Object.fromEntries(values), files: phone.readFiles() }),
  };
  return phone;
}

/** Returns a launched phone that stores `diary`. `fileContents` maps a record's `filePath` to its content. */
export async function createPhoneWithDiary(diary, fileContents = {}) {
  const phone = createPhone();
  await phone.launch();
  const newFiles = Object.entries(fileContents).map(([filePath, content]) => ({
    filePath,
    sourcePath: phone.pickFile(content).path,
  }));
  await phone.store.commit((data) => ({ ...data, diary }), newFiles);
  newFiles.forEach(({ sourcePath }) => phone.files.delete(sourcePath));
  phone.writtenKeys = [];
  return phone;
}
