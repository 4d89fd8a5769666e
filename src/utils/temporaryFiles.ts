import type { FileSystem } from '../services';
import { createId } from './createId';

const getTemporaryRoot = (fileSystem: FileSystem) => `${fileSystem.cacheDirectory}/temporary`;

/** Creates an empty directory that lasts until the next launch, for files that another app reads after sharing. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.makeDirectory(directory);
  return directory;
}

/** Removes a file or directory that nothing refers to. A failure is ignored, because the next launch retries. */
export async function discardPath(fileSystem: FileSystem, path: string): Promise<void> {
  await fileSystem.remove(path).catch(() => undefined);
}

/** Runs `task` with an empty directory, and removes the directory whether `task` resolves or rejects. */
export async function runInTemporaryDirectory<T>(
  fileSystem: FileSystem,
  task: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    return await task(directory);
  } finally {
    await discardPath(fileSystem, directory);
  }
}

/** Removes the temporary directories of earlier launches. */
export function clearTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return discardPath(fileSystem, getTemporaryRoot(fileSystem));
}
