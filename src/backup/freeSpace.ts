import type { FileSystem } from '../services';
import { BackupError } from './BackupError';

/** Room for the records of an ordinary diary. */
const RESERVE_BYTES = 4 * 1024 * 1024;

export async function sumFileSizes(fileSystem: FileSystem, paths: readonly string[]): Promise<number> {
  const sizes = await Promise.all(paths.map((path) => fileSystem.getSize(path)));
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Checks before writing, because the platforms' errors do not identify a full disk. */
export async function assertFreeSpace(fileSystem: FileSystem, fileBytes: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < fileBytes + RESERVE_BYTES) {
    throw new BackupError('storageFull', `${fileBytes + RESERVE_BYTES} bytes required, ${freeBytes} free`);
  }
}
