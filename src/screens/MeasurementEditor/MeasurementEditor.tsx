import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, DateField, Field, SheetScreen, TextField } from '../../components';
import { RANGES } from '../../constants/limits';
import { findConflictingMeasurement, MEASUREMENT_SITES, saveMeasurement } from '../../diary';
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
import { SiteChips } from './SiteChips';

export function MeasurementEditor({ route: { params } }: ScreenProps<'MeasurementEditor'>) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { formatAmount } = useBodyFormatter();
  const confirmReplacement = useReplacementConfirmation('cm');
  const commitDiary = useCommitDiary();
  const { deleteMeasurement } = useDeleteReading();
  const diary = useDiary();
  const today = useToday();
  const storedMeasurement = useRetainedRecord(diary.measurements, params?.measurementId);
  const [id] = useState(() => storedMeasurement?.id ?? createId());

  const { control, handleSubmit, formState } = useSchemaForm(
    z.object({
      site: z.enum(MEASUREMENT_SITES),
      circumferenceCm: createDecimalField(t, RANGES.circumferenceCm),
      date: createPastDateField(t, today, storedMeasurement?.date),
    }),
    {
      site: storedMeasurement?.site ?? params?.site ?? 'waist',
      circumferenceCm: storedMeasurement ? formatDecimal(storedMeasurement.circumferenceCm) : '',
      date: storedMeasurement?.date ?? today,
    },
  );
  const { field: siteField } = useController({ control, name: 'site' });
  const closeEditor = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async ({ date, site, circumferenceCm }) => {
    const measurement = { id, date, site, circumferenceCm };
    const conflict = findConflictingMeasurement(diary, measurement);
    const replaceTitle = t('weight.measurements.replaceTitle');
    if (conflict && !(await confirmReplacement(replaceTitle, date, conflict.circumferenceCm, circumferenceCm))) {
      return;
    }
    const message = t('weight.measurements.saved', {
      site: t(`record.measurementSite.${site}`),
      amount: formatAmount(circumferenceCm, 'cm'),
    });
    if (await commitDiary((current) => saveMeasurement(current, measurement), message)) {
      closeEditor();
    }
  });

  async function handleDelete() {
    if (storedMeasurement && (await deleteMeasurement(storedMeasurement))) {
      closeEditor();
    }
  }

  return (
    <SheetScreen
      title={t(storedMeasurement ? 'weight.measurements.edit' : 'weight.measurements.add')}
      isSaving={formState.isSubmitting}
      onSave={handleSave}
    >
      <Field label={t('weight.measurements.site')}>
        <SiteChips value={siteField.value} onChange={siteField.onChange} />
      </Field>
      <TextField
        control={control}
        name="circumferenceCm"
        label={t('weight.measurements.circumference')}
        hint={t('weight.measurements.hint')}
        unit="cm"
        inputMode="decimal"
      />
      <DateField control={control} name="date" label={t('common.date')} />
      {storedMeasurement && (
        <Button label={t('common.delete')} variant="destructive" icon="trash-can-outline" onPress={handleDelete} />
      )}
    </SheetScreen>
  );
}
