import { countThrough } from '../datedRecords';
import { toDayIndex, type DateRange, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import type { DayEntry } from '../records';
import { getReferenceDate } from '../referenceDate';

const LONGEST_STREAK_COUNT = 3;

export interface Streak extends DateRange {
  dayCount: number;
  /** True when the streak ends at the reference date. */
  isCurrent: boolean;
}

/** Counts the consecutive worn days that end on `endDate`, reading backwards from `dayEntries[endIndex]`. */
function countConsecutiveWornDays(dayEntries: readonly DayEntry[], endIndex: number, endDate: LocalDate): number {
  const endDayIndex = toDayIndex(endDate);
  let dayCount = 0;
  let entry = dayEntries[endIndex];
  while (entry?.compressionWorn && toDayIndex(entry.date) === endDayIndex - dayCount) {
    dayCount++;
    entry = dayEntries[endIndex - dayCount];
  }
  return dayCount;
}

export function calculateStreak(diary: Diary, today: LocalDate): number {
  const referenceDate = getReferenceDate(diary, today);
  return countConsecutiveWornDays(diary.dayEntries, countThrough(diary.dayEntries, referenceDate) - 1, referenceDate);
}

/** Returns at most three streaks, longest first. Of two with equal length, the later one comes first. */
export function findLongestStreaks(diary: Diary, today: LocalDate): Streak[] {
  const { dayEntries } = diary;
  const referenceDate = getReferenceDate(diary, today);
  const streaks: Streak[] = [];
  let endIndex = countThrough(dayEntries, referenceDate) - 1;
  while (endIndex >= 0) {
    const end = (dayEntries[endIndex] as DayEntry).date;
    const dayCount = countConsecutiveWornDays(dayEntries, endIndex, end);
    if (dayCount > 0) {
      const start = (dayEntries[endIndex - dayCount + 1] as DayEntry).date;
      streaks.push({ start, end, dayCount, isCurrent: end === referenceDate });
    }
    endIndex -= Math.max(1, dayCount);
  }
  return streaks
    .sort((first, second) => second.dayCount - first.dayCount || (first.end < second.end ? 1 : -1))
    .slice(0, LONGEST_STREAK_COUNT);
}
