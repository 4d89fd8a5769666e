import { subtractDecimals, toThousandths } from '../decimals';

/** The BMI light is amber from this far below the threshold. */
export const BMI_AMBER_MARGIN = 2;

export type BmiStatus = 'green' | 'amber' | 'red';

export interface BmiAssessment {
  /** Unrounded. */
  value: number;
  status: BmiStatus;
  /** Rounded to one decimal, or truncated to two where the rounded value would have another status. */
  displayValue: number;
  fractionDigits: 1 | 2;
}

/** Returns the BMI times `scale`. It is one division of integers, so a result that is a short decimal is exact. */
function calculateScaledBmi(weightKg: number, heightCm: number, scale: number): number {
  const height = toThousandths(heightCm);
  return (toThousandths(weightKg) * 1e7 * scale) / (height * height);
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return calculateScaledBmi(weightKg, heightCm, 1);
}

function getBmiStatus(bmi: number, threshold: number): BmiStatus {
  if (bmi >= threshold) {
    return 'red';
  }
  return bmi >= subtractDecimals(threshold, BMI_AMBER_MARGIN) ? 'amber' : 'green';
}

export function assessBmi(weightKg: number, heightCm: number, threshold: number): BmiAssessment {
  const value = calculateBmi(weightKg, heightCm);
  const status = getBmiStatus(value, threshold);
  const roundedValue = Math.round(calculateScaledBmi(weightKg, heightCm, 10)) / 10;
  if (getBmiStatus(roundedValue, threshold) === status) {
    return { value, status, displayValue: roundedValue, fractionDigits: 1 };
  }
  const truncatedValue = Math.floor(calculateScaledBmi(weightKg, heightCm, 100)) / 100;
  return { value, status, displayValue: truncatedValue, fractionDigits: 2 };
}

/** Returns the lowest weight with one decimal, in kg, whose BMI reaches `threshold`. */
export function calculateThresholdWeight(heightCm: number, threshold: number): number {
  const height = toThousandths(heightCm);
  return Math.ceil((toThousandths(threshold) * height * height) / 1e12) / 10;
}
