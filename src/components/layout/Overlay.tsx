import { useEffect, useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, type ModalProps } from 'react-native-paper';
import { createRequiredContext } from '../../hooks/createRequiredContext';

const [OverlayCountContext, useSetOverlayCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('OverlayCount');

/** Draws each `Overlay` above `children`, which it hides from screen readers meanwhile. Paper's `Modal` does not. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

type OverlayProps = Pick<ModalProps, 'children' | 'onDismiss' | 'style' | 'contentContainerStyle'>;

/** Modal content on a backdrop, open while mounted. The backdrop and Android Back call `onDismiss`. */
export function Overlay(modalProps: OverlayProps) {
  const { t } = useTranslation();
  const setOverlayCount = useSetOverlayCount();
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Modal visible overlayAccessibilityLabel={t('common.dismiss')} {...modalProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
