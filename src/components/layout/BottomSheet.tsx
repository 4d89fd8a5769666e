import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { Overlay } from './Overlay';
import { SheetSurface, type SheetProps } from './SheetSurface';

/**
 * A sheet for a choice or an explanation. It is open while mounted.
 * Its content renders outside the navigator, so it cannot call navigation hooks. A form belongs in a `SheetScreen`.
 */
export function BottomSheet({ onClose, ...sheetProps }: SheetProps & { onClose: () => void }) {
  return (
    <Overlay onDismiss={onClose} style={styles.wrapper} contentContainerStyle={styles.container}>
      <SheetSurface {...sheetProps} onClose={onClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.large },
  container: { maxHeight: '100%', borderRadius: RADII.sheet },
});
