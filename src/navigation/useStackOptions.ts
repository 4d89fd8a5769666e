import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Ends before a card's content begins, so that dragging a slider or a chart does not close the screen. */
const SWIPE_BACK_WIDTH = 30;
const SWIPE_DOWN_HEIGHT = 135;

type Presentation = 'card' | 'modal' | 'sheet';

/** Returns the screen options of each presentation. With Reduce Motion, screens fade in place of sliding. */
export function useStackOptions(): Record<Presentation, StackNavigationOptions> {
  const isMotionReduced = useReducedMotion();
  return {
    card: {
      headerShown: false,
      cardStyle: { flex: 1 },
      gestureResponseDistance: SWIPE_BACK_WIDTH,
      ...(isMotionReduced && { animation: 'fade' }),
    },
    modal: {
      animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
      gestureDirection: 'vertical',
      gestureResponseDistance: SWIPE_DOWN_HEIGHT,
    },
    // `SheetSurface` slides and handles the swipe itself.
    sheet: { presentation: 'transparentModal', animation: 'fade', gestureEnabled: false, cardOverlayEnabled: false },
  };
}
