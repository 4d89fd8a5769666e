import {
  chooseIntervalMonths,
  countNotWornReasons,
  countPainZones,
  splitIntoMonths,
  splitIntoWeeks,
  getLastSixMonthsRange,
  getWholeDiaryRange,
  isLateEntry,
  summarizePeriod,
} from '../../src/diary';
import { createDayEntries, createDayEntry, createDiary, createSession, createWeightEntry } from '../support/records';

const march = { start: '2027-03-01', end: '2027-03-31' };
const summarizeMarch = (tables) => summarizePeriod(createDiary(tables), march);

describe('summarizePeriod', () => {
  test('includes both ends of the range and nothing outside it', () => {
    const dayEntries = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((date) => createDayEntry(date));
    expect(summarizeMarch({ dayEntries })).toMatchObject({ dayCount: 31, loggedDayCount: 2 });
  });

  test('averages hours over worn days only', () => {
    const dayEntries = [
      createDayEntry('2027-03-01', { compressionHours: 8 }),
      createDayEntry('2027-03-02', { compressionWorn: false }),
      createDayEntry('2027-03-03', { compressionHours: 11 }),
    ];
    expect(summarizeMarch({ dayEntries })).toMatchObject({ wornDayCount: 2, meanHours: 9.5 });
  });

  test('averages pain over all logged days', () => {
    const dayEntries = [
      createDayEntry('2027-03-01', { pain: 0 }),
      createDayEntry('2027-03-09', { pain: 7, compressionWorn: false }),
    ];
    expect(summarizeMarch({ dayEntries }).meanPain).toBe(3.5);
  });

  test('has no means, weight or garment without records', () => {
    expect(summarizeMarch({})).toMatchObject({ meanHours: null, meanPain: null, weight: null, usualGarmentType: null });
  });

  test('totals sessions and minutes by kind', () => {
    const therapySessions = [
      createSession('2027-03-02', { durationMin: 45 }),
      createSession('2027-03-09', { durationMin: 60 }),
      createSession('2027-03-10', { kind: 'exercise', durationMin: 30 }),
    ];
    expect(summarizeMarch({ therapySessions }).sessionTotals).toEqual({
      mld: { count: 2, minutes: 105 },
      manual: { count: 0, minutes: 0 },
      exercise: { count: 1, minutes: 30 },
      nutrition: { count: 0, minutes: 0 },
    });
  });

  test.each([
    ['the Monday before', '2027-03-01', 1],
    ['the Monday after', '2027-03-08', 2],
  ])('counts the therapy weeks of a Sunday and %s', (_name, monday, expectedCount) => {
    const therapySessions = [monday, '2027-03-07'].sort().map((date) => createSession(date));
    expect(summarizeMarch({ therapySessions }).therapyWeekCount).toBe(expectedCount);
  });

  test('does not count exercise as a therapy week', () => {
    const therapySessions = [createSession('2027-03-02', { kind: 'exercise' })];
    expect(summarizeMarch({ therapySessions }).therapyWeekCount).toBe(0);
  });

  test('gives the weight change without floating-point error', () => {
    const weightEntries = [createWeightEntry('2027-03-01', 92.4), createWeightEntry('2027-03-30', 90.1)];
    expect(summarizeMarch({ weightEntries }).weight.changeKg).toBe(-2.3);
  });

  test('has no weight change with one weight', () => {
    expect(summarizeMarch({ weightEntries: [createWeightEntry('2027-03-01', 92.4)] }).weight.changeKg).toBeNull();
  });

  test('finds the longest gap', () => {
    const dayEntries = [...createDayEntries('2027-03-10', 8), ...createDayEntries('2027-03-31', 17)];
    expect(summarizeMarch({ dayEntries }).longestGap).toEqual({ start: '2027-03-11', end: '2027-03-14', dayCount: 4 });
  });

  test('has no gap when every day is logged', () => {
    expect(summarizeMarch({ dayEntries: createDayEntries('2027-03-31', 31) }).longestGap).toBeNull();
  });

  test('names the most frequent garment, ignoring days that state none', () => {
    const dayEntries = [
      ...createDayEntries('2027-03-02', 2, { garmentType: 'round' }),
      ...createDayEntries('2027-03-10', 5, { garmentType: null }),
      createDayEntry('2027-03-11', { garmentType: 'flat' }),
    ];
    expect(summarizeMarch({ dayEntries }).usualGarmentType).toBe('round');
  });
});

