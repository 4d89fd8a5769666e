import { useTranslation } from 'react-i18next';
import { MAX_BYTES, MAX_COUNTS } from '../constants/limits';
import { LimitError, SizeLimitError } from '../diary';
import type { FileSystem } from '../services';
import { FileImportError, type FileImportFailure } from '../storage';
import { useToast } from './useFeedback';
import { useFormatter } from './useLocalization';
import { useServices } from './useServices';

export type FileProblem =
  | FileImportFailure
  | 'cancelled'
  | 'cameraDenied'
  | 'libraryDenied'
  | 'noCamera'
  | 'fileTooLarge'
  | 'tooManyBytes'
  | 'tooManyFiles'
  | 'freeLimit'
  | 'failed';

/** Names the cause of an error from picking, importing or copying a file. Never rejects. */
export async function diagnoseFileError(fileSystem: FileSystem, error: unknown): Promise<FileProblem> {
  if (error instanceof FileImportError) {
    return error.reason;
  }
  if (error instanceof SizeLimitError) {
    return error.limit === 'file' ? 'fileTooLarge' : 'tooManyBytes';
  }
  if (error instanceof LimitError) {
    return error.limit === 'freeDocuments' ? 'freeLimit' : 'tooManyFiles';
  }
  // The libraries have no common error code for a full disk.
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
  return freeBytes < MAX_BYTES.file ? 'storageFull' : 'failed';
}

export function useDescribeFileProblem(): (problem: FileProblem) => { title: string; message: string } {
  const { t } = useTranslation();
  const { formatCount, formatFileSize } = useFormatter();
  return (problem) => ({
    title: t(`documents.problems.${problem}.title`),
    message: t(`documents.problems.${problem}.message`, {
      maxFileSize: formatFileSize(MAX_BYTES.file),
      maxTotalSize: formatFileSize(MAX_BYTES.allFiles),
      maxFileCount: formatCount(MAX_COUNTS.files),
      maxFreeCount: MAX_COUNTS.freeDocuments,
    }),
  });
}

/** The counterpart of `useCommit` for a task that writes a file: false means that the user has seen the cause. */
export function useFileTask(): (task: () => Promise<void>, successMessage?: string) => Promise<boolean> {
  const { fileSystem, haptics } = useServices();
  const toast = useToast();
  const describeProblem = useDescribeFileProblem();

  return async (task, successMessage) => {
    try {
      await task();
    } catch (error) {
      const { title, message } = describeProblem(await diagnoseFileError(fileSystem, error));
      toast.showError(`${title}. ${message}`);
      return false;
    }
    if (successMessage) {
      haptics.playSuccess();
      toast.showSuccess(successMessage);
    }
    return true;
  };
}
