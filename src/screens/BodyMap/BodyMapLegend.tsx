import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../../components';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { getZoneOpacity, TREND_ICONS, ZONE_TONE } from './zoneAppearance';

const SWATCH_PERCENTS = [0, 25, 50, 75, 100];

export function BodyMapLegend({ hasTrends }: { hasTrends: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.item}>
        <AppText variant="caption">{t('insights.bodyMap.rarely')}</AppText>
        {SWATCH_PERCENTS.map((percent) => (
          <View key={percent} style={[styles.swatch, { opacity: getZoneOpacity(percent) }]} />
        ))}
        <AppText variant="caption">{t('insights.bodyMap.daily')}</AppText>
      </View>
      {hasTrends && (
        <View style={styles.trends}>
          {(['up', 'down'] as const).map((trend) => (
            <View key={trend} style={styles.item}>
              <Icon name={TREND_ICONS[trend].icon} size={14} color={TREND_ICONS[trend].tone} />
              <AppText variant="caption">{t(`insights.bodyMap.trendLabels.${trend}`)}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  legend: { alignItems: 'center', gap: SPACING.tiny },
  trends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.gutter },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  swatch: { width: 14, height: 8, borderRadius: 3, backgroundColor: tones[ZONE_TONE].fill },
}));
