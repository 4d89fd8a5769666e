import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const FIELD_LABEL_HEIGHT = 48;

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** The panel of `BottomSheet` and `SheetScreen`. Dragging its header down calls `onClose`. */
export function SheetSurface({ title, footer, onClose, children }: SheetProps & { onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { scrollView, content } = useScrollToFocusedInput();

  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const pan = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      // The sheet returns in any case, because a form with unsaved changes may stay open.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { paddingBottom: bottom + SPACING.gap }, slideStyle]}
    >
      <GestureDetector gesture={pan}>
        <View style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <AppText variant="section" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" variant="plain" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <View ref={content} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** The keyboard shortens the sheet, which can leave the focused input outside the visible part. */
function useScrollToFocusedInput() {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (content.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
          scrollView.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_HEIGHT) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);
  return { scrollView, content };
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: SPACING.small, paddingLeft: SPACING.gutter, paddingRight: SPACING.tiny },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADII.round, backgroundColor: colors.track },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 0, marginVertical: 10 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
}));
