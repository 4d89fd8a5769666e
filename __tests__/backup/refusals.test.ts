import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { BackupError } from '../../src/backup';
import { parseBackupData } from '../../src/backup/backupData';
import { getWindowEndingAt, listDates } from '../../src/diary';
import {
  editData,
  editEntries,
  inspectArchive,
  readDataText,
  replaceDataText,
  saveBackup,
} from '../storage/support/backups';
import { createExamplePhone } from '../storage/support/exampleDiary';
import { createPhoneWithDiary } from '../storage/support/phone';
import {
  createDocument,
  createMeasurement,
  createPrescription,
  createSession,
  createWeightEntry,
} from '../support/records';

const MEGABYTE = 1024 * 1024;
let archive;

beforeAll(async () => {
  archive = await saveBackup(await createExamplePhone());
});

const createDataEdit = (edit) => () => editData(archive, edit);
const createEntriesEdit = (edit) => () => editEntries(archive, edit);
const createRecordsEdit = (table, length, createRecord) =>
  createDataEdit((data) => data[table].push(...Array.from({ length }, createRecord)));
const createDailyRecordsEdit = (table, createRecord) =>
  createDataEdit((data) =>
    data[table].unshift(...listDates(getWindowEndingAt('2026-12-31', 10_000)).map(createRecord)),
  );

test.each([
  ['an empty file', 'notBackup', () => ''],
  ['a PDF', 'notBackup', () => '%PDF-1.4'],
  ['a ZIP of other files', 'notBackup', () => zipSync({ 'holiday/beach.jpg': strToU8('x') })],
  ["another app's data.json", 'notBackup', () => replaceDataText(archive, '{"schemaVersion":7}')],
  ['a truncated archive', 'damaged', () => archive.slice(0, archive.length / 2)],
  ['a truncated data.json', 'damaged', () => replaceDataText(archive, readDataText(archive).slice(0, -20))],
  [
    '../ in an entry name',
    'damaged',
    createEntriesEdit((entries) => (entries['../../../../Documents/a.pdf'] = strToU8('x'))),
  ],
  [
    'a newer version',
    'newerVersion',
    createDataEdit((data) => Object.assign(data, { schemaVersion: 2, dayEntries: {} })),
  ],
  ['a listed file that is absent', 'missingFile', createEntriesEdit((entries) => delete entries['files/letter.pdf'])],
  ['a changed file', 'checksumMismatch', createEntriesEdit((entries) => (entries['files/letter.pdf'] = strToU8('x')))],
  [
    "../ in a record's path",
    'invalidData',
    createDataEdit((data) => (data.documents[0].filePath = 'files/../../a.pdf')),
  ],
  ['../ in the list of files', 'invalidData', createDataEdit((data) => (data.files[0].path = '../letter.pdf'))],
  ['a file without a checksum', 'invalidData', createDataEdit((data) => data.files.pop())],
  ['an absent table', 'invalidData', createDataEdit((data) => delete data.therapySessions)],
  ['an impossible date', 'invalidData', createDataEdit((data) => (data.dayEntries[2].date = '2027-02-30'))],
  ['a number as text', 'invalidData', createDataEdit((data) => (data.weightEntries[0].weightKg = '93,5'))],
  ['a duplicated id', 'invalidData', createDataEdit((data) => (data.dayEntries[1].id = 'entry-a'))],
  ['two entries of one date', 'invalidData', createDataEdit((data) => (data.dayEntries[1].date = '2027-01-30'))],
  [
    'two weights of one date',
    'invalidData',
    createRecordsEdit('weightEntries', 1, () => createWeightEntry('2027-01-30', 90)),
  ],
  [
    'two waists of one date',
    'invalidData',
    createRecordsEdit('measurements', 1, () => createMeasurement('2027-01-30', 'waist', 80)),
  ],
  ['an unsorted table', 'invalidData', createDataEdit((data) => data.dayEntries.reverse())],
  ['a dangling dayEntryId', 'invalidData', createDataEdit((data) => data.dayEntries.pop())],
  ['a dangling prescriptionId', 'invalidData', createDataEdit((data) => data.prescriptions.pop())],
  ['a dangling documentId', 'invalidData', createDataEdit((data) => (data.prescriptions[0].documentId = 'absent'))],
  ['a weight of 351 kg', 'limitExceeded', createDataEdit((data) => (data.weightEntries[0].weightKg = 351))],
  [
    'a note of 2,001 characters',
    'limitExceeded',
    createDataEdit((data) => (data.dayEntries[0].note = 'x'.repeat(2001))),
  ],
  [
    '13 sessions on one day',
    'limitExceeded',
    createRecordsEdit('therapySessions', 12, () => createSession('2027-02-01')),
  ],
  ['10,001 weights', 'limitExceeded', createDailyRecordsEdit('weightEntries', (date) => createWeightEntry(date, 90))],
  [
    '10,001 measurements',
    'limitExceeded',
    createDailyRecordsEdit('measurements', (date) => createMeasurement(date, 'hips', 90)),
  ],
  [
    '2,001 prescriptions',
    'limitExceeded',
    createRecordsEdit('prescriptions', 2000, () => createPrescription('2027-02-01', '2027-03-01')),
  ],
  ['2,001 files', 'limitExceeded', createRecordsEdit('documents', 1999, () => createDocument('2027-02-01'))],
  [
    'files above 2 GB',
    'limitExceeded',
    createRecordsEdit('documents', 103, () => createDocument('2027-02-01', { sizeBytes: 20 * MEGABYTE })),
  ],
])('%s is refused as %s, and nothing changes', async (_, expectedReason, createArchive) => {
  const phone = await createExamplePhone();
  const stateBefore = phone.readPersistentState();
  await expect(inspectArchive(phone, createArchive())).rejects.toMatchObject({ reason: expectedReason });
  expect([phone.readPersistentState(), phone.listCachedFiles()]).toEqual([stateBefore, []]);
});

