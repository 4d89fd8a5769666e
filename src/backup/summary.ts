import type { Diary, Timestamp } from '../diary';
import { TABLE_NAMES, type TableName } from '../storage/integrity';
import type { BackupData } from './backupData';

export type RecordCounts = Record<TableName, number>;

export interface BackupSummary {
  createdAt: Timestamp;
  backupCounts: RecordCounts;
  /** Null when the phone has no diary. For damaged data, these count the readable records. */
  phoneCounts: RecordCounts | null;
  /** Day entries on the phone that the backup lacks, or holds in an earlier version. */
  lostDayCount: number;
  /** Documents and photos whose file was already missing when the backup was made. */
  missingFileCount: number;
}

export function countRecords(diary: Diary): RecordCounts {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, diary[table].length])) as RecordCounts;
}

function countLostDays(phoneDiary: Diary, backupDiary: Diary): number {
  const updateTimes = new Map(backupDiary.dayEntries.map(({ date, updatedAt }) => [date, updatedAt]));
  return phoneDiary.dayEntries.filter(({ date, updatedAt }) => {
    const backupUpdatedAt = updateTimes.get(date);
    return backupUpdatedAt === undefined || Date.parse(updatedAt) > Date.parse(backupUpdatedAt);
  }).length;
}

export function summarizeBackup({ createdAt, diary, files }: BackupData, phoneDiary: Diary | null): BackupSummary {
  return {
    createdAt,
    backupCounts: countRecords(diary),
    phoneCounts: phoneDiary && countRecords(phoneDiary),
    lostDayCount: phoneDiary ? countLostDays(phoneDiary, diary) : 0,
    missingFileCount: files.filter(({ sha256 }) => sha256 === null).length,
  };
}
