import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type Theme, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks';

export type TextVariant = keyof typeof TYPOGRAPHY;
export type ContentColor = Tone | 'text' | 'secondaryText' | 'disabledText' | 'onAction' | 'onFill';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the variants `secondary` and `caption`, otherwise to `text`. */
  color?: ContentColor;
  isCentered?: boolean;
}

/** Text that is large already grows less, so that a long German word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.3, figure: 1.5, section: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

export function getContentColor({ colors, tones }: Theme, color: ContentColor): string {
  const isTone = (name: ContentColor): name is Tone => name in tones;
  return isTone(color) ? tones[color].foreground : colors[color];
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: AppTextProps) {
  const theme = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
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
