import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field } from '../../components';
import { useDiary, useFormatter, useToday } from '../../hooks';
import type { PrescriptionControl } from './prescriptionForm';

/** Offers the prescription documents that no other prescription uses, newest first. Hidden when there is none. */
export function DocumentField({ control }: { control: PrescriptionControl }) {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const { documents, prescriptions } = useDiary();
  const today = useToday();
  const { field, formState } = useController({ control, name: 'documentId' });

  const usedIds = new Set(prescriptions.map(({ documentId }) => documentId));
  const initialId = formState.defaultValues?.documentId;
  const labelsById = new Map(
    documents
      .filter(({ id, category }) => id === initialId || (category === 'prescription' && !usedIds.has(id)))
      .reverse()
      .map(({ id, title, documentDate }) => [id, `${title} · ${formatRecentDate(documentDate, today)}`]),
  );
  if (labelsById.size === 0) {
    return null;
  }

  const label = t('prescriptions.editor.document');
  return (
    <Field label={label} isOptional>
      <ChipGroup
        accessibilityLabel={label}
        options={[...labelsById.keys()]}
        getLabel={(id) => labelsById.get(id) ?? ''}
        value={field.value}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
      />
    </Field>
  );
}
