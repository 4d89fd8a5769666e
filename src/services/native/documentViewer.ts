import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import type { DocumentViewer } from '../media';
import { toFileUri } from './fileUri';

/** iOS always has a PDF viewer, and uses the same code for a file that it cannot read. */
function isViewerMissing(error: unknown): boolean {
  return Platform.OS === 'android' && isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
}

export const documentViewer: DocumentViewer = {
  async openPdf(path, title) {
    try {
      await viewDocument({ uri: toFileUri(path), mimeType: 'application/pdf', headerTitle: title });
      return 'opened';
    } catch (error) {
      if (isViewerMissing(error)) {
        return 'noViewer';
      }
      throw error;
    }
  },
};
