import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../components';
import { useConfirmation, useDiary, useIsPremium, useLastBackupText, useStore, useToast } from '../../hooks';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  const { dayEntries, progressPhotos } = useDiary();
  const isPremium = useIsPremium();
  const store = useStore();
  const toast = useToast();
  const requestConfirmation = useConfirmation();

  async function handleDeleteAll() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAll.title'),
      message: `${t('settings.deleteAll.message', { count: dayEntries.length })}\n\n${lastBackupText}`,
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteAllData().then(
        () => toast.showSuccess(t('settings.deleteAll.done')),
        () => toast.showError(t('settings.deleteAll.failed')),
      );
    }
  }

  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <ListGroup>
        <ListRow
          icon="content-save-outline"
          tone="green"
          title={t('settings.createBackup')}
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="backup-restore"
          tone="teal"
          title={t('onboarding.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
        {!isPremium && progressPhotos.length > 0 && (
          <ListRow
            icon="image-multiple-outline"
            tone="purple"
            title={t('photos.title')}
            onPress={() => navigation.navigate('Photos')}
          />
        )}
        <ListRow icon="trash-can-outline" tone="red" title={t('settings.deleteAll.label')} onPress={handleDeleteAll} />
      </ListGroup>
    </>
  );
}
