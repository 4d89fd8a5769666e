import { shiftDays, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import { countCompressionWindow } from '../progress/compression';
import { REQUIRED_DOCUMENTED_DAYS } from '../progress/readiness';

export interface Forecast {
  /** The expected date of the 180th entry. Null when `isComplete`, or when `recentEntryCount` is 0. */
  date: LocalDate | null;
  isComplete: boolean;
  remainingEntryCount: number;
  /** The logging rate is `recentEntryCount` in `windowDayCount` days. */
  recentEntryCount: number;
  windowDayCount: number;
}

export function forecastCompletion(diary: Diary, today: LocalDate): Forecast {
  const { loggedDayCount: recentEntryCount, dayCount: windowDayCount } = countCompressionWindow(diary, today);
  const remainingEntryCount = Math.max(0, REQUIRED_DOCUMENTED_DAYS - diary.dayEntries.length);
  const isComplete = remainingEntryCount === 0;
  const date =
    isComplete || recentEntryCount === 0
      ? null
      : shiftDays(today, Math.ceil((remainingEntryCount * windowDayCount) / recentEntryCount));
  return { date, isComplete, remainingEntryCount, recentEntryCount, windowDayCount };
}
