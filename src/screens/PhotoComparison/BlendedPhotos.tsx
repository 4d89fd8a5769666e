import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { StoredImage } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import type { ProgressPhoto } from '../../diary';
import { createThemedStyles } from '../../hooks';

/** The aspect ratio of a phone's camera in portrait orientation. */
const FRAME_ASPECT_RATIO = 3 / 4;
/** Leaves room for the slider without scrolling. */
const MAX_WINDOW_HEIGHT_SHARE = 0.62;
/** Each photo fits into a box this wide, which the frame crops, so that every photo fills exactly the same height. */
const WIDEST_ASPECT_RATIO = 2.4;
const MIN_SCALE = 0.5;
const MAX_SCALE = 2;

interface BlendedPhotosProps {
  before: ProgressPhoto;
  after: ProgressPhoto;
  /** The opacity of `after`. */
  blend: SharedValue<number>;
}

/** Both photos at one height around one centre. Two fingers move and scale the later one; one finger scrolls. */
export function BlendedPhotos({ before, after, blend }: BlendedPhotosProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const frameWidth = windowSize.width - 2 * SPACING.gutter;
  const height = Math.round(Math.min(frameWidth / FRAME_ASPECT_RATIO, windowSize.height * MAX_WINDOW_HEIGHT_SHARE));
  const imageStyle = [styles.image, { height, width: height * WIDEST_ASPECT_RATIO }];
  const maxOffset = height / 3;

  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE)),
  });
  const pan = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clamp(offsetX.get() + changeX, -maxOffset, maxOffset));
      offsetY.set(clamp(offsetY.get() + changeY, -maxOffset, maxOffset));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  const blendStyle = useAnimatedStyle(() => ({ opacity: blend.get() }));
  const alignmentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={t('photos.comparison.image')} style={[styles.frame, { height }]}>
        <View style={styles.layer}>
          <StoredImage filePath={before.filePath} resizeMode="contain" style={imageStyle} />
        </View>
        {/* Android otherwise applies the opacity to the background and the photo separately, which dims the blend. */}
        <Animated.View testID="after-photo" needsOffscreenAlphaCompositing style={[styles.layer, blendStyle]}>
          <Animated.View style={alignmentStyle}>
            <StoredImage filePath={after.filePath} resizeMode="contain" style={imageStyle} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  image: { backgroundColor: colors.card },
}));
