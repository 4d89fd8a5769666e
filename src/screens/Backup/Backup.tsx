import { useTranslation } from 'react-i18next';
import { countRecords, createBackup } from '../../backup';
import {
  ArchiveExportStatus,
  Button,
  EmptyState,
  FormScreen,
  Notice,
  RecordCountTable,
  StackHeader,
} from '../../components';
import { useArchiveExport, useDiary, useLastBackupText, usePreferences, useServices, useStore } from '../../hooks';
import { MissingFilesNotice } from './MissingFilesNotice';

export function Backup() {
  const { t } = useTranslation();
  const store = useStore();
  const services = useServices();
  const diary = useDiary();
  const { lastBackupAt } = usePreferences();
  const lastBackupText = useLastBackupText();
  const { state, isRunning, startExport } = useArchiveExport((onProgress) => createBackup(store, services, onProgress));

  return (
    <FormScreen
      header={<StackHeader title={t('backup.title')} />}
      footer={
        <>
          <ArchiveExportStatus state={state} savedMessage={t('backup.saved')} />
          <Button label={t('backup.create')} icon="content-save-outline" isBusy={isRunning} onPress={startExport} />
        </>
      }
    >
      <MissingFilesNotice />
      <EmptyState
        icon={lastBackupAt ? 'shield-check-outline' : 'shield-outline'}
        tone={lastBackupAt ? 'green' : 'accent'}
        title={lastBackupText}
        hint={t('backup.explanation')}
      />
      <RecordCountTable columns={[{ heading: t('backup.included'), counts: countRecords(diary) }]} />
      <Notice tone="grey" icon="lock-open-variant-outline" message={t('backup.notEncrypted')} />
    </FormScreen>
  );
}
