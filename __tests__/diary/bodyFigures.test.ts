import { calculateWeightChange, getClinicCriteria, listMeasurementReadings, listWeightReadings } from '../../src/diary';
import { createDayEntry, createDiary, createMeasurement, createWeightEntry } from '../support/records';
import { TODAY } from './patterns';

describe('weights and measurements', () => {
  const weightEntries = [
    createWeightEntry('2027-02-01', 92.4),
    createWeightEntry('2027-05-28', 90.2),
    createWeightEntry('2027-06-14', 90),
  ];

  test('the change runs from the first weight to the latest', () => {
    expect(calculateWeightChange(weightEntries).differenceKg).toBe(-2.4);
  });

  test('one weight has no change', () => {
    expect(calculateWeightChange(weightEntries.slice(0, 1))).toBeNull();
  });

  test('each weight has its BMI and the difference from the previous one', () => {
    expect(listWeightReadings(createDiary({ weightEntries }))).toMatchObject([
      { bmi: { displayValue: 33.9 }, differenceKg: null },
      { bmi: { displayValue: 33.1 }, differenceKg: -2.2 },
      { bmi: { displayValue: 33.1 }, differenceKg: -0.2 },
    ]);
  });

  test('a weight has no BMI without a height', () => {
    expect(listWeightReadings(createDiary({ weightEntries, profile: { heightCm: null } }))[0].bmi).toBeNull();
  });

  test('a measurement is compared with the previous one of its site', () => {
    const measurements = [
      createMeasurement('2027-02-01', 'waist', 84.3),
      createMeasurement('2027-03-01', 'hips', 120),
      createMeasurement('2027-04-01', 'waist', 84.1),
    ];
    const readings = listMeasurementReadings(createDiary({ measurements }), 'waist');
    expect(readings.map(({ differenceCm }) => differenceCm)).toEqual([null, -0.2]);
  });
});

describe('what clinics ask', () => {
  const getCriteria = (tables) => getClinicCriteria(createDiary(tables), TODAY);

  function getWaistCriterion({ weightKg = 86, birthDate = '1990-01-01', measurements = [] }) {
    const weightEntries = [createWeightEntry(TODAY, weightKg)];
    return getCriteria({ profile: { heightCm: 160, birthDate }, weightEntries, measurements }).waistToHeight;
  }

  test('an empty diary has no figures', () => {
    expect(getCriteria({})).toEqual({ diarySpan: null, weightChange: null, waistToHeight: null });
  });

  test.each([
    ['2026-01-01', '2026-06-29', '2026-06-30', false],
    ['2026-01-01', '2026-06-30', '2026-06-30', true],
    ['2026-01-01', '2026-07-01', '2026-06-30', true],
    ['2026-08-31', '2027-02-27', '2027-02-28', false],
    ['2026-08-31', '2027-02-28', '2027-02-28', true],
  ])('entries from %s to %s against six months that end on %s: %p', (start, end, requiredEnd, coversPeriod) => {
    const { diarySpan } = getCriteria({ dayEntries: [createDayEntry(start), createDayEntry(end)] });
    expect(diarySpan).toEqual({ start, end, requiredEnd, coversPeriod });
  });

  test('the weight change ignores weights older than six months', () => {
    const weightEntries = [
      createWeightEntry('2026-12-16', 99),
      createWeightEntry('2026-12-17', 91.3),
      createWeightEntry(TODAY, 90),
    ];
    expect(getCriteria({ weightEntries }).weightChange.differenceKg).toBe(-1.3);
  });

  test.each([
    [81.91, false],
    [81.92, true],
    [89.6, true],
    [89.61, false],
  ])('at 160 cm and %p kg, waist ÷ height applies: %p', (weightKg, expected) => {
    expect(getWaistCriterion({ weightKg }) !== null).toBe(expected);
  });

  test('waist ÷ height uses the latest waist measurement', () => {
    const measurements = [
      createMeasurement('2027-02-01', 'waist', 90),
      createMeasurement('2027-03-01', 'waist', 84.8),
      createMeasurement('2027-04-01', 'hips', 120),
    ];
    expect(getWaistCriterion({ measurements }).ratio).toBe(0.53);
  });

  test.each([
    ['2000-01-01', 0.5],
    ['1986-06-18', 0.5],
    ['1986-06-17', 0.51],
    ['1980-01-01', 0.57],
    ['1977-06-18', 0.59],
    ['1977-06-17', 0.6],
    ['1950-01-01', 0.6],
    [null, null],
  ])('the limit for birth date %p is %p', (birthDate, expected) => {
    expect(getWaistCriterion({ birthDate }).limit).toBe(expected);
  });
});
