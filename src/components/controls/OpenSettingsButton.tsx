import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks';
import { Button } from './Button';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();
  return (
    <Button
      label={t('common.openSettings')}
      variant="secondary"
      isCompact
      onPress={() => deviceSettings.openAppSettings()}
    />
  );
}
