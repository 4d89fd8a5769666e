import { findOnDate } from '../datedRecords';
import { shiftDays, shiftMonths, type DateRange, type LocalDate } from '../dates';
import type { Diary } from '../diary';

function findEarliestDate(tables: (readonly { date: LocalDate }[])[]): LocalDate | undefined {
  return tables.flatMap((records) => records[0]?.date ?? []).sort()[0];
}

/**
 * Starts at the first entry or session, so that a weight added for an earlier date adds no undocumented days.
 * Ends today once today has a record, otherwise yesterday, so that a day not yet logged is no gap.
 */
export function getWholeDiaryRange(diary: Diary, today: LocalDate): DateRange {
  const therapyTables = [diary.dayEntries, diary.therapySessions];
  const bodyTables = [diary.weightEntries, diary.measurements];
  const start = findEarliestDate(therapyTables) ?? findEarliestDate(bodyTables);
  if (start === undefined || start >= today) {
    return { start: today, end: today };
  }
  const hasRecordToday = [...therapyTables, ...bodyTables].some((records) =>
    findOnDate<{ date: LocalDate }>(records, today),
  );
  return { start, end: hasRecordToday ? today : shiftDays(today, -1) };
}

/** The last six calendar months of the whole diary, starting no earlier than the diary. */
export function getLastSixMonthsRange(diary: Diary, today: LocalDate): DateRange {
  const { start: diaryStart, end } = getWholeDiaryRange(diary, today);
  const start = shiftMonths(shiftDays(end, 1), -6);
  return { start: start > diaryStart ? start : diaryStart, end };
}
