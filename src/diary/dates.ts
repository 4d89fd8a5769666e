import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInYears } from 'date-fns/differenceInYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date without a time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

/** Includes both ends. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;
/** Day index 0 is a Thursday, three days after a Monday. */
const EPOCH_WEEKDAY = 3;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns noon of `date` in the device's time zone. Midnight does not exist on some daylight-saving days. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

/**
 * Returns the number of days from 1970-01-01 to `date`.
 * Use this once per record; the date-fns helpers below are far slower on Hermes and serve window boundaries.
 */
export function toDayIndex(date: LocalDate): number {
  const milliseconds = Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)));
  return milliseconds / MILLISECONDS_PER_DAY;
}

/** The inverse of `toDayIndex`. */
export function fromDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns an integer that is equal for all dates of one Monday-to-Sunday week. */
export function toWeekIndex(date: LocalDate): number {
  return Math.floor((toDayIndex(date) + EPOCH_WEEKDAY) / 7);
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function shiftDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Returns `end` minus `start` in days: 0 for equal dates, negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return toDayIndex(end) - toDayIndex(start);
}

export function countDaysInRange({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

/** Returns null when the ranges share no day. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const start = first.start > second.start ? first.start : second.start;
  const end = first.end < second.end ? first.end : second.end;
  return start <= end ? { start, end } : null;
}

export function countFullYearsBetween(start: LocalDate, end: LocalDate): number {
  return differenceInYears(parseLocalDate(end), parseLocalDate(start));
}

/** Returns the range of `dayCount` days whose last day is `end`. */
export function getWindowEndingAt(end: LocalDate, dayCount: number): DateRange {
  return { start: shiftDays(end, 1 - dayCount), end };
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const mondayIndex = toWeekIndex(date) * 7 - EPOCH_WEEKDAY;
  return { start: fromDayIndex(mondayIndex), end: fromDayIndex(mondayIndex + 6) };
}

export function getMonthRange(month: LocalMonth): DateRange {
  const start = `${month}-01`;
  return { start, end: toLocalDate(endOfMonth(parseLocalDate(start))) };
}

export function listDates(range: DateRange): LocalDate[] {
  const startIndex = toDayIndex(range.start);
  return Array.from({ length: countDaysInRange(range) }, (_, offset) => fromDayIndex(startIndex + offset));
}
