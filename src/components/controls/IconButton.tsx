import type { IconName } from '../../constants/icons';
import { RADII, SIZES } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import type { ContentColor } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `circle` stands on the screen's background; `square` and `plain` stand on a card. */
  variant?: 'circle' | 'square' | 'plain';
  color?: ContentColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'circle',
  color,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={isDisabled ? 'disabledText' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADII.round, backgroundColor: colors.card },
  square: { borderRadius: RADII.control, backgroundColor: colors.raised },
  plain: { borderRadius: RADII.round },
}));
