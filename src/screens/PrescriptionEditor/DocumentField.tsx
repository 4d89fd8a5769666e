import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components';
import { useDiary, useFormatter, useToday } from '../../hooks';
import type { PrescriptionControl } from './prescriptionForm';

/** Offers the prescription documents that no other prescription uses, newest first. Hidden when there is none. */
export function DocumentField({ control }: { control: PrescriptionControl }) {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const { documents, prescriptions } = useDiary();
  const today = useToday();
  const { defaultValues } = useFormState({ control });

  const usedIds = new Set(prescriptions.map(({ documentId }) => documentId));
  const initialId = defaultValues?.documentId;
  const labelsById = new Map(
    documents
      .filter(({ id, category }) => id === initialId || (category === 'prescription' && !usedIds.has(id)))
      .reverse()
      .map(({ id, title, documentDate }) => [id, `${title} · ${formatRecentDate(documentDate, today)}`]),
  );
  if (labelsById.size === 0) {
    return null;
  }

  return (
    <ChipField
      control={control}
      name="documentId"
      label={t('prescriptions.editor.document')}
      isOptional
      options={[...labelsById.keys()]}
      getLabel={(id) => labelsById.get(id) ?? ''}
    />
  );
}
