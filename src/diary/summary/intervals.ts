import { getMonthRange, getWeekRange, shiftDays, type DateRange, type LocalDate } from '../dates';

export interface Interval extends DateRange {
  /** The interval's first day in the calendar. It precedes `start` where the split range begins inside it. */
  calendarStart: LocalDate;
}

const toMonthIndex = (date: LocalDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

function getMonthRangeAt(monthIndex: number): DateRange {
  const year = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  return getMonthRange(`${year}-${String((monthIndex % 12) + 1).padStart(2, '0')}`);
}

/** `getInterval` returns the calendar interval that contains a date. */
function splitRange(range: DateRange, getInterval: (date: LocalDate) => DateRange): Interval[] {
  const intervals: Interval[] = [];
  for (let start = range.start; start <= range.end;) {
    const interval = getInterval(start);
    intervals.push({ start, end: interval.end < range.end ? interval.end : range.end, calendarStart: interval.start });
    start = shiftDays(interval.end, 1);
  }
  return intervals;
}

export function splitIntoWeeks(range: DateRange): Interval[] {
  return splitRange(range, getWeekRange);
}

/** Splits `range` at every `monthCount`-th month from January: 3 gives quarters and 12 gives years. */
export function splitIntoMonths(range: DateRange, monthCount = 1): Interval[] {
  return splitRange(range, (date) => {
    const firstIndex = Math.floor(toMonthIndex(date) / monthCount) * monthCount;
    return { start: getMonthRangeAt(firstIndex).start, end: getMonthRangeAt(firstIndex + monthCount - 1).end };
  });
}

/** Returns the fewest months for each interval, out of 1, 3, 6 and whole years, that give at most `maxCount` intervals. */
export function chooseIntervalMonths({ start, end }: DateRange, maxCount: number): number {
  const countIntervals = (monthCount: number) =>
    Math.floor(toMonthIndex(end) / monthCount) - Math.floor(toMonthIndex(start) / monthCount) + 1;
  let monthCount = [1, 3, 6].find((candidate) => countIntervals(candidate) <= maxCount) ?? 12;
  while (countIntervals(monthCount) > maxCount) {
    monthCount += 12;
  }
  return monthCount;
}
