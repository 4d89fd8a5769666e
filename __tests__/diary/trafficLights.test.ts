import { getTrafficLights, groupSessionsByWeek } from '../../src/diary';
import { createDayEntry, createDiary, createSession } from '../support/records';
import { createDiaryFromPattern, createSessions, getDateDaysAgo, TODAY } from './patterns';

test('every light of an empty diary is grey', () => {
  const statuses = Object.values(getTrafficLights(createDiary(), TODAY)).map(({ status }) => status);
  expect(statuses).toEqual(['grey', 'grey', 'grey', 'grey']);
});

describe('the compression light', () => {
  const getLight = (pattern, endDate = TODAY) =>
    getTrafficLights(createDiaryFromPattern(pattern, endDate), TODAY).compression;

  test.each([
    [25, 'green'],
    [24, 'green'],
    [23, 'amber'],
    [16, 'amber'],
    [15, 'amber'],
    [14, 'red'],
  ])('with %i of 30 days worn is %s', (wornDayCount, status) => {
    expect(getLight('W'.repeat(wornDayCount).padStart(30, 'n'))).toEqual({ status, wornDayCount, dayCount: 30 });
  });

  test.each([
    ['starts at the first entry', 'WWWWWWW', 'green', 7, 7],
    ['does not drop while today is empty', 'WWWWWWW.', 'green', 7, 7],
    ['counts a day without an entry as not worn', 'W..W', 'amber', 2, 4],
    ['includes the 30th day but not the 31st', `WW${'n'.repeat(29)}`, 'red', 1, 30],
    ['is red when every entry is older than the window', `W${'.'.repeat(40)}`, 'red', 0, 30],
  ])('%s', (_, pattern, status, wornDayCount, dayCount) => {
    expect(getLight(pattern)).toEqual({ status, wornDayCount, dayCount });
  });

  test('is grey when the only entry is dated after today', () => {
    expect(getLight('W', '2027-06-18')).toEqual({ status: 'grey', wornDayCount: 0, dayCount: 0 });
  });
});

describe('the session lights', () => {
  function getLights(diaryAgeDays, therapySessions) {
    const dayEntries = [createDayEntry(getDateDaysAgo(diaryAgeDays - 1))];
    return getTrafficLights(createDiary({ dayEntries, therapySessions }), TODAY);
  }

  test.each([
    ['therapy', 'mld', 5, 'green'],
    ['therapy', 'mld', 4, 'green'],
    ['therapy', 'manual', 4, 'green'],
    ['therapy', 'mld', 3, 'amber'],
    ['therapy', 'mld', 2, 'amber'],
    ['therapy', 'mld', 1, 'red'],
    ['therapy', 'exercise', 8, 'red'],
    ['therapy', 'nutrition', 8, 'red'],
    ['exercise', 'exercise', 9, 'green'],
    ['exercise', 'exercise', 8, 'green'],
    ['exercise', 'exercise', 7, 'amber'],
    ['exercise', 'exercise', 5, 'amber'],
    ['exercise', 'exercise', 4, 'amber'],
    ['exercise', 'exercise', 3, 'red'],
    ['exercise', 'mld', 8, 'red'],
  ])('%s with %s × %i in four weeks is %s', (light, kind, count, expected) => {
    expect(getLights(60, createSessions(count, TODAY, { kind }))[light].status).toBe(expected);
  });

  test.each([
    [1, 1],
    [13, 1],
    [14, 2],
    [27, 3],
    [28, 4],
    [35, 4],
  ])('of a diary that is %i days old average over %i weeks', (diaryAgeDays, expected) => {
    expect(getLights(diaryAgeDays, []).therapy.weekCount).toBe(expected);
  });

  test('count the 28 days through today', () => {
    const sessions = [28, 27, 0, -1].map((dayCount) => createSession(getDateDaysAgo(dayCount)));
    expect(getLights(60, sessions).therapy).toMatchObject({ sessionCount: 2, sessionsPerWeek: 0.5 });
  });

  test.each([
    [6, 0, 'grey', true],
    [6, 1, 'grey', true],
    [6, 2, 'green', true],
    [7, 0, 'red', false],
    [7, 1, 'amber', false],
  ])('on day %i with %i exercise sessions show %s', (diaryAgeDays, count, status, isGettingStarted) => {
    const { exercise } = getLights(diaryAgeDays, createSessions(count, TODAY, { kind: 'exercise' }));
    expect(exercise).toMatchObject({ status, isGettingStarted });
  });

  test('date the diary from a session that precedes the first entry', () => {
    expect(getLights(1, [createSession(getDateDaysAgo(13))]).therapy).toMatchObject({ status: 'amber', weekCount: 2 });
  });
});

test('sessions are grouped in weeks that end on Sunday, newest first', () => {
  const sessions = ['2027-06-07', '2027-06-13', '2027-06-14'].map((date) => createSession(date));
  expect(groupSessionsByWeek(sessions)).toEqual([
    { start: '2027-06-14', end: '2027-06-20', sessions: [sessions[2]], durationMin: 45 },
    { start: '2027-06-07', end: '2027-06-13', sessions: [sessions[1], sessions[0]], durationMin: 90 },
  ]);
});
