import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES, TYPOGRAPHY, type Theme, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks';

export type TextVariant = keyof typeof TYPOGRAPHY;
export type ContentColor = Tone | 'text' | 'secondaryText' | 'disabledText' | 'onAction' | 'onFill';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the variants `secondary` and `caption`, otherwise to `text`. */
  color?: ContentColor;
  isCentered?: boolean;
}

export function getContentColor({ colors, tones }: Theme, color: ContentColor): string {
  const isTone = (name: ContentColor): name is Tone => name in tones;
  return isTone(color) ? tones[color].foreground : colors[color];
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: AppTextProps) {
  const theme = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      android_hyphenationFrequency="normal"
      style={[
        variantStyles[variant],
        { color: getContentColor(theme, color ?? defaultColor) },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
