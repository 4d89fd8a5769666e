import { View } from 'react-native';
import type { BlurSurfaceProps } from '../../src/services';

// Nearly opaque, because Chromium's software renderer leaves the edges of a backdrop unblurred.
const TINTS = { dark: 'rgba(30, 30, 30, 0.94)', light: 'rgba(255, 255, 255, 0.94)' };

export function CssBlurSurface({ style, colorScheme }: BlurSurfaceProps) {
  const blurStyle = { backdropFilter: 'blur(20px) saturate(180%)', backgroundColor: TINTS[colorScheme] };
  return <View style={[style, blurStyle]} />;
}
