import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar } from '../../components';
import { SPACING } from '../../constants/theme';
import type { ZoneFrequency } from '../../diary';
import { TREND_ICONS, ZONE_TONE } from './zoneAppearance';

/** One row of the ranking. */
export function ZoneBar({ frequency: { zone, dayCount, percent, trend } }: { frequency: ZoneFrequency }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="label">{t(`record.bodyZone.${zone}`)}</AppText>
          <AppText variant="secondary">{t('common.days', { count: dayCount })}</AppText>
        </View>
        <ProgressBar fraction={percent / 100} tone={ZONE_TONE} />
      </View>
      {trend && <Icon name={TREND_ICONS[trend].icon} size={20} color={TREND_ICONS[trend].tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  content: { flex: 1, gap: SPACING.tiny },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.small },
});
