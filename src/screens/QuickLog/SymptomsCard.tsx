import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChipField, Field, MultipleChipGroup } from '../../components';
import { BODY_ZONES, SWELLING_LEVELS } from '../../diary';
import { PainField, type PainFieldProps } from './PainField';

export function SymptomsCard({ control, onFocusPain }: PainFieldProps) {
  const { t } = useTranslation();
  const { field: painZones } = useController({ control, name: 'painZones' });
  return (
    <Card>
      <PainField control={control} onFocusPain={onFocusPain} />
      <ChipField
        control={control}
        name="swelling"
        label={t('quickLog.swelling')}
        options={SWELLING_LEVELS}
        getLabel={(level) => t(`record.swelling.${level}`)}
      />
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
