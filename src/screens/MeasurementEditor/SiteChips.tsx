import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components';
import { MEASUREMENT_SITES, type MeasurementSite } from '../../diary';

interface SiteChipsProps {
  value: MeasurementSite;
  onChange: (site: MeasurementSite) => void;
}

export function SiteChips(props: SiteChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      accessibilityLabel={t('weight.measurements.site')}
      options={MEASUREMENT_SITES}
      getLabel={(site) => t(`record.measurementSite.${site}`)}
      {...props}
    />
  );
}
