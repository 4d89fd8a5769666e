import { useTranslation } from 'react-i18next';
import { deleteMeasurement, deleteWeightEntry, type LocalDate, type Measurement, type WeightEntry } from '../diary';
import { useBodyFormatter, type BodyUnit } from './useBodyFormatter';
import { useDeleteRecord } from './useDeleteRecord';
import { useFormatter } from './useLocalization';

/** Each function asks for confirmation and resolves with true once the record is deleted. */
export function useDeleteReading() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useBodyFormatter();
  const deleteRecord = useDeleteRecord();

  function describeDeletion(date: LocalDate, value: number, unit: BodyUnit) {
    return t('weight.deleteMessage', { amount: formatAmount(value, unit), date: formatDate(date, 'long') });
  }

  return {
    deleteWeight: ({ id, date, weightKg }: WeightEntry) =>
      deleteRecord((diary) => deleteWeightEntry(diary, id), {
        title: t('weight.deleteTitle'),
        message: describeDeletion(date, weightKg, 'kg'),
        successMessage: t('weight.deleted'),
      }),
    deleteMeasurement: ({ id, date, circumferenceCm }: Measurement) =>
      deleteRecord((diary) => deleteMeasurement(diary, id), {
        title: t('weight.measurements.deleteTitle'),
        message: describeDeletion(date, circumferenceCm, 'cm'),
        successMessage: t('weight.measurements.deleted'),
      }),
  };
}
