import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Tone } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks';
import { Touchable } from '../controls/Touchable';

interface CardProps extends PropsWithChildren {
  /** Tints the whole card. */
  tone?: Tone;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  /** Replaces the card's text as the button's accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const toneStyle = tone && { backgroundColor: tones[tone].cardTint, borderColor: tones[tone].tint };
  const cardStyle = [styles.card, toneStyle, style];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
