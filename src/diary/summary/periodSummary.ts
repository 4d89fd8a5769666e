import { selectInRange } from '../datedRecords';
import { countDaysBetween, countDaysInRange, type DateRange } from '../dates';
import type { Diary } from '../diary';
import { findGaps, type Gap } from '../insights';
import { calculateWeightChange, countTreatmentWeeks } from '../progress';
import type { CompressionClass, DayEntry, GarmentType, TherapyKind, TherapySession, WeightEntry } from '../records';
import { getTimestampDate } from '../timestamps';

export interface SessionTotal {
  count: number;
  minutes: number;
}

export interface WeightSummary {
  first: WeightEntry;
  last: WeightEntry;
  /** Null when the period has only one weight. */
  changeKg: number | null;
}

export interface PeriodSummary {
  range: DateRange;
  dayCount: number;
  loggedDayCount: number;
  wornDayCount: number;
  /** Over the worn days that state their hours. */
  meanHours: number | null;
  /** Over the logged days. */
  meanPain: number | null;
  sessionCount: number;
  sessionTotals: Record<TherapyKind, SessionTotal>;
  /** Calendar weeks with a drainage or manual therapy session. */
  therapyWeekCount: number;
  weight: WeightSummary | null;
  lateEntryCount: number;
  /** The earliest of the longest runs of days without an entry. */
  longestGap: Gap | null;
  usualGarmentType: GarmentType | null;
  usualCompressionClass: CompressionClass | null;
}

/** An entry is late when it was created more than one calendar day after its date. */
export function isLateEntry({ date, createdAt }: Pick<DayEntry, 'date' | 'createdAt'>): boolean {
  return countDaysBetween(date, getTimestampDate(createdAt)) > 1;
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const calculateMean = (values: number[]) => (values.length === 0 ? null : sumValues(values) / values.length);

/** Returns the most frequent value other than null. Among equally frequent values, the one used last wins. */
function findMostFrequent<T>(values: (T | null)[]): T | null {
  const counts = new Map<T, number>();
  let result: T | null = null;
  let resultCount = 0;
  for (const value of values.filter((item) => item !== null)) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count >= resultCount) {
      result = value;
      resultCount = count;
    }
  }
  return result;
}

function totalSessions(sessions: TherapySession[], kind: TherapyKind): SessionTotal {
  const durations = sessions.filter((session) => session.kind === kind).map(({ durationMin }) => durationMin);
  return { count: durations.length, minutes: sumValues(durations) };
}

function summarizeWeights(weightEntries: WeightEntry[]): WeightSummary | null {
  const first = weightEntries[0];
  const last = weightEntries[weightEntries.length - 1];
  if (!first || !last) {
    return null;
  }
  return { first, last, changeKg: calculateWeightChange(weightEntries)?.differenceKg ?? null };
}

/** Every day of `range` counts, so the caller ends it no later than today. */
export function summarizePeriod(diary: Diary, range: DateRange): PeriodSummary {
  const entries = selectInRange(diary.dayEntries, range);
  const wornEntries = entries.filter(({ compressionWorn }) => compressionWorn);
  const sessions = selectInRange(diary.therapySessions, range);
  return {
    range,
    dayCount: countDaysInRange(range),
    loggedDayCount: entries.length,
    wornDayCount: wornEntries.length,
    meanHours: calculateMean(wornEntries.map((entry) => entry.compressionHours).filter((hours) => hours !== null)),
    meanPain: calculateMean(entries.map(({ pain }) => pain)),
    sessionCount: sessions.length,
    sessionTotals: {
      mld: totalSessions(sessions, 'mld'),
      manual: totalSessions(sessions, 'manual'),
      exercise: totalSessions(sessions, 'exercise'),
      nutrition: totalSessions(sessions, 'nutrition'),
    },
    therapyWeekCount: countTreatmentWeeks(sessions),
    weight: summarizeWeights(selectInRange(diary.weightEntries, range)),
    lateEntryCount: entries.filter(isLateEntry).length,
    longestGap: findGaps(entries, range).reduce<Gap | null>(
      (longest, gap) => (gap.dayCount > (longest?.dayCount ?? 0) ? gap : longest),
      null,
    ),
    usualGarmentType: findMostFrequent(wornEntries.map(({ garmentType }) => garmentType)),
    usualCompressionClass: findMostFrequent(wornEntries.map(({ compressionClass }) => compressionClass)),
  };
}
