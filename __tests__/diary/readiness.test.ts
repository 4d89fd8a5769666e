import { calculateReadiness } from '../../src/diary';
import { createDayEntries, createDiary, createSession, createWeightEntry } from '../support/records';
import { createDiaryFromPattern, createWeeklySessions, getDateDaysAgo, TODAY } from './patterns';

const getReadiness = (tables) => calculateReadiness(createDiary(tables), TODAY);
const createWeights = (spanDays) => [createWeightEntry(getDateDaysAgo(spanDays), 92), createWeightEntry(TODAY, 90)];

test.each([
  [0, 'empty', 180],
  [179, 'partial', 1],
  [180, 'complete', 0],
  [181, 'complete', 0],
])('%i documented days are %s', (count, state, remainingCount) => {
  const { documentedDays } = getReadiness({ dayEntries: createDayEntries(TODAY, count) });
  expect(documentedDays).toMatchObject({ count, state, remainingCount });
});

test('an entry dated after today counts as documented', () => {
  expect(getReadiness({ dayEntries: createDayEntries('2027-06-18', 3) }).documentedDays.count).toBe(3);
});

test.each([
  [6, 'partial', 0.25],
  [23, 'partial', 23 / 24],
  [24, 'complete', 1],
  [25, 'complete', 1],
])('compression worn on all %i days of a new diary is %s', (count, state, score) => {
  const { compression } = calculateReadiness(createDiaryFromPattern('W'.repeat(count)), TODAY);
  expect(compression).toMatchObject({ count, state, score });
});

test.each([
  [25, 'partial'],
  [26, 'complete'],
  [27, 'complete'],
])('%i weeks with therapy are %s', (count, state) => {
  expect(getReadiness({ therapySessions: createWeeklySessions(count) }).therapy).toMatchObject({ count, state });
});

test.each([
  ['Monday and the next Sunday', '2027-06-07', '2027-06-13', 1],
  ['Sunday and the next Monday', '2027-06-13', '2027-06-14', 2],
  ['both sides of New Year', '2026-12-31', '2027-01-01', 1],
])('therapy weeks of sessions on %s', (_, firstDate, secondDate, expected) => {
  const therapySessions = [createSession(firstDate), createSession(secondDate, { kind: 'manual' })];
  expect(getReadiness({ therapySessions }).therapy.count).toBe(expected);
});

test('exercise makes no therapy week', () => {
  expect(getReadiness({ therapySessions: createWeeklySessions(3, { kind: 'exercise' }) }).therapy.count).toBe(0);
});

test.each([
  [{}, 1, []],
  [{ heightCm: null }, 0.75, ['heightCm']],
  [{ heightCm: null, birthDate: null }, 0.5, ['heightCm', 'birthDate']],
])('a profile with %j scores %p', (profile, score, missingFields) => {
  expect(getReadiness({ profile }).profile).toMatchObject({ score, missingFields });
});

test.each([
  [89, 'partial', 0, '2027-06-18'],
  [90, 'complete', 1, null],
  [91, 'complete', 1, null],
])('weights %i days apart are %s', (spanDays, state, score, nextWeightDate) => {
  const { weight } = getReadiness({ weightEntries: createWeights(spanDays) });
  expect(weight).toMatchObject({ spanDays, state, score, nextWeightDate });
});

test('one weight names the date from which the next one counts', () => {
  const { weight } = getReadiness({ weightEntries: [createWeightEntry(TODAY, 90)] });
  expect(weight).toMatchObject({ state: 'partial', score: 0, nextWeightDate: '2027-09-15' });
});

describe('the ring', () => {
  test.each([
    [124, 17, 86, 3],
    [179, 26, 99, 4],
    [180, 26, 100, 5],
    [400, 60, 100, 5],
  ])('with %i days and %i therapy weeks shows %i percent', (dayCount, weekCount, percent, completeItemCount) => {
    const readiness = getReadiness({
      dayEntries: createDayEntries(TODAY, dayCount),
      therapySessions: createWeeklySessions(weekCount),
      weightEntries: createWeights(90),
    });
    expect(readiness).toMatchObject({ percent, completeItemCount });
  });

  test('rises by exactly one percent for every nine days', () => {
    const percents = Array.from({ length: 21 }, (_, step) => {
      return getReadiness({ dayEntries: createDayEntries(TODAY, step * 9, { compressionWorn: false }) }).percent;
    });
    expect(percents).toEqual([20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40]);
  });
});
