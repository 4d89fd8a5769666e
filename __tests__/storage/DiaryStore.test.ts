import { createFileSystem } from '../../dev/standIns';
import {
  deleteDayEntry,
  deleteDocument,
  deleteProgressPhoto,
  saveProfile,
  saveWeightEntry,
  upsertDatedRecord,
} from '../../src/diary';
import { DiaryStore, INITIAL_DATA, resolveFilePath } from '../../src/storage';
import { createTemporaryDirectory } from '../../src/utils/temporaryFiles';
import storedValues from '../fixtures/storage-v1.json';
import { createDayEntry, createSession, createWeightEntry } from '../support/records';
import {
  createExamplePhone,
  EXAMPLE_DIARY,
  EXAMPLE_FILES,
  grantPremium,
  PREMIUM_ENTITLEMENT,
} from './support/exampleDiary';
import { createPhone } from './support/phone';

const addEntry = (entry) => (diary) => ({ ...diary, dayEntries: upsertDatedRecord(diary.dayEntries, entry) });

describe('load', () => {
  test('a fresh install is ready with no diary, and writes no key', async () => {
    const phone = createPhone();
    expect(await phone.launch()).toEqual({ status: 'ready', data: INITIAL_DATA });
    expect(phone.values.size).toBe(0);
  });

  test('returns the committed diary after a restart', async () => {
    const phone = await createExamplePhone();
    expect((await phone.launch()).data.diary).toEqual(EXAMPLE_DIARY);
  });

  test('opens data that version 1 stored', async () => {
    const phone = createPhone();
    Object.entries(storedValues).forEach(([key, value]) => phone.values.set(key, value));
    const { data } = await phone.launch();
    expect(data).toMatchObject({ diary: EXAMPLE_DIARY, entitlement: PREMIUM_ENTITLEMENT });
  });

  test('a rejected read is unreadable, and a retry can succeed', async () => {
    const phone = await createExamplePhone();
    jest.spyOn(phone.services.keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
    expect(await phone.launch()).toEqual({ status: 'failed', failure: 'unreadable' });

    await phone.store.load();
    expect(phone.getData().diary).toEqual(EXAMPLE_DIARY);
  });

  test('files beside an empty key-value storage are damage, not a fresh install', async () => {
    const phone = await createExamplePhone();
    phone.values.clear();
    expect(await phone.launch()).toEqual({ status: 'failed', failure: 'damaged' });
    expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
  });

  test('a record whose file is missing is a normal state', async () => {
    const phone = await createExamplePhone();
    phone.removeFile('files/letter.pdf');
    expect((await phone.launch()).data.diary).toEqual(EXAMPLE_DIARY);
  });

  test('removes the temporary files of the previous launch', async () => {
    const phone = await createExamplePhone();
    const { fileSystem } = phone.services;
    await fileSystem.writeFile(`${await createTemporaryDirectory(fileSystem)}/report.pdf`, 'report', 'utf8');
    await phone.launch();
    expect(phone.listCachedFiles()).toEqual([]);
  });

  test('leaves the keys of other libraries in place', async () => {
    const phone = await createExamplePhone();
    phone.values.set('library/setting', '1');
    await phone.launch();
    expect(phone.values.get('library/setting')).toBe('1');
  });

  test('every document opens after the container path has changed', async () => {
    const phone = await createExamplePhone();
    const fileSystem = createFileSystem(undefined, '/updated');
    await fileSystem.makeDirectory('/updated/Documents/files');
    await fileSystem.writeFile('/updated/Documents/files/letter.pdf', 'letter', 'utf8');
    const store = new DiaryStore({ ...phone.services, fileSystem });
    await store.load();
    const [{ filePath }] = store.getState().data.diary.documents;
    expect(await fileSystem.readFile(resolveFilePath(fileSystem, filePath), 'utf8')).toBe('letter');
  });
});

describe('commit', () => {
  test('saving a day writes its month, the manifest and the head', async () => {
    const phone = await createExamplePhone();
    const setMany = jest.spyOn(phone.services.keyValueStorage, 'setMany');
    await phone.editDiary(addEntry(createDayEntry('2027-02-02')));
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['semestra/dayEntries/2027-02/2', 'semestra/manifest/2'],
      ['semestra/schemaVersion'],
    ]);
  });

  test('removes the key of a month that has become empty', async () => {
    const phone = await createExamplePhone();
    await phone.editDiary((diary) => deleteDayEntry(diary, 'entry-c'));
    expect(phone.findKey('dayEntries/2027-02')).toBeUndefined();
  });

  test('notifies subscribers only after the head is written', async () => {
    const phone = await createExamplePhone();
    const heads = [];
    phone.store.subscribe(() => heads.push(phone.values.get('semestra/schemaVersion')));
    await grantPremium(phone);
    expect(heads).toEqual(['{"schemaVersion":1,"revision":2}']);
  });

  test('does not notify after unsubscribing', async () => {
    const phone = await createExamplePhone();
    const listener = jest.fn();
    phone.store.subscribe(listener)();
    await grantPremium(phone);
    expect(listener).not.toHaveBeenCalled();
  });

  test('concurrent commits each see the result of the one before', async () => {
    const phone = await createExamplePhone();
    const saveWeight = (date, weightKg) =>
      phone.editDiary((diary) => saveWeightEntry(diary, createWeightEntry(date, weightKg)));
    await Promise.all([saveWeight('2027-03-01', 92), saveWeight('2027-03-02', 91)]);
    const { data } = await phone.launch();
    expect(data.diary.weightEntries.map(({ weightKg }) => weightKg)).toEqual([93.5, 92, 91]);
  });

  test('an error thrown by the update passes through and blocks no later commit', async () => {
    const phone = await createExamplePhone();
    const error = new Error('refused by the edit');
    await expect(
      phone.store.commit(() => {
        throw error;
      }),
    ).rejects.toBe(error);
    await grantPremium(phone);
    expect(phone.getData().entitlement.premium).toBe(true);
  });

  test.each([
    ['a value outside its range', addEntry(createDayEntry('2027-02-02', { pain: 11 })), 'invalid pain'],
    ['NaN', (diary) => saveProfile(diary, { heightCm: NaN }), 'invalid heightCm'],
    ['two entries of one date', addEntry(createDayEntry('2027-02-01')), 'duplicate in dayEntries'],
    [
      'an unsorted table',
      (diary) => ({ ...diary, dayEntries: [...diary.dayEntries].reverse() }),
      'order in dayEntries',
    ],
    ['a reference to a dropped record', (diary) => ({ ...diary, documents: [] }), 'danglingReference in prescriptions'],
    [
      'a reference to a dropped entry',
      (diary) => ({ ...diary, dayEntries: [] }),
      'danglingReference in therapySessions',
    ],
    [
      '13 sessions on one day',
      (diary) => ({ ...diary, therapySessions: Array.from({ length: 13 }, () => createSession('2027-02-02')) }),
      'limit in therapySessions',
    ],
  ])('refuses %s and writes nothing', async (_, edit, expectedMessage) => {
    const phone = await createExamplePhone();
    await expect(phone.editDiary(edit)).rejects.toThrow(expectedMessage);
    expect(phone.writtenKeys).toEqual([]);
  });

  test('the message of a refusal contains no diary content', async () => {
    const phone = await createExamplePhone();
    const entry = createDayEntry('2027-02-02', { note: 'private'.repeat(300) });
    await expect(phone.editDiary(addEntry(entry))).rejects.toHaveProperty(
      'message',
      'Commit refused: invalid note in dayEntries',
    );
  });

  test.each([
    ['document', (diary) => deleteDocument(diary, 'document-a'), 'files/thighs.jpg'],
    ['photo', (diary) => deleteProgressPhoto(diary, 'photo-a'), 'files/letter.pdf'],
  ])('dropping a %s deletes its file', async (_, edit, expectedFilePath) => {
    const phone = await createExamplePhone();
    await phone.editDiary(edit);
    expect(Object.keys(phone.readFiles())).toEqual([expectedFilePath]);
  });

  test('after a rejected switch, nothing is deleted until the next launch', async () => {
    const phone = await createExamplePhone();
    phone.injectFault('rejectAndWriteLater', 2);
    await expect(grantPremium(phone)).rejects.toThrow('Injected fault');
    await phone.editDiary((diary) => deleteDocument(diary, 'document-a'));
    expect(phone.readFiles()).toEqual(EXAMPLE_FILES);

    await phone.launch();
    expect(Object.keys(phone.readFiles())).toEqual(['files/thighs.jpg']);
  });
});

describe('deleteAllData', () => {
  test('keeps only the entitlement', async () => {
    const phone = await createExamplePhone();
    await grantPremium(phone);
    await phone.store.deleteAllData();
    expect((await phone.launch()).data).toEqual({ ...INITIAL_DATA, entitlement: PREMIUM_ENTITLEMENT });
  });

  test('leaves no file and no record', async () => {
    const phone = await createExamplePhone();
    await phone.store.deleteAllData();
    expect(phone.readFiles()).toEqual({});
    expect([...phone.values.keys()].map((key) => key.split('/')[1]).sort()).toEqual([
      'entitlement',
      'manifest',
      'preferences',
      'reminders',
      'schemaVersion',
    ]);
  });
});