test('an archive that declares too much is refused before extraction', async () => {
  const phone = await createExamplePhone();
  const unzip = jest.fn();
  phone.services.archiver = { getUncompressedSize: async () => 3000 * MEGABYTE, unzip };
  await expect(inspectArchive(phone, archive)).rejects.toMatchObject({ reason: 'limitExceeded' });
  expect(unzip).not.toHaveBeenCalled();
});

test.each([
  ['data.json', 64 * MEGABYTE + 1],
  ['letter.pdf', 20 * MEGABYTE + 1],
])('%s with %i bytes is refused', async (fileName, sizeBytes) => {
  const phone = await createExamplePhone();
  phone.services.fileSystem.getSize = async (path) => (path.endsWith(fileName) ? sizeBytes : 1);
  await expect(inspectArchive(phone, archive)).rejects.toMatchObject({ reason: 'limitExceeded' });
});

describe('fuzzed data.json', () => {
  /** Either `text` is refused with a cause, or its diary can be stored and loaded again. */
  async function checkText(text) {
    let diary;
    try {
      ({ diary } = parseBackupData(text));
    } catch (error) {
      expect(error).toBeInstanceOf(BackupError);
      return;
    }
    const phone = await createPhoneWithDiary(diary);
    expect(JSON.stringify((await phone.launch()).data.diary)).toBe(JSON.stringify(diary));
  }

  function listFields(container) {
    return Object.entries(container).flatMap(([key, value]) => [
      { container, key },
      ...(value && typeof value === 'object' ? listFields(value) : []),
    ]);
  }

  test('with any field replaced by any value', async () => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(undefined, null, '', '0000-01-01', '9999-12-31'),
    );
    const property = fc.asyncProperty(fc.noBias(fc.nat()), valueArbitrary, (fieldIndex, value) => {
      const data = JSON.parse(readDataText(archive));
      const fields = listFields(data);
      const { container, key } = fields[fieldIndex % fields.length];
      container[key] = value;
      return checkText(JSON.stringify(data));
    });
    await fc.assert(property, { seed: 1, numRuns: 600 });
  });

  test('with any characters replaced', async () => {
    const text = readDataText(archive);
    const property = fc.asyncProperty(
      fc.noBias(fc.nat(text.length)),
      fc.nat(3),
      fc.string({ maxLength: 2 }),
      (index, length, insertion) => checkText(text.slice(0, index) + insertion + text.slice(index + length)),
    );
    await fc.assert(property, { seed: 1, numRuns: 600 });
  });

  test.each(['1e999', '-1', '-0', '0.5', '1e-400', '9007199254740993'])(
    'with each number replaced by %s',
    async (literal) => {
      const text = readDataText(archive);
      for (const { 0: number, index } of text.matchAll(/(?<=":)[\d.]+/g)) {
        await checkText(text.slice(0, index) + literal + text.slice(index + number.length));
      }
    },
  );
});
