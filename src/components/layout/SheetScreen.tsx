import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { SheetSurface, type SheetProps } from './SheetSurface';

/** A form in a sheet. It is a route, so that Back, the backdrop and a swipe all pass through `useDiscardGuard`. */
export function SheetScreen(sheetProps: SheetProps) {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { backdrop } = useTheme().colors;
  const closeSheet = () => navigation.goBack();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { paddingTop: top + SPACING.small, backgroundColor: backdrop }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <SheetSurface {...sheetProps} onClose={closeSheet} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'flex-end' } });
