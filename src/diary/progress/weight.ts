import { subtractDecimals } from '../decimals';
import type { Diary } from '../diary';
import type { Measurement, MeasurementSite, WeightEntry } from '../records';
import { assessBmi, type BmiAssessment } from './bmi';

export interface WeightChange {
  first: WeightEntry;
  latest: WeightEntry;
  /** Negative when `latest` is lower. */
  differenceKg: number;
}

export interface WeightReading {
  entry: WeightEntry;
  /** Null without a height. */
  bmi: BmiAssessment | null;
  /** From the previous weight. Null for the first. */
  differenceKg: number | null;
}

export interface MeasurementReading {
  measurement: Measurement;
  /** From the previous measurement of the site. Null for the first. */
  differenceCm: number | null;
}

/** Compares the first and the last of `weightEntries`. Returns null for fewer than two. */
export function calculateWeightChange(weightEntries: readonly WeightEntry[]): WeightChange | null {
  const first = weightEntries[0];
  const latest = weightEntries[weightEntries.length - 1];
  if (!first || !latest || first === latest) {
    return null;
  }
  return { first, latest, differenceKg: subtractDecimals(latest.weightKg, first.weightKg) };
}

/** Oldest first. */
export function listWeightReadings({ profile, weightEntries }: Diary): WeightReading[] {
  return weightEntries.map((entry, index) => {
    const previous = weightEntries[index - 1];
    return {
      entry,
      bmi: profile.heightCm === null ? null : assessBmi(entry.weightKg, profile.heightCm, profile.bmiThreshold),
      differenceKg: previous ? subtractDecimals(entry.weightKg, previous.weightKg) : null,
    };
  });
}

/** Oldest first. */
export function listMeasurementReadings(diary: Diary, site: MeasurementSite): MeasurementReading[] {
  const measurements = diary.measurements.filter((measurement) => measurement.site === site);
  return measurements.map((measurement, index) => {
    const previous = measurements[index - 1];
    const differenceCm = previous ? subtractDecimals(measurement.circumferenceCm, previous.circumferenceCm) : null;
    return { measurement, differenceCm };
  });
}
