import { View } from 'react-native';
import { RADII, type Tone } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** Makes the bar a progress indicator for screen readers. Omit it where text beside the bar states the value. */
  accessibilityLabel?: string;
}

export function ProgressBar({ fraction, tone = 'accent', accessibilityLabel }: ProgressBarProps) {
  const styles = useStyles();
  const { fill } = useTheme().tones[tone];
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const accessibilityProps = accessibilityLabel && {
    accessible: true,
    role: 'progressbar' as const,
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View {...accessibilityProps} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fill }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADII.round, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADII.round },
}));
