import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks';
import { AppText, getContentColor, type ContentColor } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onAction',
  secondary: 'text',
  destructive: 'red',
  text: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** A capsule for headers and notices. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const color = isDisabled ? 'disabledText' : LABEL_COLORS[variant];
  const surfaceStyle = isDisabled && variant !== 'text' ? styles.secondary : styles[variant];

  return (
    <Touchable
      // Without a label, TalkBack keeps announcing "busy" after the button was busy once.
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, surfaceStyle, isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getContentColor(theme, color)} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: SIZES.touchTarget / 2 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  // Translucent, so that it stands out on a tinted card too.
  secondary: { backgroundColor: colors.track },
  destructive: { backgroundColor: tones.red.tint },
  text: { minHeight: SIZES.touchTarget },
}));
