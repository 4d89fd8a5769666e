import { FILES_DIRECTORY } from '../diary';
import type { ProgressListener, Services } from '../services';
import { resolveFilePath } from '../storage';
import { runInTemporaryDirectory } from '../utils/temporaryFiles';
import { assertFreeSpace, sumFileSizes } from './freeSpace';

export type ArchiveServices = Pick<Services, 'fileSystem' | 'archiver' | 'filePicker' | 'clock'>;
export type SaveOutcome = 'saved' | 'cancelled';

interface ArchiveContent {
  fileName: string;
  /** Existing files, relative to the documents directory. They keep that path in the archive. */
  filePaths: readonly string[];
  /** Adds the remaining content to `directory`, which already holds the copies of `filePaths`. */
  writeData: (directory: string) => Promise<void>;
}

/** Zips `content` and lets the user pick a location. Files are copied natively, and no temporary file remains. */
export async function saveArchive(
  { fileSystem, archiver, filePicker }: ArchiveServices,
  { fileName, filePaths, writeData }: ArchiveContent,
  onProgress: ProgressListener,
): Promise<SaveOutcome> {
  const sourcePaths = filePaths.map((filePath) => resolveFilePath(fileSystem, filePath));
  // The staged copies and the archive exist at the same time.
  await assertFreeSpace(fileSystem, 2 * (await sumFileSizes(fileSystem, sourcePaths)));

  return runInTemporaryDirectory(fileSystem, async (directory) => {
    const contentDirectory = `${directory}/content`;
    await fileSystem.makeDirectory(`${contentDirectory}/${FILES_DIRECTORY}`);
    for (const [index, filePath] of filePaths.entries()) {
      await fileSystem.copyFile(resolveFilePath(fileSystem, filePath), `${contentDirectory}/${filePath}`);
      onProgress((index + 1) / filePaths.length / 2);
    }
    await writeData(contentDirectory);

    const archivePath = `${directory}/${fileName}`;
    await archiver.zip(contentDirectory, archivePath, (fraction) => onProgress((1 + fraction) / 2));
    // Frees the space that the saved copy may need on the same volume.
    await fileSystem.remove(contentDirectory);
    onProgress(1);
    return filePicker.saveFile(archivePath, 'application/zip');
  });
}
