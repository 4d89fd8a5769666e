import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../constants/theme';

/** Below this width, measured in unscaled text points, side-by-side text no longer fits. */
const MIN_ROW_LAYOUT_WIDTH = 280;

/** Returns the height that the floating tab bar or, outside the tabs, the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

/** Returns the padding of scrolling content, which keeps its last row clear of the tab bar and the add button. */
export function useContentPadding({ hasAddButton = false } = {}): ViewStyle {
  const addButtonHeight = hasAddButton ? SIZES.addButton + SPACING.gutter : 0;
  return {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
    paddingBottom: useBottomInset() + addButtonHeight + SPACING.gutter,
  };
}

/** True when the text is so large for this screen that a row of texts must become a column. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
