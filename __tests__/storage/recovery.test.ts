import { strFromU8, unzipSync } from 'fflate';
import { exportRawData } from '../../src/backup';
import { continueWithSalvage, salvageData } from '../../src/storage';
import storedValues from '../fixtures/storage-v1.json';
import { createDiary } from '../support/records';
import { getLastSavedBytes, ignoreProgress, restoreArchive, saveBackup } from './support/backups';
import {
  createExamplePhone,
  EXAMPLE_DIARY,
  EXAMPLE_FILES,
  grantPremium,
  PREMIUM_ENTITLEMENT,
} from './support/exampleDiary';
import { createPhoneWithDiary } from './support/phone';

const DAMAGES = {
  removed: () => undefined,
  emptied: () => '',
  truncated: (value) => value.slice(0, -9),
  'replaced by an empty array': () => '[]',
  'replaced by null': () => 'null',
};

/** Returns a premium phone that was launched after `damage` changed the value whose key contains `keyPattern`. */
async function createDamagedPhone(keyPattern, damage = DAMAGES.removed) {
  const phone = await createExamplePhone();
  await grantPremium(phone);
  const key = phone.findKey(keyPattern);
  const value = damage(phone.values.get(key));
  if (value === undefined) {
    phone.values.delete(key);
  } else {
    phone.values.set(key, value);
  }
  await phone.launch();
  return phone;
}

async function recoverPhone(phone) {
  await continueWithSalvage(phone.store, await salvageData(phone.services));
  return phone.launch();
}

const listIds = (records) => records.map(({ id }) => id);

describe.each(Object.keys(DAMAGES))('with any one value %s', (damageName) => {
  test('launch fails and writes nothing', async () => {
    for (const key of Object.keys(storedValues)) {
      const phone = await createDamagedPhone(key, DAMAGES[damageName]);
      expect([key, phone.store.getState(), phone.writtenKeys]).toEqual([
        key,
        { status: 'failed', failure: 'damaged' },
        [],
      ]);
    }
  });

  test('recovery keeps every file, and every table record that it does not report as lost', async () => {
    for (const key of Object.keys(storedValues)) {
      const phone = await createDamagedPhone(key, DAMAGES[damageName]);
      const { losses } = await salvageData(phone.services);
      const { diary } = (await recoverPhone(phone)).data;

      for (const table of Object.keys(diary).filter((name) => name !== 'profile')) {
        const lostCount = losses.find(({ collection }) => collection === table)?.lostCount ?? 0;
        expect([key, table, diary[table].length + lostCount]).toEqual([key, table, EXAMPLE_DIARY[table].length]);
      }
      expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
    }
  });
});

describe('salvageData', () => {
  test('names the month and the count of a missing part', async () => {
    const phone = await createDamagedPhone('dayEntries/2027-01');
    expect(await salvageData(phone.services)).toMatchObject({
      losses: [{ collection: 'dayEntries', month: '2027-01', lostCount: 2 }],
      isLossListComplete: true,
    });
  });

  test.each([
    ['a truncated part', DAMAGES.truncated],
    ['a part with an invalid record', (value) => value.replace('"pain":6', '"pain":66')],
    ['a part with a duplicated date', (value) => value.replace('"date":"2027-01-31"', '"date":"2027-01-30"')],
  ])('keeps the intact records of %s', async (_, damage) => {
    const phone = await createDamagedPhone('dayEntries/2027-01', damage);
    const { data, losses } = await salvageData(phone.services);
    expect(listIds(data.diary.dayEntries)).toEqual(['entry-a', 'entry-c']);
    expect(losses).toEqual([{ collection: 'dayEntries', month: '2027-01', lostCount: 1 }]);
  });

  test('clears references to lost records', async () => {
    const phone = await createDamagedPhone('prescriptions');
    expect((await salvageData(phone.services)).data.diary.therapySessions[0].prescriptionId).toBeNull();
  });

  test('replaces a lost profile with one whose therapy starts at the first entry', async () => {
    const phone = await createDamagedPhone('profile');
    const { data, losses } = await salvageData(phone.services);
    expect(data.diary.profile).toMatchObject({ therapyStartDate: '2027-01-30', heightCm: null });
    expect(losses).toEqual([{ collection: 'profile', month: null, lostCount: 1 }]);
  });

  test('loses nothing with the head', async () => {
    const phone = await createDamagedPhone('schemaVersion');
    expect(await salvageData(phone.services)).toMatchObject({
      data: { diary: EXAMPLE_DIARY },
      losses: [],
      isLossListComplete: true,
    });
  });

  test('finds every part without the manifest, and says that it cannot be sure', async () => {
    const phone = await createDamagedPhone('manifest');
    expect(await salvageData(phone.services)).toMatchObject({
      data: { diary: EXAMPLE_DIARY },
      losses: [],
      isLossListComplete: false,
    });
  });

  test('reads the other keys when the platform rejects one', async () => {
    const phone = await createExamplePhone();
    const { keyValueStorage } = phone.services;
    const { getMany } = keyValueStorage;
    keyValueStorage.getMany = (keys) =>
      keys.includes(phone.findKey('weightEntries')) ? Promise.reject(new Error('Row too big')) : getMany(keys);
    expect((await salvageData(phone.services)).losses).toEqual([
      { collection: 'weightEntries', month: null, lostCount: 1 },
    ]);
  });

  test('rejects when nothing can be read, since the diary may be intact', async () => {
    const phone = await createExamplePhone();
    jest.spyOn(phone.services.keyValueStorage, 'getMany').mockRejectedValue(new Error('I/O error'));
    await expect(salvageData(phone.services)).rejects.toThrow('I/O error');
  });
});

