import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, PrescriptionField, SheetScreen, TextField } from '../../components';
import { createSessionDraft, saveTherapySession } from '../../diary';
import { toSessionValues, useSchemaForm } from '../../forms';
import { useCommitDiary, useDeleteSession, useDiary, useDiscardGuard, useRetainedRecord, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { createEditorSchema } from './editorSchema';
import { KindField } from './KindField';
import { useSuggestedValues } from './useSuggestedValues';

export function SessionEditor({ route: { params } }: ScreenProps<'SessionEditor'>) {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const commitDiary = useCommitDiary();
  const deleteSession = useDeleteSession();
  const storedSession = useRetainedRecord(diary.therapySessions, params?.sessionId);
  const [initialValues] = useState(() => {
    const date = storedSession?.date ?? params?.date ?? today;
    const session = storedSession ?? createSessionDraft(diary, { id: createId(), date, kind: params?.kind ?? 'mld' });
    return { ...toSessionValues(session), date };
  });

  const form = useSchemaForm(createEditorSchema(t, today, storedSession?.date), initialValues);
  const { control, formState } = form;
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const closeEditor = useDiscardGuard(formState.isDirty);
  useSuggestedValues(form, storedSession);

  const handleSave = form.handleSubmit(async (session) => {
    const kindName = t(`record.therapyKind.${session.kind}`);
    const message = t('therapy.editor.saved', { kind: kindName, minutes: session.durationMin });
    if (await commitDiary((current) => saveTherapySession(current, session), message)) {
      closeEditor();
    }
  });

  async function handleDelete() {
    if (storedSession && (await deleteSession(storedSession))) {
      closeEditor();
    }
  }

  return (
    <SheetScreen
      title={t(storedSession ? 'therapy.editor.editTitle' : 'therapy.editor.newTitle')}
      isSaving={formState.isSubmitting}
      onSave={handleSave}
    >
      <KindField control={control} />
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField
        control={control}
        name="durationMin"
        label={t('therapy.editor.duration')}
        unit={t('therapy.editor.durationUnit')}
        inputMode="numeric"
      />
      {kind === 'mld' && <PrescriptionField control={control} name="prescriptionId" date={date} />}
      <TextField control={control} name="note" label={t('common.note')} isOptional multiline />
      {storedSession && (
        <Button label={t('common.delete')} variant="destructive" icon="trash-can-outline" onPress={handleDelete} />
      )}
    </SheetScreen>
  );
}
