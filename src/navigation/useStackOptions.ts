import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

type Presentation = 'card' | 'modal' | 'sheet';

/** Returns the screen options of each presentation. With Reduce Motion, screens fade in place of sliding. */
export function useStackOptions(): Record<Presentation, StackNavigationOptions> {
  const isMotionReduced = useReducedMotion();
  return {
    card: { headerShown: false, cardStyle: { flex: 1 }, ...(isMotionReduced && { animation: 'fade' }) },
    modal: { animation: isMotionReduced ? 'fade' : 'slide_from_bottom', gestureDirection: 'vertical' },
    // `SheetSurface` slides and handles the swipe itself.
    sheet: { presentation: 'transparentModal', animation: 'fade', gestureEnabled: false, cardOverlayEnabled: false },
  };
}
