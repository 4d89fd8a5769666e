import { createContext, useContext, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createThemedStyles, useContentPadding } from '../../hooks';

interface ScreenProps extends PropsWithChildren {
  /** Stays in place while the content scrolls. */
  header?: ReactNode;
}

/** True in a screen's first render. It draws only the header, so that its transition starts at once. */
export const ScreenOpeningContext = createContext(false);

/** The background and top safe area. For a screen whose content is a virtualized list. */
export function Screen({ header, children }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const isOpening = useContext(ScreenOpeningContext);
  return (
    <View style={[useStyles().screen, { paddingTop: top }]}>
      {header}
      {!isOpening && children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** An `AddButton`, which floats over the content. */
  addButton?: ReactNode;
}

export function ScrollScreen({ header, addButton, children }: ScrollScreenProps) {
  const styles = useStyles();
  const contentPadding = useContentPadding({ hasAddButton: Boolean(addButton) });
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>{children}</ScrollView>
      {addButton}
    </Screen>
  );
}

interface FormScreenProps extends ScreenProps {
  /** The main action. It is pinned to the bottom and rises with the keyboard. */
  footer: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** For screens outside the tabs. The focused field scrolls clear of the keyboard and the footer. */
export function FormScreen({ header, footer, scrollViewRef, children }: FormScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.large}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, styles.formContent]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
        style={[styles.footer, { paddingBottom: bottom + SPACING.gap }]}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.gap },
  formContent: { flexGrow: 1, padding: SPACING.gutter, paddingTop: SPACING.tiny },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
