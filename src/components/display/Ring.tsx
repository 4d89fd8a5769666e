import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

interface RingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  tone: Tone;
}

/** A progress ring around `children`. The drawing is decorative, so the caller states the value in text. */
export function Ring({ fraction, size, tone, children }: RingProps) {
  const { colors, tones } = useTheme();
  const strokeWidth = Math.max(4, Math.round(size / 10));
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const shownFraction = useSharedValue(0);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, FILL_TIMING));
  }, [fraction, shownFraction]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - shownFraction.get()) }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
