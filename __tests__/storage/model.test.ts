// Random operations run against the store and against a model that keeps the diary and file contents in variables.
import fc from 'fast-check';
import {
  createDayLogDraft,
  createSessionDraft,
  deleteDayEntry,
  deleteDocument,
  saveDayLog,
  saveDocument,
  saveWeightEntry,
  shiftDays,
  toLocalDate,
  toTimestamp,
} from '../../src/diary';
import { importFile, prepareFile } from '../../src/storage';
import { createId } from '../../src/utils/createId';
import { createDocument } from '../support/records';
import { setTimeZone, TIME_ZONES } from '../support/timeZones';
import { restoreArchive, saveBackup } from './support/backups';
import { createExamplePhone, EXAMPLE_DIARY, EXAMPLE_FILES, inlineFiles } from './support/exampleDiary';

const getPastDate = (phone, value) => shiftDays(toLocalDate(phone.now), -(value % 70));
const pickItem = (items, value) => items[value % items.length];

/** Returns a copy that shares no record with the store, whose commits depend on reference identity. */
const copyDiary = (diary) => JSON.parse(JSON.stringify(diary));

async function editBoth(phone, model, edit) {
  await phone.editDiary(edit);
  model.diary = copyDiary(edit(model.diary));
}

const COMMANDS = {
  logDay(phone, model, value, text) {
    const date = getPastDate(phone, value);
    const sessionId = createId();
    const context = { newEntryId: createId(), savedAt: toTimestamp(phone.now), cycleTracking: false };
    return editBoth(phone, model, (diary) => {
      const sessions = value % 2 === 0 ? [createSessionDraft(diary, { id: sessionId, date, kind: 'mld' })] : [];
      return saveDayLog(diary, { ...createDayLogDraft(diary, date), pain: value % 11, note: text, sessions }, context);
    });
  },
  deleteDay: (phone, model, value) =>
    editBoth(phone, model, (diary) => deleteDayEntry(diary, pickItem(diary.dayEntries, value)?.id)),
  saveWeight(phone, model, value) {
    const entry = { id: createId(), date: getPastDate(phone, value), weightKg: 60 + value / 10 };
    return editBoth(phone, model, (diary) => saveWeightEntry(diary, entry));
  },
  async importDocument(phone, model, value) {
    const content = `%PDF-1.4 ${value}`;
    const record = createDocument(getPastDate(phone, value), { sizeBytes: content.length });
    const file = await prepareFile(phone.services, phone.pickFile(content), 'document');
    await importFile(phone.store, file, (diary, fields) =>
      saveDocument(diary, { ...record, ...fields }, { isPremium: true }),
    );
    model.diary = saveDocument(model.diary, record, { isPremium: true });
    model.files[record.filePath] = content;
  },
  deleteDocument: (phone, model, value) =>
    editBoth(phone, model, (diary) => deleteDocument(diary, pickItem(diary.documents, value)?.id)),
  async failSave(phone, model, value, text) {
    const save = jest.spyOn(phone.services.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(COMMANDS.logDay(phone, model, value, text)).rejects.toThrow('ENOSPC');
    save.mockRestore();
  },
  restart: (phone) => phone.launch(),
  async saveBackup(phone, model) {
    model.backups.push({ archive: await saveBackup(phone), diary: model.diary });
  },
  async restoreBackup(phone, model, value) {
    const backup = pickItem(model.backups, value);
    if (backup) {
      await restoreArchive(phone, backup.archive);
      model.diary = backup.diary;
    }
  },
  shiftClock(phone, _, value) {
    phone.now = new Date(phone.now.getTime() + (value - 300) * 3_600_000);
  },
  changeTimeZone: (_phone, _model, value) => setTimeZone(pickItem(TIME_ZONES, value)),
};

const commandArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(COMMANDS)),
  fc.nat(1000),
  fc.string({ unit: 'binary' }),
);

test('the store and its files equal the model after every operation', async () => {
  const property = fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 40, size: 'max' }), async (commands) => {
    const phone = await createExamplePhone();
    const model = { diary: copyDiary(EXAMPLE_DIARY), files: { ...EXAMPLE_FILES }, backups: [] };
    for (const [name, value, text] of [...commands, ['restart']]) {
      await COMMANDS[name](phone, model, value, text);
      const files = phone.readFiles();
      expect(inlineFiles(phone.getData().diary, files)).toEqual(inlineFiles(model.diary, model.files));
      expect(Object.keys(files)).toHaveLength(model.diary.documents.length + model.diary.progressPhotos.length);
    }
  });
  await fc.assert(property, { seed: 20270317, numRuns: 40 });
}, 60_000);
