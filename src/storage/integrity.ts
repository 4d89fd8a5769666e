// The rules between records, which no record schema can check. Launch, commit, recovery and restore share them.
import { MAX_BYTES, MAX_COUNTS } from '../constants/limits';
import { findIndexById, type Diary, type LocalDate } from '../diary';
import { hasChanges, type Diff, type Diffs } from './diff';

export type TableName = Exclude<keyof Diary, 'profile'>;
export type TableRecord<Name extends TableName> = Diary[Name][number];
export type Problem = 'duplicate' | 'order' | 'limit' | 'danglingReference';

export interface Violation {
  table: TableName;
  problem: Problem;
}

interface TableRules<T> {
  getDate: (record: T) => LocalDate;
  maxCount?: number;
  /** Called when `earlierRecords`, the accepted records of the same date, is not empty. */
  checkSameDate?: (record: T, earlierRecords: readonly T[]) => Problem | null;
}

/** The most records that one date has in a table with `checkSameDate`. A change is checked with this margin. */
const NEIGHBOUR_COUNT = MAX_COUNTS.sessionsPerDay;

const getDate = (record: { date: LocalDate }) => record.date;

export const TABLE_RULES: { [Name in TableName]: TableRules<TableRecord<Name>> } = {
  dayEntries: { getDate, checkSameDate: () => 'duplicate' },
  therapySessions: {
    getDate,
    checkSameDate: (_, earlierRecords) => (earlierRecords.length >= MAX_COUNTS.sessionsPerDay ? 'limit' : null),
  },
  weightEntries: { getDate, maxCount: MAX_COUNTS.weightEntries, checkSameDate: () => 'duplicate' },
  measurements: {
    getDate,
    maxCount: MAX_COUNTS.measurements,
    checkSameDate: ({ site }, earlierRecords) =>
      earlierRecords.some((other) => other.site === site) ? 'duplicate' : null,
  },
  documents: { getDate: (record) => record.documentDate },
  prescriptions: { getDate: (record) => record.issuedDate, maxCount: MAX_COUNTS.prescriptions },
  progressPhotos: { getDate },
};

export const TABLE_NAMES = Object.keys(TABLE_RULES) as TableName[];

export function isTableName(name: string): name is TableName {
  return name in TABLE_RULES;
}

/** Returns a function that takes the table's records in order, and accepts each one or returns its problem. */
export function createRecordChecker<Name extends TableName>(table: Name) {
  const { getDate: getRecordDate, checkSameDate } = TABLE_RULES[table];
  const ids = new Set<string>();
  let latestDate = '';
  let sameDateRecords: TableRecord<Name>[] = [];

  return (record: TableRecord<Name>): Problem | null => {
    const date = getRecordDate(record);
    if (ids.has(record.id)) {
      return 'duplicate';
    }
    if (date < latestDate) {
      return 'order';
    }
    if (date === latestDate) {
      const problem = checkSameDate?.(record, sameDateRecords);
      if (problem) {
        return problem;
      }
      sameDateRecords.push(record);
    } else {
      latestDate = date;
      sameDateRecords = [record];
    }
    ids.add(record.id);
    return null;
  };
}

/** Returns the ids of `records` that `otherRecords` lack. */
function subtractIds(records: readonly { id: string }[], otherRecords: readonly { id: string }[]): Set<string> {
  const ids = new Set(records.map(({ id }) => id));
  otherRecords.forEach(({ id }) => ids.delete(id));
  return ids;
}

function findTableProblem<Name extends TableName>(table: Name, diff: Diff<TableRecord<Name>>): Problem | null {
  const { records, added, removed } = diff;
  if (!hasChanges(diff)) {
    return null;
  }
  if (records.length > (TABLE_RULES[table].maxCount ?? Infinity)) {
    return 'limit';
  }
  const startIndex = Math.max(0, diff.startIndex - NEIGHBOUR_COUNT);
  const endIndex = diff.endIndex + NEIGHBOUR_COUNT;
  const checkRecord = createRecordChecker(table);
  for (const record of records.slice(startIndex, endIndex)) {
    const problem = checkRecord(record);
    if (problem) {
      return problem;
    }
  }
  if (startIndex === 0 && endIndex >= records.length) {
    return null;
  }
  const occursTwice = (id: string) => findIndexById(records, id, findIndexById(records, id) + 1) >= 0;
  return [...subtractIds(added, removed)].some(occursTwice) ? 'duplicate' : null;
}

function hasDanglingReference<T>(
  source: Diff<T>,
  getReference: (record: T) => string | null,
  target: Diff<{ id: string }>,
): boolean {
  const hasDroppedTarget = subtractIds(target.removed, target.added).size > 0;
  const unresolvedIds = new Set((hasDroppedTarget ? source.records : source.added).map(getReference));
  unresolvedIds.delete(null);
  // A new record usually refers to a recent one.
  for (let index = target.records.length - 1; index >= 0 && unresolvedIds.size > 0; index--) {
    unresolvedIds.delete(target.records[index]?.id ?? null);
  }
  return unresolvedIds.size > 0;
}

function exceedsFileLimits(files: readonly { sizeBytes: number }[]): boolean {
  return files.length > MAX_COUNTS.files || files.reduce((sum, file) => sum + file.sizeBytes, 0) > MAX_BYTES.allFiles;
}

/** Returns the first violation. The previous state must be valid, and the added records must satisfy their schemas. */
export function findViolation(diffs: Diffs): Violation | null {
  for (const table of TABLE_NAMES) {
    const problem = findTableProblem(table, diffs[table]);
    if (problem) {
      return { table, problem };
    }
  }
  const { dayEntries, therapySessions, prescriptions, documents, progressPhotos } = diffs;
  if (exceedsFileLimits([...documents.records, ...progressPhotos.records])) {
    return { table: 'documents', problem: 'limit' };
  }
  if (
    hasDanglingReference(therapySessions, ({ dayEntryId }) => dayEntryId, dayEntries) ||
    hasDanglingReference(therapySessions, ({ prescriptionId }) => prescriptionId, prescriptions)
  ) {
    return { table: 'therapySessions', problem: 'danglingReference' };
  }
  return hasDanglingReference(prescriptions, ({ documentId }) => documentId, documents)
    ? { table: 'prescriptions', problem: 'danglingReference' }
    : null;
}