describe('after a failed load', () => {
  test('a commit is refused', async () => {
    const phone = await createDamagedPhone('profile');
    await expect(phone.editDiary(() => createDiary())).rejects.toThrow('status is failed');
  });

  test('continuing with an empty key-value storage leads to setup and keeps the files', async () => {
    const phone = await createExamplePhone();
    phone.values.clear();
    await phone.launch();
    expect((await recoverPhone(phone)).data.diary).toBeNull();
    await phone.editDiary(() => createDiary());
    await phone.launch();
    expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
  });

  test('deleting all data removes the files that recovery kept', async () => {
    const phone = await createDamagedPhone('documents');
    await recoverPhone(phone);
    await phone.store.deleteAllData();
    expect(phone.readFiles()).toEqual({});
  });

  test('a restore keeps the entitlement, and the files that the backup does not name', async () => {
    const phone = await createDamagedPhone('documents');
    await restoreArchive(phone, await saveBackup(await createPhoneWithDiary(createDiary())));
    expect((await phone.launch()).data).toMatchObject({ diary: createDiary(), entitlement: PREMIUM_ENTITLEMENT });
    expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
  });

  test('the raw export holds the damaged value and every file', async () => {
    const phone = await createDamagedPhone('dayEntries/2027-01', () => '[{"id":');
    await exportRawData(phone.services, ignoreProgress);
    const entries = unzipSync(getLastSavedBytes(phone));
    expect(Object.keys(entries).sort()).toEqual(['files/letter.pdf', 'files/thighs.jpg', 'storage.json']);
    expect(JSON.parse(strFromU8(entries['storage.json']))['semestra/dayEntries/2027-01/1']).toBe('[{"id":');
  });

  test('the raw export omits the purchase token', async () => {
    const phone = await createDamagedPhone('profile');
    await exportRawData(phone.services, ignoreProgress);
    expect(strFromU8(unzipSync(getLastSavedBytes(phone))['storage.json'])).not.toContain('token-1');
  });
});

describe('data from a newer version', () => {
  const createNewerPhone = () => createDamagedPhone('schemaVersion', () => '{"schemaVersion":2}');

  test('is refused untouched', async () => {
    const phone = await createNewerPhone();
    expect(phone.store.getState()).toEqual({ status: 'failed', failure: 'newerVersion' });
    expect(phone.writtenKeys).toEqual([]);
  });

  test('is not salvaged', async () => {
    await expect(salvageData((await createNewerPhone()).services)).rejects.toMatchObject({ failure: 'newerVersion' });
  });

  test('is not replaced by a backup', async () => {
    const phone = await createNewerPhone();
    const stateBefore = phone.readPersistentState();
    await expect(restoreArchive(phone, await saveBackup(await createExamplePhone()))).rejects.toThrow('newerVersion');
    expect(phone.readPersistentState()).toEqual(stateBefore);
  });
});
