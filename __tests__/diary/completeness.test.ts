import { analyzeGaps, findGaps, forecastCompletion } from '../../src/diary';
import { createProfile } from '../support/records';
import { createDiaryFromPattern, TODAY } from './patterns';

test('gaps include both ends of the range', () => {
  const { dayEntries } = createDiaryFromPattern('..Wn.W.');
  expect(findGaps(dayEntries, { start: '2027-06-11', end: TODAY })).toEqual([
    { start: '2027-06-11', end: '2027-06-12', dayCount: 2 },
    { start: '2027-06-15', end: '2027-06-15', dayCount: 1 },
    { start: '2027-06-17', end: '2027-06-17', dayCount: 1 },
  ]);
});

describe('the gap analysis', () => {
  const analyzePattern = (therapyStartDate, pattern) =>
    analyzeGaps({ ...createDiaryFromPattern(pattern), profile: createProfile({ therapyStartDate }) }, TODAY);

  test('separates the days before the first entry', () => {
    expect(analyzePattern('2027-06-01', 'WW..W.')).toEqual({
      dayCount: 16,
      documentedDayCount: 3,
      missingDayCount: 13,
      completenessPercent: 18,
      beforeDiary: { start: '2027-06-01', end: '2027-06-11', dayCount: 11 },
      gaps: [{ start: '2027-06-14', end: '2027-06-15', dayCount: 2 }],
    });
  });

  test('does not count an empty today', () => {
    expect(analyzePattern('2027-06-15', 'WW.')).toMatchObject({
      completenessPercent: 100,
      beforeDiary: null,
      gaps: [],
    });
  });

  test('starts at therapy start when entries precede it', () => {
    expect(analyzePattern('2027-06-15', 'W...W.')).toMatchObject({
      beforeDiary: null,
      gaps: [{ start: '2027-06-15', end: '2027-06-15' }],
    });
  });

  test('has only days before the diary without entries', () => {
    expect(analyzePattern('2027-06-10', '')).toMatchObject({ beforeDiary: { dayCount: 7 }, gaps: [] });
  });

  test.each([TODAY, '2027-06-19'])('has no days when therapy starts on %s', (therapyStartDate) => {
    const analysis = analyzePattern(therapyStartDate, 'W');
    expect(analysis).toMatchObject({ dayCount: 0, completenessPercent: null, beforeDiary: null, gaps: [] });
  });
});

describe('the forecast', () => {
  const forecastPattern = (pattern) => forecastCompletion(createDiaryFromPattern(pattern), TODAY);

  test.each([
    ['is 173 days ahead after a full first week', 'WWWWWWW', '2027-12-07'],
    ['counts days that were not worn', 'nnnnnnn', '2027-12-07'],
    [
      'is exactly 30 days ahead for 21 entries at 21 in 30 days',
      `${'W'.repeat(138)}${'.'.repeat(9)}${'W'.repeat(21)}`,
      '2027-07-17',
    ],
    ['rounds up', `${'W'.repeat(178)}.W`, '2027-06-19'],
    ['is tomorrow with 179 entries', 'W'.repeat(179), '2027-06-18'],
    ['has no date without entries', '', null],
    ['has no date without recent entries', `W${'.'.repeat(31)}`, null],
  ])('%s', (_, pattern, date) => {
    expect(forecastPattern(pattern)).toMatchObject({ date, isComplete: false });
  });

  test.each([180, 181])('is complete with %i entries', (count) => {
    expect(forecastPattern('W'.repeat(count))).toMatchObject({ date: null, isComplete: true, remainingEntryCount: 0 });
  });
});
