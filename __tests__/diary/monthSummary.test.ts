import { summarizeLastMonth } from '../../src/diary';
import { createDayEntries, createDayEntry, createDiary } from '../support/records';

const TODAY = '2027-03-17';

describe('summarizeLastMonth', () => {
  test('ends yesterday until today has an entry', () => {
    const diary = createDiary({ dayEntries: createDayEntries('2027-03-16', 40) });
    expect(summarizeLastMonth(diary, TODAY)).toMatchObject({
      range: { start: '2027-02-15', end: '2027-03-16' },
      wornDayCount: 30,
    });
  });

  test('ends today once today has an entry', () => {
    const diary = createDiary({ dayEntries: [createDayEntry(TODAY)] });
    expect(summarizeLastMonth(diary, TODAY).range).toEqual({ start: '2027-02-16', end: '2027-03-17' });
  });

  test('counts the days of a new diary from its first entry', () => {
    const diary = createDiary({ dayEntries: createDayEntries(TODAY, 7) });
    expect(summarizeLastMonth(diary, TODAY).diaryDayCount).toBe(7);
  });

  test('lists the status of each day, oldest first', () => {
    const dayEntries = [createDayEntry('2027-03-15', { compressionWorn: false }), createDayEntry(TODAY)];
    const { days } = summarizeLastMonth(createDiary({ dayEntries }), TODAY);
    expect(days.slice(27).map(({ status }) => status)).toEqual(['notWorn', 'notLogged', 'worn']);
  });
});
