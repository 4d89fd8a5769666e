import { MAX_BYTES } from '../constants/limits';
import type { FileSystem, ProgressListener, Services } from '../services';
import { detectFileType } from '../storage/fileType';
import { DATA_FILE_NAME, parseBackupData, type BackupData, type BackupFile } from './backupData';
import { BackupError } from './BackupError';
import { assertFreeSpace } from './freeSpace';

type ReadServices = Pick<Services, 'fileSystem' | 'archiver'>;

export interface ExtractedBackup {
  /** Contains `data.json` and `files/`. */
  contentDirectory: string;
  data: BackupData;
}

const MAX_UNCOMPRESSED_BYTES = MAX_BYTES.allFiles + MAX_BYTES.backupData;

function rejectAsDamaged(): never {
  throw new BackupError('damaged', 'the archive cannot be extracted or decoded');
}

async function extractArchive(
  { fileSystem, archiver }: ReadServices,
  archivePath: string,
  targetDirectory: string,
  onProgress: ProgressListener,
): Promise<void> {
  if ((await detectFileType(fileSystem, archivePath)) !== 'zip') {
    throw new BackupError('notBackup', 'the file has no ZIP signature');
  }
  const declaredBytes = await archiver.getUncompressedSize(archivePath).catch(rejectAsDamaged);
  if (declaredBytes > MAX_UNCOMPRESSED_BYTES) {
    throw new BackupError('limitExceeded', `the archive declares ${declaredBytes} bytes`);
  }
  await assertFreeSpace(fileSystem, declaredBytes);
  await fileSystem.makeDirectory(targetDirectory);
  await archiver.unzip(archivePath, targetDirectory, onProgress).catch(rejectAsDamaged);
}

/** A backup that was unpacked and zipped again has wrapper directories, and on macOS a metadata directory. */
async function findContentDirectory(fileSystem: FileSystem, directory: string): Promise<string> {
  const entries = await fileSystem.listDirectory(directory);
  if (entries.some(({ name, isDirectory }) => name === DATA_FILE_NAME && !isDirectory)) {
    return directory;
  }
  const [wrapper, ...otherDirectories] = entries.filter(({ name, isDirectory }) => isDirectory && name !== '__MACOSX');
  if (!wrapper || otherDirectories.length > 0) {
    throw new BackupError('notBackup', `the archive has no ${DATA_FILE_NAME}`);
  }
  return findContentDirectory(fileSystem, wrapper.path);
}

async function readBackupData(fileSystem: FileSystem, contentDirectory: string): Promise<BackupData> {
  const path = `${contentDirectory}/${DATA_FILE_NAME}`;
  if ((await fileSystem.getSize(path)) > MAX_BYTES.backupData) {
    throw new BackupError('limitExceeded', `${DATA_FILE_NAME} exceeds MAX_BYTES.backupData`);
  }
  return parseBackupData(await fileSystem.readFile(path, 'utf8').catch(rejectAsDamaged));
}

async function verifyFile(fileSystem: FileSystem, contentDirectory: string, { path, sha256 }: BackupFile) {
  const absolutePath = `${contentDirectory}/${path}`;
  if (!(await fileSystem.exists(absolutePath))) {
    throw new BackupError('missingFile', path);
  }
  if ((await fileSystem.getSize(absolutePath)) > MAX_BYTES.file) {
    throw new BackupError('limitExceeded', `${path} exceeds MAX_BYTES.file`);
  }
  if ((await fileSystem.hashFile(absolutePath)) !== sha256) {
    throw new BackupError('checksumMismatch', path);
  }
}

/** Extracts the archive into `targetDirectory` and validates all of it. */
export async function readArchive(
  services: ReadServices,
  archivePath: string,
  targetDirectory: string,
  onProgress: ProgressListener,
): Promise<ExtractedBackup> {
  const { fileSystem } = services;
  await extractArchive(services, archivePath, targetDirectory, (fraction) => onProgress(fraction / 2));
  const contentDirectory = await findContentDirectory(fileSystem, targetDirectory);
  const data = await readBackupData(fileSystem, contentDirectory);

  const includedFiles = data.files.filter(({ sha256 }) => sha256 !== null);
  for (const [index, file] of includedFiles.entries()) {
    onProgress((1 + index / includedFiles.length) / 2);
    await verifyFile(fileSystem, contentDirectory, file);
  }
  onProgress(1);
  return { contentDirectory, data };
}
