// Writes and parses data.json. docs/backup-format.md describes it.
import { z } from 'zod';
import {
  DEFAULT_REMINDERS,
  documentSchema,
  preferencesSchema,
  profileSchema,
  reminderSchema,
  timestampSchema,
  type Diary,
  type Preferences,
  type Reminder,
  type Timestamp,
} from '../diary';
import { INITIAL_DATA } from '../storage';
import { RECORD_SCHEMAS } from '../storage/collections';
import { diffData } from '../storage/diff';
import { getRecordedFilePaths } from '../storage/files';
import { findViolation, TABLE_NAMES } from '../storage/integrity';
import { hasNewerSchemaVersion, SCHEMA_VERSION } from '../storage/layout';
import { parseJson } from '../storage/parseJson';
import { BackupError } from './BackupError';

export const DATA_FILE_NAME = 'data.json';
const FORMAT = 'semestra-backup';

const backupFileSchema = z.object({
  path: documentSchema.shape.filePath,
  /** Null for a file that was already missing on the phone. */
  sha256: z.hash('sha256').nullable(),
});

const formatSchema = z.looseObject({ format: z.literal(FORMAT) });

export type BackupFile = z.infer<typeof backupFileSchema>;

export interface BackupData {
  createdAt: Timestamp;
  diary: Diary;
  preferences: Preferences;
  reminders: readonly Reminder[];
  files: BackupFile[];
}

/** Returns one reminder of each kind, without `scheduledId`, which is valid only on the phone that scheduled it. */
function toPortableReminders(reminders: readonly Reminder[]): Reminder[] {
  return DEFAULT_REMINDERS.map((defaultReminder) => ({
    ...(reminders.find(({ kind }) => kind === defaultReminder.kind) ?? defaultReminder),
    scheduledId: null,
  }));
}

export function serializeBackupData({ createdAt, diary, preferences, reminders, files }: BackupData): string {
  const header = { format: FORMAT, schemaVersion: SCHEMA_VERSION, createdAt };
  return JSON.stringify({ ...header, ...diary, preferences, reminders: toPortableReminders(reminders), files });
}

function parseField<T>(schema: z.ZodType<T>, value: unknown, fieldName: string): T {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const { code, path = [] } = result.error.issues[0] ?? {};
  const reason = code === 'too_big' || code === 'too_small' ? 'limitExceeded' : 'invalidData';
  throw new BackupError(reason, `${code} at ${[fieldName, ...path].join('.')}`);
}

/** Stops at the first invalid item. An array schema would collect an issue for each of millions. */
function parseItems<T>(schema: z.ZodType<T>, value: unknown, fieldName: string): T[] {
  if (!Array.isArray(value)) {
    throw new BackupError('invalidData', `${fieldName} is not an array`);
  }
  return value.map((item) => parseField(schema, item, fieldName));
}

function parseDiary(fields: Record<string, unknown>): Diary {
  const tables = TABLE_NAMES.map((table) => [table, parseItems<unknown>(RECORD_SCHEMAS[table], fields[table], table)]);
  const diary: Diary = { profile: parseField(profileSchema, fields.profile, 'profile'), ...Object.fromEntries(tables) };
  const violation = findViolation(diffData(null, { ...INITIAL_DATA, diary }));
  if (violation) {
    const { problem, table } = violation;
    throw new BackupError(problem === 'limit' ? 'limitExceeded' : 'invalidData', `${problem} in ${table}`);
  }
  return diary;
}

function parseFiles(value: unknown, diary: Diary): BackupFile[] {
  const files = parseItems(backupFileSchema, value, 'files');
  const unlistedPaths = getRecordedFilePaths(diary);
  if (!files.every(({ path }) => unlistedPaths.delete(path)) || unlistedPaths.size > 0) {
    throw new BackupError('invalidData', 'files does not list the filePath of each record exactly once');
  }
  return files;
}

/** Throws `BackupError`. Unknown fields are dropped. */
export function parseBackupData(text: string): BackupData {
  // A text editor may have added a byte order mark.
  const content = parseJson(text.replace(/^\uFEFF/, ''));
  if (content === undefined) {
    throw new BackupError('damaged', `${DATA_FILE_NAME} is not valid JSON`);
  }
  const fields = formatSchema.safeParse(content).data;
  if (!fields) {
    throw new BackupError('notBackup', `format is not ${FORMAT}`);
  }
  if (hasNewerSchemaVersion(fields)) {
    throw new BackupError('newerVersion', `schemaVersion is above ${SCHEMA_VERSION}`);
  }
  if (fields.schemaVersion !== SCHEMA_VERSION) {
    throw new BackupError('invalidData', `schemaVersion is not ${SCHEMA_VERSION}`);
  }

  const diary = parseDiary(fields);
  return {
    createdAt: parseField(timestampSchema, fields.createdAt, 'createdAt'),
    diary,
    preferences: parseField(preferencesSchema, fields.preferences, 'preferences'),
    reminders: toPortableReminders(parseItems(reminderSchema, fields.reminders, 'reminders')),
    files: parseFiles(fields.files, diary),
  };
}
