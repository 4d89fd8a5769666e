import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findById, listValidPrescriptions, type LocalDate } from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';
import { LabelledChipGroup } from '../fields/ChipField';

/** No record has an empty id. */
const UNLINKED_OPTION = '';

interface PrescriptionFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** The session's date. */
  date: LocalDate;
}

/** A drainage session's link. Offers the prescriptions that are valid on `date`, and one that is linked already. */
export function PrescriptionField<Values extends FieldValues, Output>(props: PrescriptionFieldProps<Values, Output>) {
  const { control, name, date } = props;
  const { field } = useController({ control, name });
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  const linkedId: string | null = field.value;
  const [initialId] = useState(linkedId);

  if (diary.prescriptions.length === 0) {
    return null;
  }
  const validPrescriptions = listValidPrescriptions(diary, date);
  const options = diary.prescriptions.filter(
    (option) => validPrescriptions.includes(option) || option.id === linkedId || option.id === initialId,
  );

  function getOptionLabel(id: string) {
    const option = findById(options, id);
    return option
      ? t('therapy.prescription.option', {
          date: formatRecentDate(option.issuedDate, today),
          count: option.unitsPrescribed,
        })
      : t('therapy.prescription.none');
  }

  return (
    <LabelledChipGroup
      label={t('therapy.prescription.label')}
      hint={validPrescriptions.length === 0 ? t('therapy.prescription.noneValid') : undefined}
      options={[...options.map(({ id }) => id), UNLINKED_OPTION]}
      getLabel={getOptionLabel}
      value={linkedId ?? UNLINKED_OPTION}
      onChange={(id) => field.onChange(id === UNLINKED_OPTION ? null : id)}
    />
  );
}
