import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, PickResult } from '../media';
import { toFilePath, toFileUri } from './fileUri';
import { discardLeftovers, IMPORT_FILE_NAME, moveToTemporaryDirectory } from './libraryOutput';

/** Android's providers disagree on the MIME type of a ZIP file, and a file with an unlisted type cannot be selected. */
const BACKUP_TYPES =
  Platform.OS === 'android' ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream'] : [types.zip];

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function copyToCache(uri: string): Promise<string> {
  try {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: IMPORT_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return await moveToTemporaryDirectory(toFilePath(copy.localUri), IMPORT_FILE_NAME);
  } finally {
    await discardLeftovers('documentPicker');
  }
}

async function pickFile(type: string[]): Promise<PickResult> {
  try {
    const [{ uri, name }] = await pick({ mode: 'import', type });
    return { status: 'picked', file: { path: await copyToCache(uri), name } };
  } catch (error) {
    if (isCancellation(error)) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  pickDocument: () => pickFile([types.pdf, types.images]),
  pickBackup: () => pickFile(BACKUP_TYPES),

  async saveFile(path, mimeType) {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    try {
      // Without `copy`, iOS moves the source file.
      const [result] = await saveDocuments({ sourceUris: [toFileUri(path)], fileName, mimeType, copy: true });
      if (result.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
