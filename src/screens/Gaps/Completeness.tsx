import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Ring } from '../../components';
import { SPACING } from '../../constants/theme';
import type { GapAnalysis } from '../../diary';
import { useFormatter, useIsLargeText } from '../../hooks';

/** The share of documented days since therapy start. Renders nothing until a whole day has passed. */
export function Completeness({ analysis, ringSize }: { analysis: GapAnalysis; ringSize: number }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const isLargeText = useIsLargeText();
  const { completenessPercent, dayCount, documentedDayCount, missingDayCount } = analysis;
  if (completenessPercent === null) {
    return null;
  }

  return (
    <View accessible style={[styles.container, !isLargeText && styles.row]}>
      <Ring fraction={completenessPercent / 100} size={ringSize} tone="green">
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
          {t('insights.percent', { value: completenessPercent })}
        </AppText>
      </Ring>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {t('insights.gaps.documented', {
            count: dayCount,
            documented: formatCount(documentedDayCount),
            total: formatCount(dayCount),
          })}
        </AppText>
        <AppText variant="secondary">
          {missingDayCount === 0
            ? t('insights.gaps.noneMissing')
            : t('insights.gaps.missing', { count: missingDayCount, missing: formatCount(missingDayCount) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 2 },
});
