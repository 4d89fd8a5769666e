import { countMatches, selectInRange } from '../datedRecords';
import { countDaysInRange, getWindowEndingAt, type LocalDate } from '../dates';
import { clamp } from '../decimals';
import type { Diary } from '../diary';
import { getReferenceDate } from '../referenceDate';

export const COMPRESSION_WINDOW_DAYS = 30;

export interface CompressionWindow {
  /** The window starts no earlier than the first entry, so this is 0 without entries. */
  dayCount: number;
  loggedDayCount: number;
  wornDayCount: number;
}

/** Counts the last `COMPRESSION_WINDOW_DAYS` through the reference date. */
export function countCompressionWindow(diary: Diary, today: LocalDate): CompressionWindow {
  const range = getWindowEndingAt(getReferenceDate(diary, today), COMPRESSION_WINDOW_DAYS);
  const [firstEntry] = diary.dayEntries;
  const daysSinceFirstEntry = firstEntry ? countDaysInRange({ start: firstEntry.date, end: range.end }) : 0;
  const entries = selectInRange(diary.dayEntries, range);
  return {
    dayCount: clamp(daysSinceFirstEntry, 0, COMPRESSION_WINDOW_DAYS),
    loggedDayCount: entries.length,
    wornDayCount: countMatches(entries, (entry) => entry.compressionWorn),
  };
}
