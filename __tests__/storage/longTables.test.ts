// A commit checks and splits only what changed. These cases depend on records far from the change.
import { deleteWeightEntry, getWindowEndingAt, listDates, upsertDatedRecord } from '../../src/diary';
import { createDayEntries, createDayEntry, createDiary, createSession, createWeightEntry } from '../support/records';
import { createPhoneWithDiary } from './support/phone';

const dayEntries = createDayEntries('2027-03-16', 200);
const dates = listDates(getWindowEndingAt('2027-03-16', 2100));
const DIARY = createDiary({
  dayEntries,
  therapySessions: dayEntries.map(({ id, date }) => createSession(date, { dayEntryId: id })),
  weightEntries: dates.map((date) => createWeightEntry(date, 90)),
});

const upsertSession = (session) => (diary) => ({
  ...diary,
  therapySessions: upsertDatedRecord(diary.therapySessions, session),
});

test('refuses the id of a distant record', async () => {
  const phone = await createPhoneWithDiary(DIARY);
  const entry = createDayEntry('2027-03-17', { id: dayEntries[0].id });
  const commit = phone.editDiary((diary) => ({ ...diary, dayEntries: [...dayEntries, entry] }));
  await expect(commit).rejects.toThrow('duplicate in dayEntries');
});

test.each([
  ['a session in an earlier month', upsertSession(createSession('2020-05-05', { dayEntryId: dayEntries[0].id }))],
  ['a session that moves across months', upsertSession({ ...DIARY.therapySessions[3], date: '2027-02-10' })],
  ['a deletion that shifts every page', (diary) => deleteWeightEntry(diary, diary.weightEntries[0].id)],
])('loads the same diary after %s', async (_, edit) => {
  const phone = await createPhoneWithDiary(DIARY);
  await phone.editDiary(edit);
  expect((await phone.launch()).data.diary).toEqual(edit(DIARY));
});
