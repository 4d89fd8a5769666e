import { getRecommendations } from '../../src/diary';
import { createDayEntries, createDiary, createPrescription, createWeightEntry } from '../support/records';
import { createDiaryFromPattern, createSessions, createWeeklySessions, getDateDaysAgo, TODAY } from './patterns';

const createTimestamp = (daysAgo) => `${getDateDaysAgo(daysAgo)}T12:00:00+02:00`;
const drainageSessions = createSessions(4, TODAY);
const exerciseSessions = createSessions(8, TODAY, { kind: 'exercise' });

/** Without overrides, the diary is incomplete but on track in every respect. */
function computeRecommendations(tables = {}, context = {}) {
  const diary = createDiary({
    dayEntries: createDayEntries(TODAY, 40),
    therapySessions: [...drainageSessions, ...exerciseSessions],
    weightEntries: [createWeightEntry(getDateDaysAgo(10), 90)],
    ...tables,
  });
  return getRecommendations(diary, TODAY, { isPremium: true, lastBackupAt: createTimestamp(0), ...context });
}

const listKinds = (tables, context = {}) => computeRecommendations(tables, context).map(({ kind }) => kind);
const getEntries = (pattern) => ({ dayEntries: createDiaryFromPattern(pattern).dayEntries });
const risingPain = [...createDayEntries(getDateDaysAgo(7), 21), ...createDayEntries(TODAY, 7, { pain: 6 })];

test('a diary that is on track needs none', () => {
  expect(computeRecommendations()).toEqual([]);
});

test('a new diary asks only for the first weight and the missing profile fields', () => {
  const diary = createDiary({ profile: { heightCm: null } });
  expect(getRecommendations(diary, TODAY, { isPremium: false, lastBackupAt: null })).toEqual([
    { kind: 'firstWeight' },
    { kind: 'completeProfile', missingFields: ['heightCm'] },
  ]);
});

test.each([
  ['an empty today', getEntries('WWWWW.'), []],
  ['a first entry today', getEntries('W'), []],
  ['a red BMI', { weightEntries: [createWeightEntry(TODAY, 130)] }, []],
  ['an amber compression light', getEntries('nWW'), ['compression']],
  ['no drainage', { therapySessions: exerciseSessions }, ['therapy']],
  ['no exercise', { therapySessions: drainageSessions }, ['exercise']],
  ['one weight 89 days ago', { weightEntries: [createWeightEntry(getDateDaysAgo(89), 90)] }, []],
  ['one weight 90 days ago', { weightEntries: [createWeightEntry(getDateDaysAgo(90), 90)] }, ['nextWeight']],
])('%s leads to the expected recommendations', (_, tables, expected) => {
  expect(listKinds(tables)).toEqual(expected);
});

test('a missing yesterday is named', () => {
  expect(computeRecommendations(getEntries('WWWWW.W'))).toEqual([{ kind: 'logYesterday', date: '2027-06-16' }]);
});

test.each([
  [29, []],
  [30, [{ kind: 'backup', daysSinceBackup: 30 }]],
  [31, [{ kind: 'backup', daysSinceBackup: 31 }]],
])('a backup made %i days ago leads to %j', (daysAgo, expected) => {
  expect(computeRecommendations({}, { lastBackupAt: createTimestamp(daysAgo) })).toEqual(expected);
});

test.each([
  [30, []],
  [31, [{ kind: 'backup', daysSinceBackup: null }]],
])('day %i of a diary without a backup leads to %j', (dayCount, expected) => {
  expect(computeRecommendations({ dayEntries: createDayEntries(TODAY, dayCount) }, { lastBackupAt: null })).toEqual(
    expected,
  );
});

test('a complete record leads to the report', () => {
  const tables = {
    dayEntries: createDayEntries(TODAY, 180),
    therapySessions: [...createWeeklySessions(26), ...exerciseSessions],
    weightEntries: [createWeightEntry(getDateDaysAgo(90), 92), createWeightEntry(TODAY, 90)],
  };
  expect(listKinds(tables)).toEqual(['createReport']);
});

test('only the three most urgent are returned', () => {
  const tables = { ...getEntries('nnnnnnnn..'), therapySessions: [], weightEntries: [] };
  expect(listKinds(tables, { lastBackupAt: createTimestamp(40) })).toEqual(['logYesterday', 'backup', 'compression']);
});

describe('prescriptions and early warnings', () => {
  const prescriptions = [createPrescription('2027-05-01', '2027-06-20', { unitsPrescribed: 2 })];

  test('come first for a premium user', () => {
    const kinds = listKinds({ prescriptions, dayEntries: risingPain }, { lastBackupAt: createTimestamp(40) });
    expect(kinds).toEqual(['followUpPrescription', 'prescriptionExpiring', 'earlyWarning']);
  });

  test('are hidden from a free user', () => {
    expect(listKinds({ prescriptions, dayEntries: risingPain }, { isPremium: false })).toEqual([]);
  });

  test('name the prescription that expires first', () => {
    const overlapping = [
      createPrescription('2027-05-01', '2027-06-22'),
      createPrescription('2027-05-02', '2027-06-19'),
    ];
    expect(computeRecommendations({ prescriptions: overlapping })).toMatchObject([{ status: { daysUntilExpiry: 2 } }]);
  });

  test('omit a prescription that expired long ago', () => {
    expect(computeRecommendations({ prescriptions: [createPrescription('2027-01-01', '2027-03-01')] })).toEqual([]);
  });
});
