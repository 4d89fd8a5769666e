import { getEarlyWarnings } from '../../src/diary';
import { createDiary } from '../support/records';
import { createDiaryFromPattern, createEntriesFromList, repeatValue, TODAY } from './patterns';

/** `recentDays` is padded to seven days with unlogged ones at its start. */
function comparePeriods(baselineDays, recentDays) {
  const days = [...baselineDays, ...repeatValue(7 - recentDays.length, null), ...recentDays];
  return getEarlyWarnings(createDiary({ dayEntries: createEntriesFromList(days) }), TODAY);
}

const listKinds = ({ warnings }) => warnings.map(({ kind }) => kind);
const toPainDays = (digits) => [...digits].map((digit) => ({ pain: Number(digit) }));
const toSwellingDays = (levels) => levels.map((swelling) => ({ swelling }));

test.each([
  ['1.4', '4444444433', []],
  ['exactly 1.5', '4444444333', ['pain']],
  ['1.6', '4444443333', ['pain']],
])('pain that rose by %s to a mean of 5.2', (_, baselineDigits, expected) => {
  expect(listKinds(comparePeriods(toPainDays(baselineDigits), toPainDays('55556')))).toEqual(expected);
});

test('a rise of exactly 1.5 warns although its floating-point difference is smaller', () => {
  const { warnings } = comparePeriods(toPainDays('2221111111'), toPainDays('33332'));
  expect(warnings).toMatchObject([{ kind: 'pain', recentValue: 2.8, baselineValue: 1.3, difference: 1.5 }]);
});

test('falling pain does not warn', () => {
  expect(listKinds(comparePeriods(toPainDays('9999999999'), toPainDays('1111')))).toEqual([]);
});

test.each([
  [['mild', 'mild', 'mild', 'moderate'], []],
  [['mild', 'mild', 'mild', 'severe'], ['swelling']],
  [['mild', 'mild', 'moderate', 'severe'], ['swelling']],
])('swelling of %j after none warns of %j', (levels, expected) => {
  expect(listKinds(comparePeriods(repeatValue(10, {}), toSwellingDays(levels)))).toEqual(expected);
});

test.each([
  ['20', 'WWWWWWWWWW..nWWWW', []],
  ['25', 'WWWWWWWWWW...nWWW', ['compression']],
  ['28.6', 'WWWWWWWWWWnnWWWWW', ['compression']],
])('a worn share that dropped by %s points', (_, pattern, expected) => {
  expect(listKinds(getEarlyWarnings(createDiaryFromPattern(pattern), TODAY))).toEqual(expected);
});

test('a calm result still has all three comparisons', () => {
  expect(comparePeriods(toPainDays('3333333333'), toPainDays('4444')).comparisons).toMatchObject([
    { kind: 'pain', baselineValue: 3, recentValue: 4, isWarning: false },
    { kind: 'swelling', baselineValue: 0, recentValue: 0, isWarning: false },
    { kind: 'compression', baselineValue: 100, recentValue: 100, isWarning: false },
  ]);
});

test('the series has 28 days, with null for a day without an entry', () => {
  const [{ series }] = comparePeriods(toPainDays('3333333333'), toPainDays('4445')).comparisons;
  expect(series).toHaveLength(28);
  expect([series[0], series[27]]).toEqual([
    { date: '2027-05-21', value: null },
    { date: '2027-06-17', value: 5 },
  ]);
});

test('the windows end yesterday while today is empty', () => {
  const { warnings } = getEarlyWarnings(createDiaryFromPattern('WWWWWWWnnWWWWW.'), TODAY);
  expect(warnings).toMatchObject([{ kind: 'compression', baselineValue: 100, recentValue: 500 / 7 }]);
});

test.each([
  ['no entries', '', 14],
  ['13 entries', 'W'.repeat(13), 1],
  ['14 entries', 'W'.repeat(14), 0],
  ['15 entries', 'W'.repeat(15), 0],
  ['3 entries in the last 7 days', `${'W'.repeat(14)}....WWW`, 1],
  ['4 entries in the last 7 days', `${'W'.repeat(14)}...WWWW`, 0],
  ['recent entries that are about to leave the 7 days', `${'W'.repeat(14)}WW....W`, 3],
  ['old entries that are about to leave the 28 days', `WWWWW${'.'.repeat(15)}WWWWWWWW`, 6],
])('with %s, the missing days are counted exactly', (_, pattern, missingDayCount) => {
  const result = getEarlyWarnings(createDiaryFromPattern(pattern), TODAY);
  expect(result).toMatchObject({ missingDayCount, hasEnoughData: missingDayCount === 0 });
});

test('nothing warns without enough data', () => {
  expect(comparePeriods(toPainDays('000000000'), toPainDays('9999')).warnings).toEqual([]);
});
