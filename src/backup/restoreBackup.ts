// A restore has two steps: `inspectBackup` changes nothing, and `applyBackup` swaps the data after confirmation.
import type { Diary } from '../diary';
import type { FileSystem, PickedFile, ProgressListener, Services } from '../services';
import { INITIAL_DATA, resolveFilePath, salvageData, type DiaryStore, type NewFile, type StoredData } from '../storage';
import { LoadError } from '../storage/errors';
import { createFilePath, getRecordedFilePaths } from '../storage/files';
import { createTemporaryDirectory, discardPath } from '../utils/temporaryFiles';
import { toBackupError } from './BackupError';
import { assertFreeSpace, sumFileSizes } from './freeSpace';
import { readArchive, type ExtractedBackup } from './readArchive';
import { summarizeBackup, type BackupSummary } from './summary';

type RestoreServices = Pick<Services, 'keyValueStorage' | 'fileSystem' | 'archiver' | 'clock'>;

/** A validated backup in the cache. The caller passes it to `applyBackup` or `discardBackup`. */
export interface StagedBackup extends ExtractedBackup {
  stagingDirectory: string;
  summary: BackupSummary;
}

/** After a failed load, the phone's data is what can be salvaged. Data from a newer version is never replaced. */
async function readPhoneData(store: DiaryStore, services: RestoreServices): Promise<StoredData> {
  const state = store.getState();
  if (state.status === 'ready') {
    return state.data;
  }
  try {
    return (await salvageData(services)).data;
  } catch (error) {
    if (error instanceof LoadError) {
      throw error;
    }
    return INITIAL_DATA;
  }
}

/** Extracts and validates `pickedFile`, and removes it whatever the outcome. Rejects with `BackupError`. */
export async function inspectBackup(
  store: DiaryStore,
  services: RestoreServices,
  pickedFile: PickedFile,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const { fileSystem } = services;
  let stagingDirectory: string | undefined;
  try {
    await assertFreeSpace(fileSystem, 0);
    stagingDirectory = await createTemporaryDirectory(fileSystem);
    // From there, the next launch removes the archive if the app is killed.
    const archivePath = `${stagingDirectory}/backup.zip`;
    await fileSystem.moveFile(pickedFile.path, archivePath);
    const backup = await readArchive(services, archivePath, `${stagingDirectory}/content`, onProgress);
    await discardPath(fileSystem, archivePath);

    const phoneData = await readPhoneData(store, services);
    return { ...backup, stagingDirectory, summary: summarizeBackup(backup.data, phoneData.diary) };
  } catch (error) {
    await discardPath(fileSystem, pickedFile.path);
    if (stagingDirectory) {
      await discardPath(fileSystem, stagingDirectory);
    }
    throw toBackupError(error);
  }
}

/**
 * Chooses where each file goes, so that the phone's data stays whole until the switch. An identical file is reused.
 * A file whose path is in use, even by a record whose file is missing, gets a new name.
 */
async function planFiles(fileSystem: FileSystem, { contentDirectory, data }: StagedBackup, phoneDiary: Diary | null) {
  const phoneFilePaths = getRecordedFilePaths(phoneDiary);
  const newFiles: NewFile[] = [];
  const targetPaths = new Map<string, string>();
  for (const { path, sha256 } of data.files.filter((file) => file.sha256 !== null)) {
    const absolutePath = resolveFilePath(fileSystem, path);
    const exists = await fileSystem.exists(absolutePath);
    if (exists && (await fileSystem.hashFile(absolutePath).catch(() => null)) === sha256) {
      continue;
    }
    const extension = path.slice(path.lastIndexOf('.') + 1);
    const filePath = exists || phoneFilePaths.has(path) ? createFilePath(extension) : path;
    targetPaths.set(path, filePath);
    newFiles.push({ sourcePath: `${contentDirectory}/${path}`, filePath });
  }
  return { newFiles, targetPaths };
}

function renameFiles(diary: Diary, targetPaths: Map<string, string>): Diary {
  const renameFile = <T extends { filePath: string }>(record: T): T => ({
    ...record,
    filePath: targetPaths.get(record.filePath) ?? record.filePath,
  });
  return { ...diary, documents: diary.documents.map(renameFile), progressPhotos: diary.progressPhotos.map(renameFile) };
}

/**
 * Replaces everything except the entitlement, and discards `backup`. Works before setup and after a failed load.
 * Rejects with `BackupError`; the data is then unchanged, and `backup` can be applied again or discarded.
 */
export async function applyBackup(store: DiaryStore, services: RestoreServices, backup: StagedBackup): Promise<void> {
  const { fileSystem } = services;
  const { createdAt, diary, preferences, reminders } = backup.data;
  try {
    await store.replaceData(async () => {
      const phoneData = await readPhoneData(store, services);
      const { newFiles, targetPaths } = await planFiles(fileSystem, backup, phoneData.diary);
      const sourcePaths = newFiles.map(({ sourcePath }) => sourcePath);
      await assertFreeSpace(fileSystem, await sumFileSizes(fileSystem, sourcePaths));
      const data = {
        diary: renameFiles(diary, targetPaths),
        preferences: { ...preferences, lastBackupAt: createdAt },
        reminders,
        entitlement: phoneData.entitlement,
      };
      return { data, newFiles };
    });
  } catch (error) {
    throw toBackupError(error);
  }
  await discardBackup(fileSystem, backup);
}

/** Never rejects. */
export function discardBackup(fileSystem: FileSystem, { stagingDirectory }: StagedBackup): Promise<void> {
  return discardPath(fileSystem, stagingDirectory);
}
