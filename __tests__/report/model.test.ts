import { createDayEntries, createDiary, createPrescription, createWeightEntry } from '../support/records';
import { createModel, TODAY } from '../support/reports';

const dayEntries = createDayEntries(TODAY, 60);
const february = { period: 'custom', customRange: { start: '2027-02-01', end: '2027-02-28' } };

test('a custom period ending today includes today', () => {
  const options = { period: 'custom', customRange: { start: '2027-03-10', end: TODAY } };
  expect(createModel(createDiary({ dayEntries }), options).dayEntries.at(-1).date).toBe('2027-03-17');
});

test('a period without records is empty', () => {
  expect(createModel(createDiary({ dayEntries: createDayEntries(TODAY, 3) }), february).isEmpty).toBe(true);
});

test('a period with only a weight is not empty', () => {
  expect(createModel(createDiary({ weightEntries: [createWeightEntry('2027-02-03', 90)] }), february).isEmpty).toBe(
    false,
  );
});

test('the whole diary lists a weight from before its first entry', () => {
  const diary = createDiary({ dayEntries, weightEntries: [createWeightEntry('2025-05-01', 95)] });
  expect(createModel(diary).weightEntries).toHaveLength(1);
});

test('a period has the prescriptions that were valid on one of its days', () => {
  const prescriptions = [
    createPrescription('2026-12-01', '2027-01-31'),
    createPrescription('2027-01-01', '2027-02-01'),
    createPrescription('2027-03-01', '2027-05-01'),
  ];
  const model = createModel(createDiary({ dayEntries, prescriptions }), february);
  expect(model.prescriptions.map(({ prescription }) => prescription.issuedDate)).toEqual(['2027-01-01']);
});

describe('the six-month weight change', () => {
  const weightEntries = [
    createWeightEntry('2026-06-01', 96),
    createWeightEntry('2026-11-01', 93),
    createWeightEntry('2027-02-20', 90),
  ];
  const diary = createDiary({ dayEntries: createDayEntries(TODAY, 300), weightEntries });

  test('accompanies a longer period', () => {
    expect(createModel(diary).sixMonthWeightChange.differenceKg).toBe(-3);
  });

  test('reveals no weight from before a custom period', () => {
    expect(createModel(diary, february).sixMonthWeightChange).toBeNull();
  });
});
