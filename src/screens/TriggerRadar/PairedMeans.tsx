import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar } from '../../components';
import { RANGES } from '../../constants/limits';
import { SPACING, type Tone } from '../../constants/theme';
import type { TriggerComparison, TriggerGroup } from '../../diary';
import { useFormatter } from '../../hooks';

export const GROUP_TONES = { withFactor: 'orange', withoutFactor: 'accent' } as const satisfies Record<string, Tone>;

/** The mean pain and the day count with the factor, above those without it. */
export function PairedMeans({ comparison }: { comparison: TriggerComparison }) {
  const { t } = useTranslation();
  return (['withFactor', 'withoutFactor'] as const).map((groupName) => (
    <MeanBar
      key={groupName}
      label={t(`insights.triggers.${comparison.factor}.${groupName}`)}
      group={comparison[groupName]}
      tone={GROUP_TONES[groupName]}
    />
  ));
}

function MeanBar({ label, group, tone }: { label: string; group: TriggerGroup; tone: Tone }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  return (
    <View accessible style={styles.mean}>
      <View style={styles.texts}>
        <AppText variant="secondary" style={styles.label}>
          {`${label} · ${t('common.days', { count: group.dayCount })}`}
        </AppText>
        <AppText variant="bodyStrong">{formatDecimal(group.meanPain, 1)}</AppText>
      </View>
      <ProgressBar fraction={group.meanPain / RANGES.pain.max} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  mean: { gap: SPACING.tiny },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  label: { flex: 1 },
});
