import { selectInRange } from '../datedRecords';
import { countDaysInRange, fromDayIndex, shiftDays, toDayIndex, type DateRange, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import type { DayEntry } from '../records';

export interface Gap extends DateRange {
  dayCount: number;
}

export interface GapAnalysis {
  /** Days from therapy start through yesterday. */
  dayCount: number;
  documentedDayCount: number;
  /** Includes the days of `beforeDiary`. */
  missingDayCount: number;
  /** Rounded down, so 100 means no missing day. Null while `dayCount` is 0. */
  completenessPercent: number | null;
  /** The missing days before the first entry. */
  beforeDiary: Gap | null;
  /** The other missing days, oldest first. */
  gaps: Gap[];
}

/** Returns the runs of days in `range` that have no entry, oldest first. */
export function findGaps(dayEntries: readonly DayEntry[], range: DateRange): Gap[] {
  const gaps: Gap[] = [];
  const entryIndexes = selectInRange(dayEntries, range).map(({ date }) => toDayIndex(date));
  let expectedIndex = toDayIndex(range.start);
  for (const dayIndex of [...entryIndexes, toDayIndex(range.end) + 1]) {
    if (dayIndex > expectedIndex) {
      const dayCount = dayIndex - expectedIndex;
      gaps.push({ start: fromDayIndex(expectedIndex), end: fromDayIndex(dayIndex - 1), dayCount });
    }
    expectedIndex = dayIndex + 1;
  }
  return gaps;
}

export function analyzeGaps({ dayEntries, profile }: Diary, today: LocalDate): GapAnalysis {
  const range = { start: profile.therapyStartDate, end: shiftDays(today, -1) };
  const dayCount = Math.max(0, countDaysInRange(range));
  const documentedDayCount = selectInRange(dayEntries, range).length;
  const allGaps = findGaps(dayEntries, range);
  const [firstGap] = allGaps;
  const beforeDiary = firstGap && firstGap.end < (dayEntries[0]?.date ?? today) ? firstGap : null;
  return {
    dayCount,
    documentedDayCount,
    missingDayCount: dayCount - documentedDayCount,
    completenessPercent: dayCount === 0 ? null : Math.floor((documentedDayCount * 100) / dayCount),
    beforeDiary,
    gaps: beforeDiary ? allGaps.slice(1) : allGaps,
  };
}
