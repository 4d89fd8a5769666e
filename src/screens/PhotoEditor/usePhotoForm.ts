import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { deleteProgressPhoto, progressPhotoSchema, saveProgressPhoto, type ProgressPhoto } from '../../diary';
import { createPastDateField, useSchemaForm } from '../../forms';
import {
  useCommitDiary,
  useDeleteRecord,
  useDiscardGuard,
  useFileSelection,
  useFileTask,
  useStore,
  useToday,
} from '../../hooks';
import { importFile, type PreparedFile } from '../../storage';
import { createId } from '../../utils/createId';

type PhotoDetails = Pick<ProgressPhoto, 'date' | 'zone'>;

/** Edits `photo`, or adds one when it is undefined. */
export function usePhotoForm(photo: ProgressPhoto | undefined) {
  const { t } = useTranslation();
  const store = useStore();
  const today = useToday();
  const commitDiary = useCommitDiary();
  const runFileTask = useFileTask();
  const deleteRecord = useDeleteRecord();
  const selection = useFileSelection('photo');
  const [newId] = useState(createId);

  const schema = z.object({ date: createPastDateField(t, today, photo?.date), zone: progressPhotoSchema.shape.zone });
  const form = useSchemaForm(schema, { date: photo?.date ?? today, zone: photo?.zone ?? null });
  const closeEditor = useDiscardGuard(form.formState.isDirty || selection.file !== null);

  function importPhoto(details: PhotoDetails, file: PreparedFile) {
    return importFile(store, file, (diary, { filePath, sizeBytes }) =>
      saveProgressPhoto(diary, { ...details, id: newId, filePath, sizeBytes }),
    );
  }

  async function savePhoto(details: PhotoDetails): Promise<boolean> {
    const { file } = selection;
    if (photo) {
      return commitDiary((diary) => saveProgressPhoto(diary, { ...photo, ...details }), t('photos.editor.saved'));
    }
    return file !== null && runFileTask(() => importPhoto(details, file), t('photos.editor.saved'));
  }

  const submitForm = form.handleSubmit(async (details) => {
    if (await savePhoto(details)) {
      closeEditor();
    }
  });

  async function requestDeletion(id: string) {
    const isDeleted = await deleteRecord((diary) => deleteProgressPhoto(diary, id), {
      title: t('photos.deletion.title'),
      message: t('photos.deletion.message'),
      successMessage: t('photos.deletion.done'),
    });
    if (isDeleted) {
      closeEditor();
    }
  }

  return { form, selection, submitForm, requestDeletion };
}
