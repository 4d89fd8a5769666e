import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useServices, useToast } from '../../hooks';
import { createTemporaryDirectory } from '../../utils/temporaryFiles';

/** `shareImage` captures `view` as a PNG named `fileName`, and opens the share sheet with it. */
export function useShareImage(view: RefObject<View | null>, fileName: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const { viewCapture, fileSystem, sharing } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    try {
      const base64 = await viewCapture.capturePng(view);
      const path = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
      await fileSystem.writeFile(path, base64, 'base64');
      await sharing.shareFiles([{ path, mimeType: 'image/png' }]);
    } catch {
      toast.showError(t('insights.review.shareFailed'));
    } finally {
      setIsSharing(false);
    }
  }

  return { shareImage, isSharing };
}
