import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { IconName } from '../../constants/icons';
import { RADII, SIZES, SPACING, type Tone } from '../../constants/theme';
import { createThemedStyles, useIsLargeText, useServices } from '../../hooks';
import { AppText, type TextVariant } from '../display/AppText';
import { IconCircle } from '../display/Icon';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const THUMB_INSET = 3;

interface ToggleRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  labelVariant?: TextVariant;
  icon?: IconName;
  tone?: Tone;
  /** Adds the padding of a `ListRow`, for use inside a `ListGroup`. */
  isListRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled switch whose whole row is the touch target. */
export function ToggleRow(props: ToggleRowProps) {
  const { label, value, onChange, hint, labelVariant = 'bodyStrong', icon, tone, isListRow, style } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0, { duration: 150 }) }],
  }));

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={handlePress}
      style={[styles.row, isListRow && styles.listRow, style]}
    >
      {icon && !isLargeText && <IconCircle icon={icon} tone={tone} size={36} />}
      <View style={styles.texts}>
        <AppText variant={labelVariant}>{label}</AppText>
        {hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: SIZES.touchTarget },
  listRow: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
  texts: { flex: 1 },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADII.round, backgroundColor: colors.disabledText },
  activeTrack: { backgroundColor: tones.green.fill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round, backgroundColor: colors.onAction },
}));
