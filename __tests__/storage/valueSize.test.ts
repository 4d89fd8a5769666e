import { getWindowEndingAt, listDates, MEASUREMENT_SITES } from '../../src/diary';
import {
  createDayEntries,
  createDiary,
  createDocument,
  createMeasurement,
  createPrescription,
  createProgressPhoto,
  createSession,
  createWeightEntry,
} from '../support/records';
import { createPhoneWithDiary } from './support/phone';

/** JSON escapes a control character with six bytes, the most for any character. */
const createLargestText = (length) => '\u0001'.repeat(length);
const listDays = (dayCount) => listDates(getWindowEndingAt('2027-01-31', dayCount));
const repeatRecord = (count, createRecord) => Array.from({ length: count }, createRecord);

test.each([
  ['dayEntries', () => createDayEntries('2027-01-31', 31, { note: createLargestText(2000) })],
  [
    'therapySessions',
    () => listDays(31).flatMap((date) => repeatRecord(12, () => createSession(date, { note: createLargestText(500) }))),
  ],
  ['weightEntries', () => listDays(10_000).map((date) => createWeightEntry(date, 100 + 1 / 3))],
  [
    'measurements',
    () => listDays(1250).flatMap((date) => MEASUREMENT_SITES.map((site) => createMeasurement(date, site, 100 + 1 / 3))),
  ],
  [
    'documents',
    () =>
      repeatRecord(2000, () =>
        createDocument('2027-01-31', { title: createLargestText(120), filePath: `files/${'a'.repeat(64)}.pdf` }),
      ),
  ],
  ['prescriptions', () => repeatRecord(2000, () => createPrescription('2027-01-31', '2027-02-28'))],
  ['progressPhotos', () => repeatRecord(2000, () => createProgressPhoto('2027-01-31'))],
])('%s at its limits loads again from values below 1.5 MB', async (table, createRecords) => {
  const records = createRecords().map((record) => ({ ...record, id: record.id.padEnd(64, '_') }));
  const phone = await createPhoneWithDiary(createDiary({ [table]: records }));

  expect(Math.max(...[...phone.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_500_000);
  expect((await phone.launch()).data.diary[table]).toHaveLength(records.length);
});
