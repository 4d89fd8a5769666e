import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, DateField, Field, FileSourcePicker, SheetScreen, TextField } from '../../components';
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
  const { field: category } = useController({ control, name: 'category' });

  return (
    <SheetScreen
      title={t(record ? 'documents.editor.editTitle' : 'documents.add')}
      footer={<Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      {selection.file && <FileSummary file={selection.file} onRemove={removeFile} />}
      {!record && !selection.file && (
        <FileSourcePicker
          selection={selection}
          error={formState.isSubmitted ? t('documents.editor.fileRequired') : undefined}
          onSelect={suggestTitle}
        />
      )}
      <Field label={t('documents.editor.category')}>
        <ChipGroup
          accessibilityLabel={t('documents.editor.category')}
          options={DOCUMENT_CATEGORIES}
          getLabel={(option) => t(`record.documentCategory.${option}`)}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <TextField
        control={control}
        name="title"
        label={t('documents.editor.title')}
        placeholder={getDefaultTitle(t, category.value)}
        isOptional
      />
      <DateField control={control} name="documentDate" label={t('documents.editor.date')} />
    </SheetScreen>
  );
}
