import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/theme';
import { SheetSurface, type SheetProps } from './SheetSurface';

/**
 * A sheet for a choice or an explanation. It is open while mounted.
 * Its content renders outside the navigator, so it cannot call navigation hooks. A form belongs in a `SheetScreen`.
 */
export function BottomSheet({ onClose, ...sheetProps }: SheetProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <SheetSurface {...sheetProps} onClose={onClose} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.large },
  container: { maxHeight: '100%', borderRadius: RADII.sheet },
});
