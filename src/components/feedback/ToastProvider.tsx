import { useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, ToastContext, type Toast } from '../../hooks';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

const HEADER_HEIGHT = 62;

const KINDS = {
  success: { icon: 'check-circle', color: 'green', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'red', durationMs: 8000 },
} as const;

interface ToastMessage {
  sequenceNumber: number;
  kind: keyof typeof KINDS;
  text: string;
}

/** Shows toasts below the header, where they cover neither Back nor Save and the keyboard cannot cover them. */
export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  const toast = useMemo<Toast>(() => {
    let sequenceNumber = 0;
    function showMessage(kind: ToastMessage['kind'], text: string) {
      AccessibilityInfo.announceForAccessibility(text);
      setMessage({ sequenceNumber: ++sequenceNumber, kind, text });
    }
    return { showSuccess: (text) => showMessage('success', text), showError: (text) => showMessage('error', text) };
  }, []);

  return (
    <ToastContext value={toast}>
      {children}
      <View style={styles.layer}>{message && <ToastSnackbar key={message.sequenceNumber} message={message} />}</View>
    </ToastContext>
  );
}

function ToastSnackbar({ message }: { message: ToastMessage }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const { icon, color, durationMs } = KINDS[message.kind];
  return (
    <Snackbar
      visible={isVisible}
      duration={durationMs}
      onDismiss={() => setIsVisible(false)}
      accessibilityLiveRegion="none"
      wrapperStyle={[styles.wrapper, { top: top + HEADER_HEIGHT }]}
      style={styles.snackbar}
    >
      <View role="status" style={styles.content}>
        <Icon name={icon} color={color} />
        <AppText variant="label" style={styles.text}>
          {message.text}
        </AppText>
      </View>
    </Snackbar>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  // A toast never takes a touch.
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  wrapper: { bottom: 'auto' },
  snackbar: {
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colorScheme === 'dark' ? colors.raised : colors.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
}));
