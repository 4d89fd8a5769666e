import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, ProgressBar } from '../../components';
import { SPACING } from '../../constants/theme';
import type { ChecklistItem } from '../../diary';
import { TitleAndValue } from './TitleAndValue';

const STATE_ICONS = {
  empty: { name: 'circle-outline', color: 'secondaryText' },
  partial: { name: 'circle-slice-4', color: 'amber' },
  complete: { name: 'check-circle', color: 'green' },
} as const;

interface ChecklistRowProps {
  item: ChecklistItem;
  title: string;
  value?: string;
  hint: string;
  onPress: () => void;
}

export function ChecklistRow({ item: { state, score }, title, value, hint, onPress }: ChecklistRowProps) {
  const { t } = useTranslation();
  const accessibilityLabel = [title, value, hint, t(`checklist.state.${state}`)].filter(Boolean).join(', ');
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.card}>
      <Icon size={26} {...STATE_ICONS[state]} />
      <View style={styles.texts}>
        <TitleAndValue title={title} value={value} />
        {score > 0 && score < 1 && <ProgressBar fraction={score} tone="amber" />}
        <AppText variant="secondary">{hint}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 14 },
  texts: { flex: 1, gap: SPACING.tiny + 2, paddingTop: 2 },
});
