import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Field, MultipleChipGroup } from '../../components';
import { BODY_ZONES, SWELLING_LEVELS } from '../../diary';
import { PainField, type PainFieldProps } from './PainField';

export function SymptomsCard({ control, onFocusPain }: PainFieldProps) {
  const { t } = useTranslation();
  const { field: swelling } = useController({ control, name: 'swelling' });
  const { field: painZones } = useController({ control, name: 'painZones' });
  return (
    <Card>
      <PainField control={control} onFocusPain={onFocusPain} />
      <Field label={t('quickLog.swelling')}>
        <ChipGroup
          accessibilityLabel={t('quickLog.swelling')}
          options={SWELLING_LEVELS}
          getLabel={(level) => t(`record.swelling.${level}`)}
          value={swelling.value}
          onChange={swelling.onChange}
        />
      </Field>
      <Field label={t('quickLog.painZones')}>
        <MultipleChipGroup
          accessibilityLabel={t('quickLog.painZones')}
          options={BODY_ZONES}
          getLabel={(zone) => t(`record.bodyZone.${zone}`)}
          values={painZones.value}
          onChange={painZones.onChange}
        />
      </Field>
    </Card>
  );
}
