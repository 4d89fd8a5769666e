import { useTranslation } from 'react-i18next';
import { deleteTherapySession, type TherapySession } from '../diary';
import { useCommitDiary } from './useCommit';
import { useConfirmation } from './useFeedback';
import { useFormatter } from './useLocalization';

/** Returns a function that asks for confirmation and resolves with true once the session is deleted. */
export function useDeleteSession(): (session: TherapySession) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const requestConfirmation = useConfirmation();
  const commitDiary = useCommitDiary();

  return async ({ id, kind, date }) => {
    const isConfirmed = await requestConfirmation({
      title: t('therapy.deletion.title'),
      message: t('therapy.deletion.message', { kind: t(`record.therapyKind.${kind}`), date: formatDate(date, 'long') }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && commitDiary((diary) => deleteTherapySession(diary, id), t('therapy.deletion.done'));
  };
}
