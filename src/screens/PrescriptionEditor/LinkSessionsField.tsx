import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../components';
import { findLinkableSessions } from '../../diary';
import { useDiary } from '../../hooks';
import type { PrescriptionControl, PrescriptionSchema } from './prescriptionForm';

interface LinkSessionsFieldProps {
  control: PrescriptionControl;
  schema: PrescriptionSchema;
  prescriptionId: string;
}

/** Offers to link the unlinked drainage sessions of the entered period. Hidden when there is none. */
export function LinkSessionsField({ control, schema, prescriptionId }: LinkSessionsFieldProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { field } = useController({ control, name: 'linkSessions' });
  const { data } = schema.safeParse(useWatch({ control }));
  const count = data ? findLinkableSessions(diary, { ...data, id: prescriptionId }).length : 0;
  if (count === 0) {
    return null;
  }
  return (
    <ToggleRow
      label={t('prescriptions.editor.linkSessions', { count })}
      hint={t('prescriptions.editor.linkSessionsHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
