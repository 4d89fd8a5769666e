import { selectInRange } from '../datedRecords';
import { getWindowEndingAt, listDates, shiftDays, type DateRange, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import { SWELLING_LEVELS, type DayEntry } from '../records';
import { getReferenceDate } from '../referenceDate';
import { calculateMean, subtractMeans, sumEntries } from './means';

const WARNING_RECENT_DAYS = 7;
export const WARNING_BASELINE_DAYS = 21;
const WARNING_MIN_ENTRIES = 14;
const WARNING_MIN_RECENT_ENTRIES = 4;
export const WARNING_SCORE_RISE = 1.5;
export const WARNING_WORN_PERCENT_DROP = 25;

const WINDOW_DAYS = WARNING_RECENT_DAYS + WARNING_BASELINE_DAYS;

export type WarningKind = 'pain' | 'swelling' | 'compression';

/** Pain is on its 0–10 scale, swelling scores 0–3, and compression is the percentage of logged days that were worn. */
export interface SymptomComparison {
  kind: WarningKind;
  recentValue: number;
  baselineValue: number;
  /** `recentValue` minus `baselineValue`. */
  difference: number;
  isWarning: boolean;
  /** The 28 days, oldest first. The value of a day without an entry is null. */
  series: { date: LocalDate; value: number | null }[];
}

export interface EarlyWarnings {
  hasEnoughData: boolean;
  /** How many of the coming days need an entry, without a break, until there is enough data. */
  missingDayCount: number;
  /** Pain, swelling and compression. Empty without enough data. */
  comparisons: SymptomComparison[];
  /** The comparisons that warn. */
  warnings: SymptomComparison[];
}

interface Metric {
  kind: WarningKind;
  getValue(entry: DayEntry): number;
  isWarning(difference: number): boolean;
}

const isScoreRise = (difference: number) => difference >= WARNING_SCORE_RISE;

const METRICS: readonly Metric[] = [
  { kind: 'pain', getValue: (entry) => entry.pain, isWarning: isScoreRise },
  { kind: 'swelling', getValue: (entry) => SWELLING_LEVELS.indexOf(entry.swelling), isWarning: isScoreRise },
  {
    kind: 'compression',
    getValue: (entry) => (entry.compressionWorn ? 100 : 0),
    isWarning: (difference) => difference <= -WARNING_WORN_PERCENT_DROP,
  },
];

/** Each added day also moves the windows, so old entries can leave them. That makes this more than a subtraction. */
function countMissingDays(dayEntries: readonly DayEntry[], referenceDate: LocalDate): number {
  function countEntries(windowDays: number, addedDayCount: number) {
    return (
      addedDayCount + selectInRange(dayEntries, getWindowEndingAt(referenceDate, windowDays - addedDayCount)).length
    );
  }
  let addedDayCount = 0;
  while (
    countEntries(WINDOW_DAYS, addedDayCount) < WARNING_MIN_ENTRIES ||
    countEntries(WARNING_RECENT_DAYS, addedDayCount) < WARNING_MIN_RECENT_ENTRIES
  ) {
    addedDayCount++;
  }
  return addedDayCount;
}

function compareMetrics(dayEntries: readonly DayEntry[], range: DateRange): SymptomComparison[] {
  const baselineEnd = shiftDays(range.end, -WARNING_RECENT_DAYS);
  const entries = selectInRange(dayEntries, range);
  const baselineEntries = entries.filter(({ date }) => date <= baselineEnd);
  const recentEntries = entries.slice(baselineEntries.length);
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const dates = listDates(range);
  return METRICS.map(({ kind, getValue, isWarning }) => {
    const recent = sumEntries(recentEntries, getValue);
    const baseline = sumEntries(baselineEntries, getValue);
    const difference = subtractMeans(recent, baseline);
    return {
      kind,
      recentValue: calculateMean(recent),
      baselineValue: calculateMean(baseline),
      difference,
      isWarning: isWarning(difference),
      series: dates.map((date) => {
        const entry = entriesByDate.get(date);
        return { date, value: entry ? getValue(entry) : null };
      }),
    };
  });
}

export function getEarlyWarnings(diary: Diary, today: LocalDate): EarlyWarnings {
  const referenceDate = getReferenceDate(diary, today);
  const missingDayCount = countMissingDays(diary.dayEntries, referenceDate);
  const hasEnoughData = missingDayCount === 0;
  const range = getWindowEndingAt(referenceDate, WINDOW_DAYS);
  const comparisons = hasEnoughData ? compareMetrics(diary.dayEntries, range) : [];
  return { hasEnoughData, missingDayCount, comparisons, warnings: comparisons.filter(({ isWarning }) => isWarning) };
}
