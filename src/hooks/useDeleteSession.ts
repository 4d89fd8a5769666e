import { useTranslation } from 'react-i18next';
import { deleteTherapySession, type TherapySession } from '../diary';
import { useDeleteRecord } from './useDeleteRecord';
import { useFormatter } from './useLocalization';

/** Returns a function that asks for confirmation and resolves with true once the session is deleted. */
export function useDeleteSession(): (session: TherapySession) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const deleteRecord = useDeleteRecord();

  return ({ id, kind, date }) =>
    deleteRecord((diary) => deleteTherapySession(diary, id), {
      title: t('therapy.deletion.title'),
      message: t('therapy.deletion.message', { kind: t(`record.therapyKind.${kind}`), date: formatDate(date, 'long') }),
      successMessage: t('therapy.deletion.done'),
    });
}
