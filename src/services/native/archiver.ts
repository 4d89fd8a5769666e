import { getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ProgressListener } from '../storage';

/** The library runs one operation at a time, so every progress event belongs to the current one. */
async function runWithProgress(operation: () => Promise<string>, onProgress: ProgressListener): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/** On both platforms the library rejects an entry outside `targetDirectory` and skips symbolic links. */
export const archiver: Archiver = {
  zip: (sourceDirectory, archivePath, onProgress) =>
    runWithProgress(() => zip(sourceDirectory, archivePath), onProgress),
  unzip: (archivePath, targetDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, targetDirectory), onProgress),
  getUncompressedSize,
};
