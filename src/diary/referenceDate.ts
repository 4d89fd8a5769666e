import { findOnDate } from './datedRecords';
import { shiftDays, type LocalDate } from './dates';
import type { Diary } from './diary';

/** Returns the last day of every window over day entries: `today` once it has an entry, otherwise yesterday. */
export function getReferenceDate(diary: Diary, today: LocalDate): LocalDate {
  return findOnDate(diary.dayEntries, today) ? today : shiftDays(today, -1);
}
