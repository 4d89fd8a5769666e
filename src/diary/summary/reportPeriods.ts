import { intersectRanges, shiftDays, shiftMonths, type DateRange, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import { CLINIC_PERIOD_MONTHS } from '../progress';

type DatedTable = readonly { date: LocalDate }[];

function findEarliestDate(tables: DatedTable[]): LocalDate | undefined {
  return tables.flatMap((records) => records[0]?.date ?? []).sort()[0];
}

function findLatestDate(tables: DatedTable[], minimumDate: LocalDate): LocalDate {
  const dates = tables.flatMap((records) => records[records.length - 1]?.date ?? []);
  return dates.reduce((latest, date) => (date > latest ? date : latest), minimumDate);
}

/**
 * Starts at the first entry or session, so that a weight added for an earlier date adds no undocumented days.
 * Ends at the last record, but no earlier than yesterday, so that today is no gap before it is logged.
 */
export function getWholeDiaryRange(diary: Diary, today: LocalDate): DateRange {
  const therapyTables = [diary.dayEntries, diary.therapySessions];
  const bodyTables = [diary.weightEntries, diary.measurements];
  const start = findEarliestDate(therapyTables) ?? findEarliestDate(bodyTables);
  if (start === undefined) {
    return { start: today, end: today };
  }
  return { start, end: findLatestDate([...therapyTables, ...bodyTables], shiftDays(today, -1)) };
}

/**
 * Returns the part of `range` in which an entry can be expected: from the first entry to the last, or to yesterday.
 * A session added for an earlier date, or for today before today is logged, thus adds no undocumented days.
 */
export function getEntryRange({ dayEntries }: Diary, today: LocalDate, range: DateRange): DateRange {
  const start = findEarliestDate([dayEntries]) ?? range.start;
  return intersectRanges(range, { start, end: findLatestDate([dayEntries], shiftDays(today, -1)) }) ?? range;
}

/** The last six calendar months of the whole diary, starting no earlier than the diary. */
export function getLastSixMonthsRange(diary: Diary, today: LocalDate): DateRange {
  const { start: diaryStart, end } = getWholeDiaryRange(diary, today);
  const start = shiftMonths(shiftDays(end, 1), -CLINIC_PERIOD_MONTHS);
  return { start: start > diaryStart ? start : diaryStart, end };
}
