import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SIZES } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { createAdjustableProps, type AdjustableValue } from './adjustableProps';

export const SLIDER_THUMB_SIZE = 28;
const DRAG_ACTIVATION_DISTANCE = 6;

interface SliderProps extends AdjustableValue {
  /** Follows the finger from 0 to 1 on the UI thread, for a caller that animates with the slider. */
  position?: SharedValue<number>;
  /** Drawn inside the track. */
  trackFill?: ReactNode;
  /** Drawn below the track, inside the touch area. */
  scale?: ReactNode;
}

/** A tap or a drag sets the value. While the value is null the slider has no thumb. */
export function Slider({ position: callerPosition, trackFill, scale, ...adjustable }: SliderProps) {
  const { value, range, step = 1, onChange } = adjustable;
  const { min, max } = range;
  const styles = useStyles();
  const valueFraction = ((value ?? min) - min) / (max - min);
  const ownPosition = useSharedValue(valueFraction);
  const position = callerPosition ?? ownPosition;
  const travel = useSharedValue(0);
  const reportedValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      reportedValue.set(value);
      position.set(valueFraction);
    }
  }, [value, valueFraction, position, reportedValue, isDragging]);

  function moveThumb(x: number, isFinal: boolean) {
    'worklet';
    const fraction = clamp((x - SLIDER_THUMB_SIZE / 2) / Math.max(1, travel.get()), 0, 1);
    const steppedValue = min + Math.round((fraction * (max - min)) / step) * step;
    isDragging.set(!isFinal);
    position.set(isFinal ? (steppedValue - min) / (max - min) : fraction);
    if (steppedValue !== reportedValue.get()) {
      reportedValue.set(steppedValue);
      scheduleOnRN(onChange, steppedValue);
    }
  }

  const pan = usePanGesture({
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => moveThumb(x, false),
    onDeactivate: ({ x }) => moveThumb(x, true),
  });
  const tap = useTapGesture({
    maxDistance: 2 * DRAG_ACTIVATION_DISTANCE,
    maxDuration: 5000,
    onActivate: ({ x }) => moveThumb(x, true),
  });
  const gesture = useCompetingGestures(pan, tap);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * travel.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps(adjustable)}
        onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.width - SLIDER_THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.trackArea}>
          <View style={styles.track}>{trackFill}</View>
          {value !== null && <Animated.View style={[styles.thumb, thumbStyle]} />}
        </View>
        {scale}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  slider: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  trackArea: { height: SLIDER_THUMB_SIZE + 4, justifyContent: 'center' },
  track: {
    height: 8,
    marginHorizontal: SLIDER_THUMB_SIZE / 2 - 4,
    borderRadius: RADII.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  thumb: {
    position: 'absolute',
    width: SLIDER_THUMB_SIZE,
    height: SLIDER_THUMB_SIZE,
    borderRadius: RADII.round,
    borderWidth: 1.5,
    // Outlines the white thumb on the light theme's white card.
    borderColor: colorScheme === 'light' ? colors.secondaryText : colors.onAction,
    backgroundColor: colors.onAction,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
