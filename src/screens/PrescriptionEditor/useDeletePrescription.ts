import { useTranslation } from 'react-i18next';
import { deletePrescription } from '../../diary';
import { useDeleteRecord } from '../../hooks';

/** Returns a function that asks for confirmation and resolves with true once the prescription is deleted. */
export function useDeletePrescription(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const deleteRecord = useDeleteRecord();
  return (id) =>
    deleteRecord((diary) => deletePrescription(diary, id), {
      title: t('prescriptions.deletion.title'),
      message: t('prescriptions.deletion.message'),
      successMessage: t('prescriptions.deletion.done'),
    });
}
