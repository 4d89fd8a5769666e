import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, DateField, FileSourcePicker, SheetScreen, TextField } from '../../components';
import { DOCUMENT_CATEGORIES } from '../../diary';
import { useDiary, useRetainedRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { FileSummary } from './FileSummary';
import { getDefaultTitle, useDocumentForm } from './useDocumentForm';

export function DocumentEditor({ route: { params } }: ScreenProps<'DocumentEditor'>) {
  const { t } = useTranslation();
  const record = useRetainedRecord(useDiary().documents, params?.documentId);
  const { form, selection, submitForm, suggestTitle, removeFile } = useDocumentForm(record, params?.category);
  const { control, formState } = form;
  const category = useWatch({ control, name: 'category' });

  return (
    <SheetScreen
      title={t(record ? 'documents.editor.editTitle' : 'documents.add')}
      isSaving={formState.isSubmitting}
      onSave={submitForm}
    >
      {selection.file && <FileSummary file={selection.file} onRemove={removeFile} />}
      {!record && !selection.file && (
        <FileSourcePicker
          selection={selection}
          error={formState.isSubmitted ? t('documents.editor.fileRequired') : undefined}
          onSelect={suggestTitle}
        />
      )}
      <ChipField
        control={control}
        name="category"
        label={t('documents.editor.category')}
        options={DOCUMENT_CATEGORIES}
        getLabel={(option) => t(`record.documentCategory.${option}`)}
      />
      <TextField
        control={control}
        name="title"
        label={t('documents.editor.title')}
        placeholder={getDefaultTitle(t, category)}
        isOptional
      />
      <DateField control={control} name="documentDate" label={t('documents.editor.date')} />
    </SheetScreen>
  );
}
