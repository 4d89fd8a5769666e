import fc from 'fast-check';
import { assessBmi, calculateBmi, calculateThresholdWeight, getBmiLight } from '../../src/diary';
import { createDiary, createWeightEntry } from '../support/records';

test.each([
  [165, 89.8, 35, 'green', 32.98, 2],
  [165, 90, 35, 'amber', 33.1, 1],
  [165, 95.2, 35, 'amber', 34.96, 2],
  [160, 84.47, 35, 'green', 32.99, 2],
  [160, 84.48, 35, 'amber', 33, 1],
  [160, 89.59, 35, 'amber', 34.99, 2],
  [160, 89.6, 35, 'red', 35, 1],
  [160, 89.61, 35, 'red', 35, 1],
  [200, 120.8, 32.2, 'amber', 30.2, 1],
  [200, 140.12, 35.02, 'red', 35.03, 2],
  [200, 100.2, 35, 'green', 25.1, 1],
])(
  '%p cm and %p kg with threshold %p is %s, shown as %p',
  (height, weight, threshold, status, displayValue, digits) => {
    expect(assessBmi(weight, height, threshold)).toMatchObject({ status, displayValue, fractionDigits: digits });
  },
);

test('160 cm and 89.6 kg is exactly 35', () => {
  expect(calculateBmi(89.6, 160)).toBe(35);
});

test.each([
  [165, 35, 95.3],
  [160, 35, 89.6],
  [170, 32, 92.5],
])('at %p cm, BMI %p is reached with %p kg', (height, threshold, expected) => {
  expect(calculateThresholdWeight(height, threshold)).toBe(expected);
});

test('the threshold weight is the lowest red weight', () => {
  const property = fc.property(
    fc.integer({ min: 1000, max: 2300 }),
    fc.integer({ min: 200, max: 600 }),
    (mm, tenths) => {
      const [height, threshold] = [mm / 10, tenths / 10];
      const weight = calculateThresholdWeight(height, threshold);
      expect(assessBmi(weight, height, threshold).status).toBe('red');
      expect(assessBmi(weight - 0.1, height, threshold).status).toBe('amber');
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

describe('the BMI light', () => {
  const weightEntries = [createWeightEntry('2027-01-01', 100), createWeightEntry('2027-06-01', 90)];

  test('uses the latest weight', () => {
    expect(getBmiLight(createDiary({ weightEntries }))).toMatchObject({
      status: 'amber',
      displayValue: 33.1,
      weightEntry: { date: '2027-06-01' },
      thresholdWeightKg: 95.3,
    });
  });

  test('is grey without a weight', () => {
    expect(getBmiLight(createDiary())).toEqual({ status: 'grey', missingInput: 'weight' });
  });

  test('is grey without a height', () => {
    const diary = createDiary({ weightEntries, profile: { heightCm: null } });
    expect(getBmiLight(diary)).toEqual({ status: 'grey', missingInput: 'height' });
  });
});
