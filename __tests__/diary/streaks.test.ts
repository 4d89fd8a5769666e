import { calculateStreak, findLongestStreaks, listDayStates, toLocalDate } from '../../src/diary';
import { createSession } from '../support/records';
import { setTimeZone } from '../support/timeZones';
import { createDiaryFromPattern, TODAY } from './patterns';

describe('the current streak', () => {
  test.each([
    ['is 0 without entries', '', 0],
    ['counts today', 'W', 1],
    ['ends yesterday while today is empty', 'WWW.', 3],
    ['is 0 after an empty yesterday', 'WWW..', 0],
    ['is 0 when today was not worn', 'WWWn', 0],
    ['starts after a day without an entry', 'WWW.WW', 2],
    ['starts after a day that was not worn', 'WWWnWW', 2],
  ])('%s', (_, pattern, expected) => {
    expect(calculateStreak(createDiaryFromPattern(pattern), TODAY)).toBe(expected);
  });

  test('ignores an entry dated after today', () => {
    expect(calculateStreak(createDiaryFromPattern('WWW', '2027-06-18'), TODAY)).toBe(2);
  });

  test('survives the first night of summer time in Berlin', () => {
    setTimeZone('Europe/Berlin');
    const today = toLocalDate(new Date('2027-03-29T00:30:00+02:00'));
    expect(calculateStreak(createDiaryFromPattern('WW', '2027-03-28'), today)).toBe(2);
  });
});

describe('the longest streaks', () => {
  test('are the three longest, with the current one marked', () => {
    expect(findLongestStreaks(createDiaryFromPattern('WWWnW.WWWW..WW.'), TODAY)).toEqual([
      { start: '2027-06-09', end: '2027-06-12', dayCount: 4, isCurrent: false },
      { start: '2027-06-03', end: '2027-06-05', dayCount: 3, isCurrent: false },
      { start: '2027-06-15', end: '2027-06-16', dayCount: 2, isCurrent: true },
    ]);
  });

  test('put the later of two equal streaks first', () => {
    const streaks = findLongestStreaks(createDiaryFromPattern('WW.WW'), TODAY);
    expect(streaks.map(({ end }) => end)).toEqual(['2027-06-17', '2027-06-14']);
  });

  test('are empty when no day was worn', () => {
    expect(findLongestStreaks(createDiaryFromPattern('nn'), TODAY)).toEqual([]);
  });
});

test('day states tell worn, not worn and unlogged days apart, and mark sessions', () => {
  const diary = { ...createDiaryFromPattern('Wn.'), therapySessions: [createSession(TODAY)] };
  expect(listDayStates(diary, { start: '2027-06-15', end: TODAY })).toEqual([
    { date: '2027-06-15', status: 'worn', hasSession: false },
    { date: '2027-06-16', status: 'notWorn', hasSession: false },
    { date: '2027-06-17', status: 'notLogged', hasSession: true },
  ]);
});
