import { toLocalDate } from '../diary';
import type { ProgressListener, Services } from '../services';
import { listStoredFilePaths } from '../storage/files';
import { getPartAddress, isPartKey } from '../storage/layout';
import { readRawValues } from '../storage/rawParts';
import { toBackupError } from './BackupError';
import { saveArchive, type ArchiveServices, type SaveOutcome } from './saveArchive';

function isEntitlementKey(key: string): boolean {
  return isPartKey(key) && getPartAddress(key).collection === 'entitlement';
}

/**
 * Saves every stored value, unparsed, and every file as one ZIP for repair by hand. The purchase token stays local.
 * Works in any state of the store and changes nothing. Rejects with `BackupError`.
 */
export async function exportRawData(
  services: ArchiveServices & Pick<Services, 'keyValueStorage'>,
  onProgress: ProgressListener,
): Promise<SaveOutcome> {
  const { keyValueStorage, fileSystem, clock } = services;
  try {
    const entries = Object.entries(await readRawValues(keyValueStorage)).filter(([key]) => !isEntitlementKey(key));
    const text = JSON.stringify(Object.fromEntries(entries), null, 2);
    const content = {
      fileName: `Semestra-raw-data-${toLocalDate(clock.getNow())}.zip`,
      filePaths: await listStoredFilePaths(fileSystem),
      writeData: (directory: string) => fileSystem.writeFile(`${directory}/storage.json`, text, 'utf8'),
    };
    return await saveArchive(services, content, onProgress);
  } catch (error) {
    throw toBackupError(error);
  }
}
