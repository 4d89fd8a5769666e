import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteDocument, type DiaryDocument } from '../../diary';
import { useConfirmation, useDeleteRecord, useFileTask, useServices } from '../../hooks';
import { resolveFilePath } from '../../storage';
import { createFileName } from '../../utils/createFileName';
import { createTemporaryDirectory } from '../../utils/temporaryFiles';

/** What the list, its menu and the viewer do with a document. Each action reports its own failure. */
export function useDocumentActions(record: DiaryDocument) {
  const { id, title, filePath, mimeType } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileSystem, documentViewer, sharing } = useServices();
  const requestConfirmation = useConfirmation();
  const deleteRecord = useDeleteRecord();
  const runFileTask = useFileTask();
  const path = resolveFilePath(fileSystem, filePath);

  function shareDocument() {
    return runFileTask(async () => {
      const extension = filePath.slice(filePath.lastIndexOf('.') + 1);
      const copyPath = `${await createTemporaryDirectory(fileSystem)}/${createFileName(title, extension)}`;
      await fileSystem.copyFile(path, copyPath);
      await sharing.shareFiles([{ path: copyPath, mimeType }]);
    });
  }

  async function openPdf() {
    const result = await documentViewer.openPdf(path, title).catch(() => 'failed' as const);
    if (result === 'opened') {
      return;
    }
    const shouldShare = await requestConfirmation({
      title: t(`documents.pdf.${result}.title`),
      message: t(`documents.pdf.${result}.message`),
      confirmLabel: t('common.share'),
    });
    if (shouldShare) {
      await shareDocument();
    }
  }

  /** A PDF opens in the system's viewer directly. The app's viewer shows images and missing files. */
  async function openDocument() {
    if (mimeType === 'application/pdf' && (await fileSystem.exists(path))) {
      await openPdf();
    } else {
      navigation.navigate('DocumentViewer', { documentId: id });
    }
  }

  /** Resolves with true once the document is deleted. */
  function requestDeletion() {
    return deleteRecord((diary) => deleteDocument(diary, id), {
      title: t('documents.deletion.title'),
      message: t('documents.deletion.message', { title }),
      successMessage: t('documents.deletion.done'),
    });
  }

  return {
    openDocument,
    openPdf,
    shareDocument,
    requestDeletion,
    editDocument: () => navigation.navigate('DocumentEditor', { documentId: id }),
    trackPrescription: () => navigation.navigate('PrescriptionEditor', { documentId: id }),
  };
}

export type DocumentActions = ReturnType<typeof useDocumentActions>;
