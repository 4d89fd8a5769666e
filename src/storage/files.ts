// The files of documents and progress photos. A `filePath` is relative to the documents directory.
import { FILES_DIRECTORY, type Diary, type DiaryDocument, type ProgressPhoto } from '../diary';
import type { FileSystem } from '../services';
import { createId } from '../utils/createId';

function listFileRecords(diary: Diary | null): (DiaryDocument | ProgressPhoto)[] {
  return diary ? [...diary.documents, ...diary.progressPhotos] : [];
}

export function getRecordedFilePaths(diary: Diary | null): Set<string> {
  return new Set(listFileRecords(diary).map(({ filePath }) => filePath));
}

export function createFilePath(extension: string): string {
  return `${FILES_DIRECTORY}/${createId()}.${extension}`;
}

export function resolveFilePath(fileSystem: FileSystem, filePath: string): string {
  return `${fileSystem.documentsDirectory}/${filePath}`;
}

/** Lists what is on disk, whether a record names it or not. */
export async function listStoredFilePaths(fileSystem: FileSystem): Promise<string[]> {
  const entries = await fileSystem.listDirectory(resolveFilePath(fileSystem, FILES_DIRECTORY));
  return entries.map(({ name }) => `${FILES_DIRECTORY}/${name}`);
}

/** Counts the records whose file is not on this phone, as after Android's cloud backup, which omits files. */
export async function countMissingFiles(fileSystem: FileSystem, diary: Diary): Promise<number> {
  const storedPaths = new Set(await listStoredFilePaths(fileSystem));
  return [...getRecordedFilePaths(diary)].filter((path) => !storedPaths.has(path)).length;
}
