import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps) {
  const { tint } = useTheme().tones[tone];
  return (
    <View style={styles.bounds}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, without overriding the alignment of a row.
  bounds: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
