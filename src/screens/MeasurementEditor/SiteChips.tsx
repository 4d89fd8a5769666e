import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components';
import { MEASUREMENT_SITES, type MeasurementSite } from '../../diary';
import { useIsLargeText } from '../../hooks';

interface SiteChipsProps {
  value: MeasurementSite;
  onChange: (site: MeasurementSite) => void;
}

/** Two columns, so that each left site stands beside its right one. */
export function SiteChips({ value, onChange }: SiteChipsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={t('weight.measurements.site')} style={styles.grid}>
      {MEASUREMENT_SITES.map((site) => (
        <Chip
          key={site}
          role="radio"
          label={t(`record.measurementSite.${site}`)}
          isSelected={site === value}
          onPress={() => onChange(site)}
          style={[styles.chip, !isLargeText && styles.halfWidth]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
});
