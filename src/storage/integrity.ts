// The rules between records, which no record schema can check. Launch, commit, recovery and restore share them.
import { MAX_BYTES, MAX_COUNTS } from '../constants/limits';
import type { Diary, LocalDate } from '../diary';
import { listFileRecords } from './files';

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
  const { getDate: getRecordDate, maxCount = Infinity, checkSameDate } = TABLE_RULES[table];
  const ids = new Set<string>();
  let latestDate = '';
  let sameDateRecords: TableRecord<Name>[] = [];

  return (record: TableRecord<Name>): Problem | null => {
    const date = getRecordDate(record);
    if (ids.has(record.id)) {
      return 'duplicate';
    }
    if (ids.size >= maxCount) {
      return 'limit';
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

/** Returns a function that keeps a reference to one of `targets`, and turns any other into null. */
export function createReferenceResolver(targets: readonly { id: string }[]) {
  const ids = new Set(targets.map(({ id }) => id));
  return (id: string | null) => (id !== null && ids.has(id) ? id : null);
}

function findDanglingTable(diary: Diary): TableName | null {
  const resolveEntry = createReferenceResolver(diary.dayEntries);
  const resolvePrescription = createReferenceResolver(diary.prescriptions);
  const resolveDocument = createReferenceResolver(diary.documents);
  const hasDanglingSession = diary.therapySessions.some(
    ({ dayEntryId, prescriptionId }) =>
      resolveEntry(dayEntryId) !== dayEntryId || resolvePrescription(prescriptionId) !== prescriptionId,
  );
  if (hasDanglingSession) {
    return 'therapySessions';
  }
  return diary.prescriptions.some(({ documentId }) => resolveDocument(documentId) !== documentId)
    ? 'prescriptions'
    : null;
}

function exceedsFileLimits(diary: Diary): boolean {
  const files = listFileRecords(diary);
  return files.length > MAX_COUNTS.files || files.reduce((sum, file) => sum + file.sizeBytes, 0) > MAX_BYTES.allFiles;
}

/** Returns the first violation. A table that `diary` shares with `validDiary` is not checked again. */
export function findViolation(diary: Diary, validDiary: Diary | null = null): Violation | null {
  for (const table of TABLE_NAMES.filter((name) => diary[name] !== validDiary?.[name])) {
    const checkRecord = createRecordChecker(table);
    for (const record of diary[table]) {
      const problem = checkRecord(record);
      if (problem) {
        return { table, problem };
      }
    }
  }
  if (exceedsFileLimits(diary)) {
    return { table: 'documents', problem: 'limit' };
  }
  const table = findDanglingTable(diary);
  return table && { table, problem: 'danglingReference' };
}
