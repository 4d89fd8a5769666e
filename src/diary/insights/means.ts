import type { DayEntry } from '../records';

/** Integer totals of a group of days. Means are derived last, so that no rounding error accumulates. */
export interface Sample {
  sum: number;
  dayCount: number;
}

export function sumEntries(entries: readonly DayEntry[], getValue: (entry: DayEntry) => number): Sample {
  return { sum: entries.reduce((sum, entry) => sum + getValue(entry), 0), dayCount: entries.length };
}

/** Returns 0 for an empty sample. */
export function calculateMean({ sum, dayCount }: Sample): number {
  return dayCount === 0 ? 0 : sum / dayCount;
}

/** Subtracts the means of two non-empty samples in one division: means of 5.1 and 3.6 differ by exactly 1.5. */
export function subtractMeans(minuend: Sample, subtrahend: Sample): number {
  const numerator = minuend.sum * subtrahend.dayCount - subtrahend.sum * minuend.dayCount;
  return numerator / (minuend.dayCount * subtrahend.dayCount);
}
