import { useTranslation } from 'react-i18next';
import { deletePrescription } from '../../diary';
import { useCommitDiary, useConfirmation } from '../../hooks';

/** Returns a function that asks for confirmation, and resolves with true once the prescription is deleted. */
export function useDeletePrescription(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const commitDiary = useCommitDiary();
  return async (id) => {
    const isConfirmed = await requestConfirmation({
      title: t('prescriptions.deletion.title'),
      message: t('prescriptions.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && commitDiary((diary) => deletePrescription(diary, id), t('prescriptions.deletion.done'));
  };
}
