import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, SheetScreen, TextField } from '../../components';
import { savePrescription, shiftMonths } from '../../diary';
import { useSchemaForm } from '../../forms';
import { useCommitDiary, useDiary, useDiscardGuard, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { DocumentField } from './DocumentField';
import { LinkSessionsField } from './LinkSessionsField';
import { createNewValues, createPrescriptionSchema, toFormValues } from './prescriptionForm';
import { useDeletePrescription } from './useDeletePrescription';

/** With a `documentId`, it edits the document's prescription, or starts one from the document. */
export function PrescriptionEditor({ route }: ScreenProps<'PrescriptionEditor'>) {
  const { prescriptionId, documentId } = route.params ?? {};
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const commitDiary = useCommitDiary();
  const deletePrescription = useDeletePrescription();

  // Not `useRetainedRecord`: after a save, a lookup by `documentId` would find the new prescription.
  const [storedPrescription] = useState(() =>
    diary.prescriptions.find((other) => other.id === prescriptionId || other.documentId === documentId),
  );
  const [id] = useState(() => storedPrescription?.id ?? createId());
  const [initialValues] = useState(() =>
    storedPrescription ? toFormValues(storedPrescription) : createNewValues(diary, today, documentId ?? null),
  );
  const schema = useMemo(() => createPrescriptionSchema(t, today, initialValues.issuedDate), [t, today, initialValues]);
  const { control, handleSubmit, formState, getValues, trigger } = useSchemaForm(schema, initialValues);
  const closeEditor = useDiscardGuard(formState.isDirty);

  // The form validates only the changed field, but `validUntil` also depends on `issuedDate`.
  const issuedDate = useWatch({ control, name: 'issuedDate' });
  useEffect(() => {
    if (getValues('validUntil') !== null) {
      trigger('validUntil');
    }
  }, [issuedDate, getValues, trigger]);

  const handleSave = handleSubmit(async ({ linkSessions, ...values }) => {
    const isSaved = await commitDiary(
      (current) => savePrescription(current, { id, ...values }, { linkSessions }),
      t('prescriptions.editor.saved'),
    );
    if (isSaved) {
      closeEditor();
    }
  });

  async function handleDelete() {
    if (await deletePrescription(id)) {
      closeEditor();
    }
  }

  return (
    <SheetScreen
      title={t(storedPrescription ? 'prescriptions.editor.editTitle' : 'prescriptions.editor.addTitle')}
      isSaving={formState.isSubmitting}
      onSave={handleSave}
    >
      <TextField control={control} name="unitsPrescribed" label={t('prescriptions.editor.units')} inputMode="numeric" />
      <DateField control={control} name="issuedDate" label={t('prescriptions.editor.issuedDate')} />
      <DateField
        control={control}
        name="validUntil"
        label={t('prescriptions.editor.validUntil')}
        hint={t('prescriptions.editor.validUntilHint')}
        allowsFuture
        initialPickerDate={shiftMonths(issuedDate, 3)}
      />
      <DocumentField control={control} />
      <LinkSessionsField control={control} schema={schema} prescriptionId={id} />
      {storedPrescription && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('prescriptions.deletion.action')}
          onPress={handleDelete}
        />
      )}
    </SheetScreen>
  );
}
