// Native libraries write their results to the root of the cache or of the system's temporary directory, and never
// remove them. These files hold health data, so every adapter cleans up after its library.
import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createTemporaryDirectory, discardPath } from '../../utils/temporaryFiles';
import { fileSystem } from './fileSystem';

/**
 * The file name of an import whose type is not known yet.
 * It has an extension because React Native's iOS image loader appends `.png` to a path without one.
 */
export const IMPORT_FILE_NAME = 'import.tmp';

export const PRINT_OUTPUT_NAME = 'printed';

const LEFTOVERS = {
  /** On Android, a second copy of the original, with its location metadata. */
  imagePicker: { directory: fileSystem.cacheDirectory, namePattern: /^rn_image_picker_lib_temp_/ },
  /** A directory named by a UUID for each local copy, with a partial copy after a failure. */
  documentPicker: { directory: fileSystem.cacheDirectory, namePattern: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i },
  /** The output of a print job that failed or timed out. */
  pdfPrinter: { directory: TemporaryDirectoryPath, namePattern: new RegExp(`^${PRINT_OUTPUT_NAME}.*\\.pdf$`) },
};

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

/** Removes what `library` has left behind. A failure is ignored; the next call or launch retries. */
export async function discardLeftovers(library: keyof typeof LEFTOVERS): Promise<void> {
  const { directory, namePattern } = LEFTOVERS[library];
  const entries = await fileSystem.listDirectory(directory).catch(() => []);
  const matches = entries.filter(({ name }) => namePattern.test(name));
  await Promise.all(matches.map(({ path }) => discardPath(fileSystem, path)));
}

/** For launch: an adapter cannot clean up when the system ends the app during its call, as behind the camera. */
export async function discardAllLeftovers(): Promise<void> {
  await Promise.all([
    discardLeftovers('imagePicker'),
    discardLeftovers('documentPicker'),
    discardLeftovers('pdfPrinter'),
  ]);
}
