import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Pill } from '../../components';
import { SPACING } from '../../constants/theme';
import type { SymptomComparison } from '../../diary';
import { ComparisonChart } from './ComparisonChart';
import { useFormatMean } from './useEarlyWarnings';

export function ComparisonCard({ comparison }: { comparison: SymptomComparison }) {
  const { t } = useTranslation();
  const formatMean = useFormatMean();
  const { kind, baselineValue, recentValue, isWarning } = comparison;

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText variant="bodyStrong" role="heading">
            {t(`insights.warnings.${kind}.name`)}
          </AppText>
          {isWarning ? (
            <Pill
              tone="amber"
              icon={kind === 'compression' ? 'trending-down' : 'trending-up'}
              label={t(`insights.warnings.${kind}.status`)}
            />
          ) : (
            <Pill tone="green" icon="check" label={t('insights.warnings.noWarning')} />
          )}
        </View>
        <AppText variant="caption">{t(`insights.warnings.${kind}.scale`)}</AppText>
      </View>
      <ComparisonChart comparison={comparison} height={72} />
      <View style={styles.means}>
        <View accessible style={styles.mean}>
          <AppText variant="figure" color="secondaryText">
            {formatMean(kind, baselineValue)}
          </AppText>
          <AppText variant="caption">{t('insights.warnings.baselinePeriod')}</AppText>
        </View>
        <View accessible style={styles.mean}>
          <AppText variant="figure" color={isWarning ? 'amber' : 'text'} style={styles.endAligned}>
            {formatMean(kind, recentValue)}
          </AppText>
          <AppText variant="caption" style={styles.endAligned}>
            {t('insights.warnings.recentPeriod')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  means: { flexDirection: 'row', gap: SPACING.gap },
  mean: { flex: 1 },
  endAligned: { textAlign: 'right' },
});
