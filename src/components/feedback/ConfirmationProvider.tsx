import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import {
  ConfirmationContext,
  createThemedStyles,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '../../hooks';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Overlay } from '../layout/Overlay';

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ request, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmationDialog request={pending.request} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmationDialog({ request, onAnswer }: ConfirmationDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay onDismiss={() => onAnswer(false)} contentContainerStyle={styles.container}>
      <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <AppText variant="section" role="heading">
            {request.title}
          </AppText>
          <AppText color="secondaryText">{request.message}</AppText>
        </ScrollView>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={request.cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { maxHeight: '90%', marginHorizontal: SPACING.gutter, borderRadius: RADII.sheet },
  dialog: {
    flexShrink: 1,
    gap: SPACING.small,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { gap: SPACING.small, paddingBottom: SPACING.gap },
}));
