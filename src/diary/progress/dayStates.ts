import { findOnDate } from '../datedRecords';
import { listDates, type DateRange, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import type { DayEntry } from '../records';

export type DayStatus = 'worn' | 'notWorn' | 'notLogged';

export interface DayState {
  date: LocalDate;
  status: DayStatus;
  hasSession: boolean;
}

function getDayStatus(entry: DayEntry | undefined): DayStatus {
  if (!entry) {
    return 'notLogged';
  }
  return entry.compressionWorn ? 'worn' : 'notWorn';
}

/** Returns one state for each day of a short `range`, such as a week or a month. */
export function listDayStates(diary: Diary, range: DateRange): DayState[] {
  return listDates(range).map((date) => ({
    date,
    status: getDayStatus(findOnDate(diary.dayEntries, date)),
    hasSession: findOnDate(diary.therapySessions, date) !== undefined,
  }));
}
