import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconCircle, Pill } from '../../components';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import type { IncompleteTrigger, TriggerComparison, TriggerFactor } from '../../diary';
import { useFormatter, useIsLargeText } from '../../hooks';
import { PairedMeans } from './PairedMeans';
import { describeMissingDays, subtractRoundedMeans } from './useTriggerRadar';

const FACTOR_ICONS: Record<TriggerFactor, IconName> = {
  period: 'water-outline',
  hotDay: 'white-balance-sunny',
  shortWear: 'timer-sand',
};

interface FactorCardProps {
  result: TriggerComparison | IncompleteTrigger;
  isStrongestLink: boolean;
}

export function FactorCard({ result, isStrongestLink }: FactorCardProps) {
  const { t } = useTranslation();
  const { formatDifference } = useFormatter();
  const isLargeText = useIsLargeText();
  const tone = isStrongestLink ? 'orange' : 'grey';

  return (
    <Card>
      <View style={[styles.header, !isLargeText && styles.row]}>
        {!isLargeText && <IconCircle icon={FACTOR_ICONS[result.factor]} tone={tone} size={32} />}
        <AppText variant="bodyStrong" role="heading" style={!isLargeText && styles.title}>
          {t(`insights.triggers.${result.factor}.name`)}
        </AppText>
        {result.hasEnoughData && (
          <Pill
            tone={tone}
            label={t('insights.triggers.difference', { difference: formatDifference(subtractRoundedMeans(result), 1) })}
          />
        )}
      </View>
      {result.hasEnoughData ? (
        <PairedMeans comparison={result} />
      ) : (
        <AppText variant="secondary">{describeMissingDays(t, result)}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
