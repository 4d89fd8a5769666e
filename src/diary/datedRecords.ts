// Searches and immutable updates for tables in ascending date order.
import type { DateRange, LocalDate } from './dates';

interface Dated {
  date: LocalDate;
}

/** Binary search. Returns the first index that satisfies the monotonic `predicate`, or `records.length`. */
function findFirstIndex<T>(records: readonly T[], predicate: (record: T) => boolean): number {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(records[middle] as T)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the number of records dated on or before `date`. */
export function countThrough(records: readonly Dated[], date: LocalDate): number {
  return findFirstIndex(records, (record) => record.date > date);
}

export function selectInRange<T extends Dated>(records: readonly T[], { start, end }: DateRange): T[] {
  const startIndex = findFirstIndex(records, (record) => record.date >= start);
  return records.slice(startIndex, countThrough(records, end));
}

export function selectOnDate<T extends Dated>(records: readonly T[], date: LocalDate): T[] {
  return selectInRange(records, { start: date, end: date });
}

export function findOnDate<T extends Dated>(records: readonly T[], date: LocalDate): T | undefined {
  return selectOnDate(records, date)[0];
}

export function findById<T extends { id: string }>(records: readonly T[], id: string | null): T | undefined {
  return records.find((record) => record.id === id);
}

/** Returns -1 when no record from `startIndex` on has `id`. On Hermes a loop is faster than `findIndex`. */
export function findIndexById(records: readonly { id: string }[], id: string, startIndex = 0): number {
  for (let index = startIndex, { length } = records; index < length; index++) {
    if ((records[index] as { id: string }).id === id) {
      return index;
    }
  }
  return -1;
}

/** Compares field by field, whatever the order of the keys. */
export function areRecordsEqual<T extends object>(first: T, second: T): boolean {
  return (Object.keys(first) as (keyof T)[]).every((key) => JSON.stringify(first[key]) === JSON.stringify(second[key]));
}

/** Returns `records` itself when no record has `id`. */
export function removeRecord<T extends { id: string }>(records: readonly T[], id: string): readonly T[] {
  return findIndexById(records, id) < 0 ? records : records.filter((record) => record.id !== id);
}

/** Applies `changes`, which must not change a date. Returns `records` itself when no record satisfies `predicate`. */
export function updateRecords<T>(
  records: readonly T[],
  predicate: (record: T) => boolean,
  changes: Partial<T>,
): readonly T[] {
  return records.some(predicate)
    ? records.map((record) => (predicate(record) ? { ...record, ...changes } : record))
    : records;
}

/**
 * Returns a copy of `records` that contains `record`, replacing the record with the same id.
 * A record whose date is unchanged keeps its index; any other goes after the records of its date.
 * Returns `records` itself when it already contains an equal record.
 */
export function upsertRecord<T extends { id: string }>(
  records: readonly T[],
  record: T,
  getDate: (record: T) => LocalDate,
): readonly T[] {
  const previousIndex = findIndexById(records, record.id);
  const previous = records[previousIndex];
  if (previous && areRecordsEqual(previous, record)) {
    return records;
  }
  const date = getDate(record);
  const result = records.concat();
  if (previous && getDate(previous) === date) {
    result[previousIndex] = record;
    return result;
  }
  if (previous) {
    result.splice(previousIndex, 1);
  }
  const insertionIndex = findFirstIndex(result, (other) => getDate(other) > date);
  result.splice(insertionIndex, 0, record);
  return result;
}

export function upsertDatedRecord<T extends Dated & { id: string }>(records: readonly T[], record: T): readonly T[] {
  return upsertRecord(records, record, ({ date }) => date);
}

export function countMatches<T>(records: readonly T[], predicate: (record: T) => boolean): number {
  return records.filter(predicate).length;
}

/** Returns the last record that satisfies `predicate`, without reading the records before it. */
export function findLatest<T>(records: readonly T[], predicate: (record: T) => boolean): T | undefined {
  for (let index = records.length - 1; index >= 0; index--) {
    const record = records[index] as T;
    if (predicate(record)) {
      return record;
    }
  }
  return undefined;
}
