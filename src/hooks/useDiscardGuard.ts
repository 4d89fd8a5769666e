import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useFeedback';

/**
 * Asks before Back, a swipe or Close removes a screen with unsaved changes.
 * Returns the function that closes the screen without asking, after a save. Only its first call has an effect.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const isClosing = useRef(false);

  function confirmDiscard() {
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosing.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    if (!isClosing.current) {
      isClosing.current = true;
      navigation.goBack();
    }
  }, [navigation]);
}
