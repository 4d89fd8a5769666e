import { useTranslation } from 'react-i18next';
import { deleteMeasurement, type Measurement } from '../../diary';
import { useCommitDiary, useReadingConfirmations } from '../../hooks';

/** Returns a function that asks first, and resolves with true once the measurement is deleted. */
export function useDeleteMeasurement(): (measurement: Measurement) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmDeletion } = useReadingConfirmations('cm');
  const commitDiary = useCommitDiary();
  return async ({ id, date, circumferenceCm }) =>
    (await confirmDeletion(t('weight.measurements.deleteTitle'), date, circumferenceCm)) &&
    commitDiary((diary) => deleteMeasurement(diary, id), t('weight.measurements.deleted'));
}
