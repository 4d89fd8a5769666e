import { MAX_BYTES } from '../constants/limits';
import { toLocalDate, toTimestamp } from '../diary';
import type { ProgressListener } from '../services';
import type { DiaryStore } from '../storage';
import { getRecordedFilePaths, listStoredFilePaths } from '../storage/files';
import { DATA_FILE_NAME, serializeBackupData, type BackupFile } from './backupData';
import { BackupError, toBackupError } from './BackupError';
import { saveArchive, type ArchiveServices, type SaveOutcome } from './saveArchive';

async function saveBackup(store: DiaryStore, services: ArchiveServices, now: Date, onProgress: ProgressListener) {
  const { fileSystem } = services;
  const state = store.getState();
  if (state.status !== 'ready' || !state.data.diary) {
    throw new BackupError('failed', `the store holds no diary; its status is ${state.status}`);
  }
  const { diary, preferences, reminders } = state.data;
  const recordedPaths = [...getRecordedFilePaths(diary)];
  const storedPaths = new Set(await listStoredFilePaths(fileSystem));

  async function writeData(directory: string): Promise<void> {
    const files: BackupFile[] = [];
    for (const path of recordedPaths) {
      files.push({ path, sha256: storedPaths.has(path) ? await fileSystem.hashFile(`${directory}/${path}`) : null });
    }
    const dataPath = `${directory}/${DATA_FILE_NAME}`;
    const text = serializeBackupData({ createdAt: toTimestamp(now), diary, preferences, reminders, files });
    await fileSystem.writeFile(dataPath, text, 'utf8');
    if ((await fileSystem.getSize(dataPath)) > MAX_BYTES.backupData) {
      throw new BackupError('limitExceeded', `${DATA_FILE_NAME} exceeds MAX_BYTES.backupData`);
    }
  }

  const fileName = `Semestra-backup-${toLocalDate(now)}.zip`;
  const filePaths = recordedPaths.filter((path) => storedPaths.has(path));
  return saveArchive(services, { fileName, filePaths, writeData }, onProgress);
}

/** Saves a backup to a location that the user picks, then sets `lastBackupAt`. Rejects with `BackupError`. */
export async function createBackup(
  store: DiaryStore,
  services: ArchiveServices,
  onProgress: ProgressListener,
): Promise<SaveOutcome> {
  const now = services.clock.getNow();
  const outcome = await saveBackup(store, services, now, onProgress).catch((error) => {
    throw toBackupError(error);
  });
  if (outcome === 'saved') {
    // The backup exists even when its time cannot be stored, so that failure is not reported as a failed backup.
    await store
      .commit((data) => ({ ...data, preferences: { ...data.preferences, lastBackupAt: toTimestamp(now) } }))
      .catch(() => undefined);
  }
  return outcome;
}
