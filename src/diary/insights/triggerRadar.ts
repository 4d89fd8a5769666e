import type { Diary } from '../diary';
import type { DayEntry } from '../records';
import type { Preferences } from '../settings';
import { calculateMean, subtractMeans, type Sample } from './means';

export const TRIGGER_MIN_GROUP_DAYS = 5;
const SHORT_WEAR_HOURS = 8;

/** Pain is shown with one decimal, so a smaller difference is no finding. */
const MIN_LINK_DIFFERENCE = 0.1;

const TRIGGER_FACTORS = ['period', 'hotDay', 'shortWear'] as const;

export type TriggerFactor = (typeof TRIGGER_FACTORS)[number];

export interface TriggerGroup {
  dayCount: number;
  meanPain: number;
}

export interface TriggerComparison {
  factor: TriggerFactor;
  hasEnoughData: true;
  withFactor: TriggerGroup;
  withoutFactor: TriggerGroup;
  /** Positive when pain is higher on the days with the factor. */
  difference: number;
}

export interface IncompleteTrigger {
  factor: TriggerFactor;
  hasEnoughData: false;
  missingDaysWithFactor: number;
  missingDaysWithoutFactor: number;
}

export interface TriggerRadar {
  /** Period, unless cycle tracking is off; hot days; short wear. */
  factors: (TriggerComparison | IncompleteTrigger)[];
  /** The factor with the largest rise in pain. Null when pain is higher with none. */
  strongestLink: TriggerComparison | null;
}

function isShortWear({ compressionWorn, compressionHours }: DayEntry): boolean | null {
  if (!compressionWorn) {
    return true;
  }
  return compressionHours === null ? null : compressionHours < SHORT_WEAR_HOURS;
}

/** A day that reads as null belongs to neither group. */
const FACTOR_READERS: Record<TriggerFactor, (entry: DayEntry) => boolean | null> = {
  period: (entry) => entry.menstruating,
  hotDay: (entry) => entry.hotDay,
  shortWear: isShortWear,
};

function compareFactor(dayEntries: readonly DayEntry[], factor: TriggerFactor): TriggerComparison | IncompleteTrigger {
  const readFactor = FACTOR_READERS[factor];
  const withFactor: Sample = { sum: 0, dayCount: 0 };
  const withoutFactor: Sample = { sum: 0, dayCount: 0 };
  for (const entry of dayEntries) {
    const hasFactor = readFactor(entry);
    if (hasFactor !== null) {
      const sample = hasFactor ? withFactor : withoutFactor;
      sample.sum += entry.pain;
      sample.dayCount++;
    }
  }
  const missingDaysWithFactor = Math.max(0, TRIGGER_MIN_GROUP_DAYS - withFactor.dayCount);
  const missingDaysWithoutFactor = Math.max(0, TRIGGER_MIN_GROUP_DAYS - withoutFactor.dayCount);
  if (missingDaysWithFactor > 0 || missingDaysWithoutFactor > 0) {
    return { factor, hasEnoughData: false, missingDaysWithFactor, missingDaysWithoutFactor };
  }
  return {
    factor,
    hasEnoughData: true,
    withFactor: { dayCount: withFactor.dayCount, meanPain: calculateMean(withFactor) },
    withoutFactor: { dayCount: withoutFactor.dayCount, meanPain: calculateMean(withoutFactor) },
    difference: subtractMeans(withFactor, withoutFactor),
  };
}

export function getTriggerRadar(diary: Diary, { cycleTracking }: Pick<Preferences, 'cycleTracking'>): TriggerRadar {
  const trackedFactors = TRIGGER_FACTORS.filter((factor) => cycleTracking || factor !== 'period');
  const factors = trackedFactors.map((factor) => compareFactor(diary.dayEntries, factor));
  const [strongestLink = null] = factors
    .filter((result) => result.hasEnoughData)
    .filter(({ difference }) => difference >= MIN_LINK_DIFFERENCE)
    .sort((first, second) => second.difference - first.difference);
  return { factors, strongestLink };
}
