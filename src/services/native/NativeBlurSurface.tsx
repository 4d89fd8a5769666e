import { BlurView } from '@react-native-community/blur';
import { Platform, View } from 'react-native';
import type { BlurSurfaceProps } from '../device';

const BLUR_AMOUNT = 20;

export function NativeBlurSurface({ style, colorScheme, fallbackColor }: BlurSurfaceProps) {
  // The library's Android view crashes when several are mounted and during navigation.
  if (Platform.OS === 'android') {
    return <View style={[style, { backgroundColor: fallbackColor }]} />;
  }
  return (
    <BlurView
      style={style}
      blurType={colorScheme}
      blurAmount={BLUR_AMOUNT}
      reducedTransparencyFallbackColor={fallbackColor}
    />
  );
}
