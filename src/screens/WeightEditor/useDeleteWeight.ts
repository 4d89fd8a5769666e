import { useTranslation } from 'react-i18next';
import { deleteWeightEntry, type WeightEntry } from '../../diary';
import { useCommitDiary, useReadingConfirmations } from '../../hooks';

/** Returns a function that asks first, and resolves with true once the weight is deleted. */
export function useDeleteWeight(): (entry: WeightEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmDeletion } = useReadingConfirmations('kg');
  const commitDiary = useCommitDiary();
  return async ({ id, date, weightKg }) =>
    (await confirmDeletion(t('weight.deleteTitle'), date, weightKg)) &&
    commitDiary((diary) => deleteWeightEntry(diary, id), t('weight.deleted'));
}
