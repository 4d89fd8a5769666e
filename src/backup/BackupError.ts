export type BackupFailure =
  /** Not a ZIP, or a ZIP without this app's `data.json`. */
  | 'notBackup'
  /** The archive or `data.json` is truncated or corrupt, or an entry leads out of the archive. */
  | 'damaged'
  | 'newerVersion'
  /** A record is malformed, duplicated, out of order, or refers to a record that is absent. */
  | 'invalidData'
  | 'limitExceeded'
  | 'missingFile'
  | 'checksumMismatch'
  | 'storageFull'
  /** The platform rejected a read or write. */
  | 'failed';

/** The message names no record content. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    detail: string,
  ) {
    super(`Backup operation failed (${reason}): ${detail}`);
    this.name = 'BackupError';
  }
}

export function toBackupError(error: unknown): BackupError {
  return error instanceof BackupError ? error : new BackupError('failed', String(error));
}
