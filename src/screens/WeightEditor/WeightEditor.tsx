import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, DateField, SheetScreen, TextField } from '../../components';
import { RANGES } from '../../constants/limits';
import { findConflictingWeightEntry, saveWeightEntry } from '../../diary';
import { createDecimalField, createPastDateField, useSchemaForm } from '../../forms';
import {
  useBodyFormatter,
  useCommitDiary,
  useDeleteReading,
  useDiary,
  useDiscardGuard,
  useFormatter,
  useReplacementConfirmation,
  useRetainedRecord,
  useToday,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';

export function WeightEditor({ route }: ScreenProps<'WeightEditor'>) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { formatAmount } = useBodyFormatter();
  const confirmReplacement = useReplacementConfirmation('kg');
  const commitDiary = useCommitDiary();
  const { deleteWeight } = useDeleteReading();
  const diary = useDiary();
  const today = useToday();
  const storedEntry = useRetainedRecord(diary.weightEntries, route.params?.weightId);
  const [id] = useState(() => storedEntry?.id ?? createId());

  const { control, handleSubmit, formState } = useSchemaForm(
    z.object({
      weightKg: createDecimalField(t, RANGES.weightKg),
      date: createPastDateField(t, today, storedEntry?.date),
    }),
    { weightKg: storedEntry ? formatDecimal(storedEntry.weightKg) : '', date: storedEntry?.date ?? today },
  );
  const closeEditor = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async ({ date, weightKg }) => {
    const entry = { id, date, weightKg };
    const conflict = findConflictingWeightEntry(diary, entry);
    if (conflict && !(await confirmReplacement(t('weight.replaceTitle'), date, conflict.weightKg, weightKg))) {
      return;
    }
    const message = t('weight.saved', { amount: formatAmount(weightKg, 'kg') });
    if (await commitDiary((current) => saveWeightEntry(current, entry), message)) {
      closeEditor();
    }
  });

  async function handleDelete() {
    if (storedEntry && (await deleteWeight(storedEntry))) {
      closeEditor();
    }
  }

  return (
    <SheetScreen
      title={t(storedEntry ? 'weight.edit' : 'weight.add')}
      isSaving={formState.isSubmitting}
      onSave={handleSave}
    >
      <TextField
        control={control}
        name="weightKg"
        label={t('weight.title')}
        unit="kg"
        inputMode="decimal"
        autoFocus={!storedEntry}
      />
      <DateField control={control} name="date" label={t('common.date')} />
      {storedEntry && (
        <Button label={t('common.delete')} variant="destructive" icon="trash-can-outline" onPress={handleDelete} />
      )}
    </SheetScreen>
  );
}
