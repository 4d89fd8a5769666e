import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACING, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks';
import { AppText } from './AppText';
import { IconCircle } from './Icon';

interface FeatureRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

export function FeatureRow({ icon, tone, title, description }: FeatureRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} size={44} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
