import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { generateSampleRecords } from '../../dev/sampleDiary/records';
import { applyBackup, discardBackup } from '../../src/backup';
import {
  editData,
  inspectArchive,
  readDataText,
  replaceDataText,
  restoreArchive,
  saveBackup,
} from '../storage/support/backups';
import {
  createExamplePhone,
  EXAMPLE_DIARY,
  EXAMPLE_FILES,
  grantPremium,
  inlineFiles,
  PREMIUM_ENTITLEMENT,
} from '../storage/support/exampleDiary';
import { createPhone, createPhoneWithDiary } from '../storage/support/phone';
import { createDayEntries, createDiary, createDocument } from '../support/records';

const VERSION_1_BACKUP = Uint8Array.from(readFileSync(`${__dirname}/../fixtures/backup-v1.zip`));

/** Restores before setup, and launches again. */
async function restoreOnNewPhone(archive) {
  const phone = createPhone();
  await phone.launch();
  await restoreArchive(phone, archive);
  await phone.launch();
  return phone;
}

function wrapEntries(directory, metadataEntries = {}) {
  const entries = Object.entries(unzipSync(VERSION_1_BACKUP)).map(([name, bytes]) => [`${directory}/${name}`, bytes]);
  return zipSync({ ...Object.fromEntries(entries), ...metadataEntries });
}

test.each([
  ['as version 1 saved it', VERSION_1_BACKUP],
  [
    'zipped again on macOS',
    wrapEntries('Sicherung März', {
      '__MACOSX/Sicherung März/._data.json': strToU8('x'),
      'Sicherung März/files/.DS_Store': strToU8('x'),
    }),
  ],
  ['in two wrapper directories', wrapEntries('backup/backup')],
  [
    'whose data.json has a byte order mark',
    replaceDataText(VERSION_1_BACKUP, `\uFEFF${readDataText(VERSION_1_BACKUP)}`),
  ],
])('restores every record and file of a backup %s', async (_, archive) => {
  const phone = await restoreOnNewPhone(archive);
  expect(phone.getData().diary).toEqual(EXAMPLE_DIARY);
  expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
});

test('backup then restore returns the same diary and the same bytes', async () => {
  const notesArbitrary = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.constant('half an emoji \ud83d')));
  const contentsArbitrary = fc.array(fc.option(fc.uint8Array()), { maxLength: 4 });
  const property = fc.asyncProperty(
    fc.nat(),
    fc.integer({ min: 1, max: 120 }),
    notesArbitrary,
    contentsArbitrary,
    async (seed, dayCount, notes, contents) => {
      const records = generateSampleRecords({ seed, dayCount, today: '2027-03-17' });
      const dayEntries = records.dayEntries.map((entry, index) => ({ ...entry, note: notes[index] ?? entry.note }));
      const documents = contents.map(() => createDocument('2027-01-01'));
      const files = documents.map(({ filePath }, index) => [filePath, contents[index]]).filter(([, bytes]) => bytes);
      const diary = { ...records, dayEntries, documents };
      const source = await createPhoneWithDiary(diary, Object.fromEntries(files));

      const target = await restoreOnNewPhone(await saveBackup(source));
      expect(target.getData()).toEqual(source.getData());
      expect(target.readFiles()).toEqual(source.readFiles());
    },
  );
  await fc.assert(property, { seed: 20270317, numRuns: 30 });
}, 60_000);

