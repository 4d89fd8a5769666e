// Native libraries write their results to the root of the cache or of the system's temporary directory, and never
// remove them. These files hold health data, so every adapter cleans up after its library.
import { createTemporaryDirectory, discardPath } from '../../utils/temporaryFiles';
import { fileSystem } from './fileSystem';

/**
 * The file name of an import whose type is not known yet.
 * It has an extension because React Native's iOS image loader appends `.png` to a path without one.
 */
export const IMPORT_FILE_NAME = 'import.tmp';

/** Moves a library's result into a directory that the next launch removes. Resolves with its new path. */
export async function moveToTemporaryDirectory(sourcePath: string, fileName: string): Promise<string> {
  try {
    const targetPath = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
    await fileSystem.moveFile(sourcePath, targetPath);
    return targetPath;
  } catch (error) {
    await discardPath(fileSystem, sourcePath);
    throw error;
  }
}

/** Removes the entries of `directory` whose name matches `namePattern`. A failure is ignored; the next call retries. */
export async function discardMatchingEntries(directory: string, namePattern: RegExp): Promise<void> {
  const entries = await fileSystem.listDirectory(directory).catch(() => []);
  const matches = entries.filter(({ name }) => namePattern.test(name));
  await Promise.all(matches.map(({ path }) => discardPath(fileSystem, path)));
}
