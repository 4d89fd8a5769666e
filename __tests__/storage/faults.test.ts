import { createDayLogDraft, createSessionDraft, deleteDocument, saveDayLog, saveDocument } from '../../src/diary';
import {
  continueWithSalvage,
  discardPreparedFile,
  importFile,
  prepareFile,
  replaceRecordFile,
  salvageData,
} from '../../src/storage';
import { createDayEntry, createDiary, createDocument } from '../support/records';
import { restoreArchive, saveBackup } from './support/backups';
import { createExamplePhone, EXAMPLE_DIARY, inlineFiles } from './support/exampleDiary';
import { createPhone, createPhoneWithDiary, FAULT_KINDS } from './support/phone';

/** Its document has the path of the example's letter, with other content. */
const OTHER_DIARY = createDiary({
  dayEntries: [createDayEntry('2026-12-24')],
  documents: [
    createDocument('2026-12-01', { filePath: 'files/letter.pdf' }),
    createDocument('2026-12-02', { filePath: 'files/other.pdf' }),
  ],
});
let otherBackup;

beforeAll(async () => {
  const files = { 'files/letter.pdf': '%PDF-1.4 another letter', 'files/other.pdf': '%PDF-1.4 other' };
  otherBackup = await saveBackup(await createPhoneWithDiary(OTHER_DIARY, files));
});

async function createFreshPhone() {
  const phone = createPhone();
  await phone.launch();
  return phone;
}

async function createPhoneWithMissingFile() {
  const phone = await createExamplePhone();
  phone.removeFile('files/letter.pdf');
  return phone;
}

async function createDamagedPhone() {
  const phone = await createExamplePhone();
  phone.values.delete(phone.findKey('dayEntries/2027-01'));
  await phone.launch();
  return phone;
}

function saveDay(phone) {
  return phone.editDiary((diary) => {
    const date = '2027-02-02';
    const sessions = [createSessionDraft(diary, { id: 'new-session', date, kind: 'mld' })];
    const context = { newEntryId: 'new-entry', savedAt: '2027-02-02T20:00:00+01:00', cycleTracking: false };
    return saveDayLog(diary, { ...createDayLogDraft(diary, date), pain: 4, sessions }, context);
  });
}

/** Prepares, saves and discards a file, as a form does. */
async function submitPdf(phone, save) {
  const file = await prepareFile(phone.services, phone.pickFile('%PDF-1.4 new'), 'document');
  await save(file).finally(() => discardPreparedFile(phone.services.fileSystem, file));
}

function importDocument(phone) {
  const addDocument = (diary, fields) =>
    saveDocument(diary, createDocument('2027-02-02', { id: 'new-document', ...fields }), { isPremium: true });
  return submitPdf(phone, (file) => importFile(phone.store, file, addDocument));
}

const replaceLetter = (phone) => submitPdf(phone, (file) => replaceRecordFile(phone.store, file, 'document-a'));
const restoreOtherBackup = (phone) => restoreArchive(phone, otherBackup);

const OPERATIONS = [
  ['setup', createFreshPhone, (phone) => phone.editDiary(() => createDiary())],
  ['saving a day', createExamplePhone, saveDay],
  [
    'deleting a document',
    createExamplePhone,
    (phone) => phone.editDiary((diary) => deleteDocument(diary, 'document-a')),
  ],
  ['importing a document', createExamplePhone, importDocument],
  ['replacing a missing file', createPhoneWithMissingFile, replaceLetter],
  ['a restore before setup', createFreshPhone, restoreOtherBackup],
  ['a restore over a diary', createExamplePhone, restoreOtherBackup],
  ['a restore over a diary with a missing file', createPhoneWithMissingFile, restoreOtherBackup],
  ['deleting all data', createExamplePhone, (phone) => phone.store.deleteAllData()],
];

const RECOVERIES = [
  ['a restore', restoreOtherBackup],
  [
    'continuing with the readable records',
    async (phone) => continueWithSalvage(phone.store, await salvageData(phone.services)),
  ],
];

function getVisibleState(phone) {
  const { data, ...state } = phone.store.getState();
  return { ...state, data: data && { ...data, diary: inlineFiles(data.diary, phone.readFiles()) } };
}

/** The counts reveal leftovers. The head is not counted, because it precedes the first commit. */
function getCompleteState(phone) {
  return {
    ...getVisibleState(phone),
    keyCount: [...phone.values.keys()].filter((key) => key !== 'semestra/schemaVersion').length,
    fileCount: Object.keys(phone.readFiles()).length,
    temporaryFiles: phone.listCachedFiles().filter((path) => path.startsWith('temporary/')),
  };
}

/** Runs `operate` once without a fault and once with `kind` at each of its writes. Checks the state after a restart. */
async function checkEveryWrite(kind, createInitialPhone, operate, getState) {
  const referencePhone = await createInitialPhone();
  const oldState = getState(referencePhone);
  const oldStoreState = referencePhone.store.getState();
  referencePhone.writtenKeys = [];
  await operate(referencePhone);
  const writeCount = referencePhone.writtenKeys.length;
  const newState = getState(referencePhone);
  expect(newState).not.toEqual(oldState);

  for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
    const phone = await createInitialPhone();
    phone.injectFault(kind, writeIndex);
    const hasResolved = await operate(phone).then(
      () => true,
      () => false,
    );
    expect(phone.hasFaultOccurred).toBe(true);
    if (!hasResolved) {
      expect(phone.store.getState()).toEqual(oldStoreState);
    }
    const shownState = getVisibleState(phone);
    await phone.launch();
    expect([oldState, newState]).toContainEqual(getState(phone));
    if (hasResolved) {
      expect(getVisibleState(phone)).toEqual(shownState);
    }
  }
}

describe.each(FAULT_KINDS)('with the fault %s at any write', (kind) => {
  test.each(OPERATIONS)(
    '%s leaves the complete old or new state, without leftovers',
    async (_, createInitialPhone, operate) => {
      await checkEveryWrite(kind, createInitialPhone, operate, getCompleteState);
    },
  );

  test.each(RECOVERIES)('%s after damage leaves the damaged or the complete new state', async (_, operate) => {
    await checkEveryWrite(kind, createDamagedPhone, operate, getVisibleState);
  });
});

test('an interrupted recovery loses no readable record', async () => {
  const phone = await createDamagedPhone();
  phone.injectFault('kill', 3);
  await expect(restoreOtherBackup(phone)).rejects.toThrow();
  await phone.launch();
  expect((await salvageData(phone.services)).data.diary.dayEntries).toEqual([EXAMPLE_DIARY.dayEntries[2]]);
});

test('a save that is repeated after a rejected switch is stored', async () => {
  const phone = await createExamplePhone();
  phone.injectFault('rejectAfterWriting', 3);
  await expect(saveDay(phone)).rejects.toThrow('Injected fault');
  await saveDay(phone);
  expect((await phone.launch()).data.diary.dayEntries).toHaveLength(4);
});
