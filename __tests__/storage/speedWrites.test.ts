import { createDayEdit } from '../../benchmarks/hermes/figures';
import { generateSampleRecords } from '../../dev/sampleDiary/records';
import { createPhoneWithDiary } from './support/phone';

/** The last day of a month, when the parts that a save replaces are largest. */
const TODAY = '2027-03-31';

test.each([
  ['ordinary notes', false],
  ['notes of the maximum length', true],
])('saving one day writes at most a twentieth of ten years with %s', async (_, hasMaxLengthNotes) => {
  const diary = generateSampleRecords({ dayCount: 3652, today: TODAY, hasMaxLengthNotes });
  const phone = await createPhoneWithDiary(diary);
  const setMany = jest.spyOn(phone.services.keyValueStorage, 'setMany');

  await phone.editDiary(createDayEdit(diary, TODAY));

  const writtenText = setMany.mock.calls.flatMap(([entries]) => Object.entries(entries).flat()).join('');
  expect(writtenText).toContain(`"date":"${TODAY}"`);
  expect(Buffer.byteLength(writtenText)).toBeLessThanOrEqual(Buffer.byteLength(JSON.stringify(diary)) / 20);
});
