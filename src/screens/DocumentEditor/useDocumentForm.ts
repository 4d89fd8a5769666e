import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_LENGTHS } from '../../constants/limits';
import { documentSchema, saveDocument, toTimestamp, type DiaryDocument, type DocumentCategory } from '../../diary';
import { createPastDateField, createTextField, useSchemaForm } from '../../forms';
import {
  useCommitDiary,
  useConfirmation,
  useDiscardGuard,
  useFileSelection,
  useFileTask,
  useIsPremium,
  useServices,
  useStore,
  useToday,
} from '../../hooks';
import type { Translate } from '../../i18n';
import { importFile, type PreparedFile } from '../../storage';
import { createId } from '../../utils/createId';

type DocumentDetails = Pick<DiaryDocument, 'title' | 'category' | 'documentDate'>;

/** The title of a document whose title field is blank. */
export function getDefaultTitle(t: Translate, category: DocumentCategory): string {
  return category === 'other' ? t('documents.editor.defaultTitle') : t(`record.documentCategory.${category}`);
}

/** Edits `record`, or adds a document when it is undefined. */
export function useDocumentForm(record: DiaryDocument | undefined, initialCategory: DocumentCategory = 'other') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const store = useStore();
  const today = useToday();
  const isPremium = useIsPremium();
  const commitDiary = useCommitDiary();
  const runFileTask = useFileTask();
  const requestConfirmation = useConfirmation();
  const selection = useFileSelection('document');
  const [newId] = useState(createId);

  const schema = z
    .object({
      title: createTextField(t, MAX_LENGTHS.title),
      category: documentSchema.shape.category,
      documentDate: createPastDateField(t, today, record?.documentDate),
    })
    .transform((details) => ({ ...details, title: details.title || getDefaultTitle(t, details.category) }));
  const form = useSchemaForm(schema, {
    title: record?.title ?? '',
    category: record?.category ?? initialCategory,
    documentDate: record?.documentDate ?? today,
  });
  const closeEditor = useDiscardGuard(form.formState.isDirty || selection.file !== null);

  async function offerTracking() {
    const isAccepted = await requestConfirmation({
      title: t('documents.tracking.title'),
      message: t('documents.tracking.message'),
      confirmLabel: t('documents.tracking.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) {
      navigation.navigate('PrescriptionEditor', { documentId: newId });
    }
  }

  async function addDocument(details: DocumentDetails, file: PreparedFile) {
    const fields = { ...details, id: newId, addedAt: toTimestamp(clock.getNow()) };
    const isSaved = await runFileTask(
      () =>
        importFile(store, file, (diary, fileFields) =>
          saveDocument(diary, { ...fields, ...fileFields }, { isPremium }),
        ),
      t('documents.editor.saved'),
    );
    if (isSaved) {
      closeEditor();
      if (isPremium && details.category === 'prescription') {
        await offerTracking();
      }
    }
  }

  async function updateDocument(updated: DiaryDocument) {
    if (await commitDiary((diary) => saveDocument(diary, updated, { isPremium }), t('documents.editor.saved'))) {
      closeEditor();
    }
  }

  const submitForm = form.handleSubmit(async (details) => {
    if (record) {
      await updateDocument({ ...record, ...details });
    } else if (selection.file) {
      await addDocument(details, selection.file);
    }
  });

  function suggestTitle({ suggestedTitle }: PreparedFile) {
    if (suggestedTitle && form.getValues('title') === '') {
      form.setValue('title', suggestedTitle);
    }
  }

  function removeFile() {
    if (form.getValues('title') === selection.file?.suggestedTitle) {
      form.setValue('title', '');
    }
    selection.clearFile();
  }

  return { form, selection, submitForm, suggestTitle, removeFile };
}
