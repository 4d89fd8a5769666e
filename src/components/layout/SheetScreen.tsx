import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Button } from '../controls/Button';
import { SheetSurface, type SheetProps } from './SheetSurface';

interface SheetScreenProps extends Omit<SheetProps, 'footer'> {
  isSaving: boolean;
  onSave: () => void;
}

/**
 * A form in a sheet, above a pinned Save button.
 * It is a route, so that Back, the backdrop and a swipe all pass through `useDiscardGuard`.
 */
export function SheetScreen({ isSaving, onSave, ...sheetProps }: SheetScreenProps) {
  const { t } = useTranslation();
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
      <SheetSurface
        {...sheetProps}
        footer={<Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />}
        onClose={closeSheet}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'flex-end' } });
