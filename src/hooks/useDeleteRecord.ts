import { useTranslation } from 'react-i18next';
import type { Diary } from '../diary';
import { useCommitDiary } from './useCommit';
import { useConfirmation } from './useFeedback';

interface DeletionTexts {
  title: string;
  message: string;
  successMessage: string;
}

/** Returns a function that asks for confirmation, commits `edit`, and resolves with true once the record is deleted. */
export function useDeleteRecord(): (edit: (diary: Diary) => Diary, texts: DeletionTexts) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const commitDiary = useCommitDiary();

  return async (edit, { title, message, successMessage }) => {
    const confirmLabel = t('common.delete');
    const isConfirmed = await requestConfirmation({ title, message, confirmLabel, isDestructive: true });
    return isConfirmed && commitDiary(edit, successMessage);
  };
}