test.each([
  ['2027-03-02T23:59:00-08:00', false],
  ['2027-03-03T00:10:00+13:00', true],
])('an entry for 1 March created at %s is late: %s', (createdAt, expected) => {
  expect(isLateEntry(createDayEntry('2027-03-01', { createdAt }))).toBe(expected);
});

describe('getWholeDiaryRange', () => {
  const dayEntries = createDayEntries('2027-03-10', 10);

  test('ends today when today has an entry', () => {
    expect(getWholeDiaryRange(createDiary({ dayEntries }), '2027-03-10').end).toBe('2027-03-10');
  });

  test('ends today when today has only a session', () => {
    const diary = createDiary({ dayEntries, therapySessions: [createSession('2027-03-11')] });
    expect(getWholeDiaryRange(diary, '2027-03-11').end).toBe('2027-03-11');
  });

  test('ends yesterday while today has no record', () => {
    expect(getWholeDiaryRange(createDiary({ dayEntries }), '2027-03-20').end).toBe('2027-03-19');
  });

  test('includes an entry dated after today', () => {
    expect(getWholeDiaryRange(createDiary({ dayEntries }), '2027-03-09').end).toBe('2027-03-10');
  });

  test('starts at a session that precedes the first entry', () => {
    const diary = createDiary({ dayEntries, therapySessions: [createSession('2027-02-23')] });
    expect(getWholeDiaryRange(diary, '2027-03-10').start).toBe('2027-02-23');
  });

  test('does not start at a weight from before the diary', () => {
    const diary = createDiary({ dayEntries, weightEntries: [createWeightEntry('2025-01-01', 95)] });
    expect(getWholeDiaryRange(diary, '2027-03-10').start).toBe('2027-03-01');
  });

  test('is today for an empty diary', () => {
    expect(getWholeDiaryRange(createDiary(), '2027-03-10')).toEqual({ start: '2027-03-10', end: '2027-03-10' });
  });
});

describe('getLastSixMonthsRange', () => {
  test('spans six calendar months', () => {
    const diary = createDiary({ dayEntries: createDayEntries('2027-07-31', 300) });
    expect(getLastSixMonthsRange(diary, '2027-07-31')).toEqual({ start: '2027-02-01', end: '2027-07-31' });
  });

  test('starts no earlier than the diary', () => {
    const diary = createDiary({ dayEntries: createDayEntries('2027-07-31', 31) });
    expect(getLastSixMonthsRange(diary, '2027-07-31').start).toBe('2027-07-01');
  });
});

describe('intervals', () => {
  const listEnds = (intervals) => intervals.map(({ start, end }) => [start, end]);

  test('weeks end on Sunday', () => {
    expect(listEnds(splitIntoWeeks({ start: '2027-03-05', end: '2027-03-09' }))).toEqual([
      ['2027-03-05', '2027-03-07'],
      ['2027-03-08', '2027-03-09'],
    ]);
  });

  test('three-month intervals are calendar quarters', () => {
    expect(listEnds(splitIntoMonths({ start: '2026-11-15', end: '2027-04-02' }, 3))).toEqual([
      ['2026-11-15', '2026-12-31'],
      ['2027-01-01', '2027-03-31'],
      ['2027-04-01', '2027-04-02'],
    ]);
  });

  test.each([
    ['2026-03-31', 1],
    ['2026-02-28', 3],
    ['2021-01-01', 6],
    ['2017-03-01', 12],
    ['2005-01-01', 24],
  ])('a range from %s to March 2027 fits 13 intervals of %i months', (start, expectedMonthCount) => {
    expect(chooseIntervalMonths({ start, end: '2027-03-01' }, 13)).toBe(expectedMonthCount);
  });
});

test('countNotWornReasons counts days without a reason under null', () => {
  const entries = [
    createDayEntry('2027-03-01'),
    createDayEntry('2027-03-02', { compressionWorn: false, notWornReason: 'heat' }),
    ...createDayEntries('2027-03-04', 2, { compressionWorn: false }),
  ];
  expect(countNotWornReasons(entries)).toEqual([
    { value: null, dayCount: 2 },
    { value: 'heat', dayCount: 1 },
  ]);
});

test('countPainZones lists the most frequent zone first', () => {
  const entries = [
    createDayEntry('2027-03-01', { painZones: ['hips', 'knees'] }),
    createDayEntry('2027-03-02', { painZones: ['knees'] }),
  ];
  expect(countPainZones(entries)).toEqual([
    { value: 'knees', dayCount: 2 },
    { value: 'hips', dayCount: 1 },
  ]);
});
