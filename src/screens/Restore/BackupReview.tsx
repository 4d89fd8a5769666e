import { useTranslation } from 'react-i18next';
import { createBackup, exportRawData, type BackupSummary } from '../../backup';
import {
  AppText,
  ArchiveExportStatus,
  Button,
  FormScreen,
  Notice,
  RecordCountTable,
  StackHeader,
} from '../../components';
import { getTimestampDate } from '../../diary';
import { useArchiveExport, useFormatter, useServices, useStore, useStoreState } from '../../hooks';

interface BackupReviewProps {
  summary: BackupSummary;
  isApplying: boolean;
  onConfirm: () => void;
}

/** The confirmation of a restore: the backup beside the phone's diary, and what would be lost. */
export function BackupReview({ summary, isApplying, onConfirm }: BackupReviewProps) {
  const { createdAt, backupCounts, phoneCounts, lostDayCount, missingFileCount } = summary;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const store = useStore();
  const services = useServices();
  // A diary that failed to load cannot be backed up, but its raw data can be saved.
  const hasLoadFailed = useStoreState((state) => state.status === 'failed');
  const phoneExport = useArchiveExport((onProgress) =>
    hasLoadFailed ? exportRawData(services, onProgress) : createBackup(store, services, onProgress),
  );
  const replacesData = phoneCounts !== null || hasLoadFailed;
  const columns = [
    { heading: t('backup.restore.backupColumn'), counts: backupCounts },
    ...(phoneCounts ? [{ heading: t('backup.restore.phoneColumn'), counts: phoneCounts }] : []),
  ];

  return (
    <FormScreen
      header={<StackHeader title={t('backup.restore.title')} />}
      footer={
        <Button
          label={t(replacesData ? 'backup.restore.replace' : 'backup.restore.confirm')}
          variant={lostDayCount > 0 ? 'destructive' : 'primary'}
          isBusy={isApplying}
          isDisabled={phoneExport.isRunning}
          onPress={onConfirm}
        />
      }
    >
      <AppText variant="figure" role="heading">
        {t('backup.restore.backupFrom', { date: formatDate(getTimestampDate(createdAt), 'long') })}
      </AppText>
      {replacesData && (
        <Notice
          tone={lostDayCount > 0 ? 'amber' : 'grey'}
          icon={lostDayCount > 0 ? 'alert-outline' : 'information-outline'}
          title={lostDayCount > 0 ? t('backup.restore.lostDays', { count: lostDayCount }) : undefined}
          message={t('backup.restore.replacesEverything')}
        >
          <Button
            label={t(hasLoadFailed ? 'recovery.saveRawData' : 'backup.restore.backUpFirst')}
            variant="secondary"
            isCompact
            isBusy={phoneExport.isRunning}
            isDisabled={isApplying}
            onPress={phoneExport.startExport}
          />
        </Notice>
      )}
      <ArchiveExportStatus
        state={phoneExport.state}
        savedMessage={t(hasLoadFailed ? 'recovery.rawDataSaved' : 'backup.saved')}
      />
      <RecordCountTable columns={columns} />
      {missingFileCount > 0 && (
        <Notice
          tone="grey"
          icon="file-question-outline"
          message={t('backup.restore.missingFiles', { count: missingFileCount })}
        />
      )}
    </FormScreen>
  );
}
