import { getWindowEndingAt, listDates, shiftDays } from '../../src/diary';
import { createDayEntry, createDiary, createSession } from '../support/records';

/** A Thursday. */
export const TODAY = '2027-06-17';

export const getDateDaysAgo = (dayCount) => shiftDays(TODAY, -dayCount);

/** One value for each day, the last of them on `endDate`: an entry's overrides, or null for a day without an entry. */
export function createEntriesFromList(days, endDate = TODAY) {
  const dates = listDates(getWindowEndingAt(endDate, days.length));
  return days.flatMap((overrides, index) => (overrides ? [createDayEntry(dates[index], overrides)] : []));
}

const DAYS_BY_SYMBOL = { W: {}, n: { compressionWorn: false }, '.': null };

/** One character for each day, the last of them on `endDate`: `W` worn, `n` not worn, `.` no entry. */
export function createDiaryFromPattern(pattern, endDate = TODAY) {
  const days = [...pattern].map((symbol) => DAYS_BY_SYMBOL[symbol]);
  return createDiary({ dayEntries: createEntriesFromList(days, endDate) });
}

export const repeatValue = (count, value) => Array(count).fill(value);

export function createSessions(count, date, overrides = {}) {
  return Array.from({ length: count }, () => createSession(date, overrides));
}

/** One session in each of `weekCount` consecutive weeks, the last of them today. */
export function createWeeklySessions(weekCount, overrides = {}) {
  return Array.from({ length: weekCount }, (_, index) => createSession(getDateDaysAgo(7 * index), overrides)).reverse();
}