describe('the summary', () => {
  test('has the date and the counts, and no phone counts before setup', async () => {
    const phone = createPhone();
    await phone.launch();
    expect((await inspectArchive(phone, VERSION_1_BACKUP)).summary).toEqual({
      createdAt: '2027-03-17T19:30:00+01:00',
      backupCounts: {
        dayEntries: 3,
        therapySessions: 2,
        weightEntries: 1,
        measurements: 1,
        documents: 1,
        prescriptions: 1,
        progressPhotos: 1,
      },
      phoneCounts: null,
      lostDayCount: 0,
      missingFileCount: 0,
    });
  });

  test('counts the newer days that a month-old backup would lose', async () => {
    const dayEntries = [...EXAMPLE_DIARY.dayEntries, ...createDayEntries('2027-04-16', 30)];
    const phone = await createPhoneWithDiary(createDiary({ dayEntries }));
    expect((await inspectArchive(phone, VERSION_1_BACKUP)).summary).toMatchObject({
      lostDayCount: 30,
      phoneCounts: { dayEntries: 33 },
    });
  });

  test('counts a day that was edited later, in whatever time zone', async () => {
    const dayEntries = [{ ...EXAMPLE_DIARY.dayEntries[0], updatedAt: '2027-01-30T15:00:00-05:00' }];
    const phone = await createPhoneWithDiary(createDiary({ dayEntries }));
    expect((await inspectArchive(phone, VERSION_1_BACKUP)).summary.lostDayCount).toBe(1);
  });

  test('counts the files that were missing when the backup was made', async () => {
    const phone = await createExamplePhone();
    phone.removeFile('files/letter.pdf');
    expect((await inspectArchive(phone, await saveBackup(phone))).summary.missingFileCount).toBe(1);
  });
});

test('a discarded backup changes nothing and leaves no file', async () => {
  const phone = await createPhoneWithDiary(createDiary());
  const stateBefore = phone.readPersistentState();
  await discardBackup(phone.services.fileSystem, await inspectArchive(phone, VERSION_1_BACKUP));
  expect([phone.readPersistentState(), phone.listCachedFiles()]).toEqual([stateBefore, []]);
});

test('a backup edited to say premium grants nothing', async () => {
  const phone = await restoreOnNewPhone(
    editData(VERSION_1_BACKUP, (data) => Object.assign(data, { premium: true, entitlement: PREMIUM_ENTITLEMENT })),
  );
  expect(phone.getData().entitlement.premium).toBe(false);
});

test('a premium phone stays premium', async () => {
  const phone = await createExamplePhone();
  await grantPremium(phone);
  await restoreArchive(phone, VERSION_1_BACKUP);
  expect(phone.getData().entitlement).toEqual(PREMIUM_ENTITLEMENT);
});

test('restores a reminder without its scheduledId', async () => {
  const reminder = { kind: 'evening', time: '21:15', enabled: true, scheduledId: 'other-phone' };
  const phone = await restoreOnNewPhone(editData(VERSION_1_BACKUP, (data) => (data.reminders[1] = reminder)));
  expect(phone.getData().reminders[1]).toEqual({ kind: 'evening', time: '21:15', enabled: true, scheduledId: null });
});

test.each([
  ['has other content', { 'files/letter.pdf': '%PDF-1.4 other' }],
  ['is missing', {}],
])("restores a file whose namesake on the phone %s, and leaves only the backup's files", async (_, files) => {
  const documents = [createDocument('2027-01-01', { filePath: 'files/letter.pdf' })];
  const phone = await createPhoneWithDiary(createDiary({ documents }), files);
  await restoreArchive(phone, VERSION_1_BACKUP);
  expect(inlineFiles(phone.getData().diary, phone.readFiles())).toEqual(inlineFiles(EXAMPLE_DIARY, EXAMPLE_FILES));
  expect([Object.keys(phone.readFiles()).length, phone.listCachedFiles()]).toEqual([2, []]);
});

test("keeps the phone's copy of a file that the backup records as missing", async () => {
  const phone = await createExamplePhone();
  await restoreArchive(
    phone,
    editData(VERSION_1_BACKUP, (data) => (data.files[0].sha256 = null)),
  );
  expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
});

test('can be applied again after the disk was full', async () => {
  const phone = await createPhoneWithDiary(createDiary());
  const backup = await inspectArchive(phone, VERSION_1_BACKUP);
  jest.spyOn(phone.services.fileSystem, 'getFreeBytes').mockResolvedValueOnce(0);
  await expect(applyBackup(phone.store, phone.services, backup)).rejects.toMatchObject({ reason: 'storageFull' });
  await applyBackup(phone.store, phone.services, backup);
  expect(phone.readFiles()).toEqual(EXAMPLE_FILES);
});
