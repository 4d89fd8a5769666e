import { MEASUREMENT_SITES, type Measurement, type MeasurementSite, type WeightEntry } from '../../src/diary';
import type { SampleContext, SampleDay } from './context';

const LATEST_WEIGHT_KG = 90;
const LATEST_CIRCUMFERENCES_CM: Record<MeasurementSite, number> = {
  waist: 81,
  hips: 124,
  leftThigh: 72.5,
  rightThigh: 73,
  leftCalf: 47,
  rightCalf: 47.5,
  leftUpperArm: 37,
  rightUpperArm: 37.5,
};

/** Returns a value from 0 (today) to 1 that falls over the last six months and swings slowly before them. */
const getTrend = (daysAgo: number) => (1 - Math.cos((daysAgo * Math.PI) / 210)) / 2;

/** Selects every `intervalDays`-th day, counted back from two days ago. */
const selectEvery = (days: SampleDay[], intervalDays: number) =>
  days.filter(({ daysAgo }) => daysAgo % intervalDays === 2);

export function generateWeightEntries({ days, random }: SampleContext): WeightEntry[] {
  return selectEvery(days, 7).map(({ date, daysAgo }) => {
    const noiseKg = daysAgo < 7 ? 0 : random.nextInteger(-3, 3) / 10;
    const weightKg = Math.round((LATEST_WEIGHT_KG + 2.6 * getTrend(daysAgo) + noiseKg) * 10) / 10;
    return { id: `weight-${date}`, date, weightKg };
  });
}

export function generateMeasurements({ days, random }: SampleContext): Measurement[] {
  return selectEvery(days, 42).flatMap(({ date, daysAgo }) =>
    MEASUREMENT_SITES.map((site) => {
      const offsetCm = Math.round(3 * getTrend(daysAgo) + random.nextInteger(0, 1)) / 2;
      return {
        id: `measurement-${date}-${site}`,
        date,
        site,
        circumferenceCm: LATEST_CIRCUMFERENCES_CM[site] + offsetCm,
      };
    }),
  );
}
