import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StagedBackup } from '../../backup';
import { Button, EmptyState, FormScreen, StackHeader, TaskProgress } from '../../components';
import { useToast } from '../../hooks';
import { BackupReview } from './BackupReview';
import { useRestore } from './useRestore';

export function Restore() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { state, pickBackup, applyStagedBackup } = useRestore();
  const [isRestored, setIsRestored] = useState(false);

  // A form opened during the swap would hold the old diary's values, and overwrite the restored ones.
  usePreventRemove(state.status === 'applying' && !isRestored, () => undefined);

  // From setup or recovery this effect never runs, because `RootNavigator` has replaced the screen by then.
  useEffect(() => {
    if (isRestored) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isRestored, navigation]);

  async function handleConfirm(backup: StagedBackup) {
    if (await applyStagedBackup(backup)) {
      const { dayEntries, therapySessions, documents } = backup.summary.backupCounts;
      toast.showSuccess(
        t('backup.restore.done', {
          days: t('common.days', { count: dayEntries }),
          sessions: t('common.sessions', { count: therapySessions }),
          documents: t('backup.restore.documents', { count: documents }),
        }),
      );
      setIsRestored(true);
    }
  }

  if ('backup' in state) {
    return (
      <BackupReview
        summary={state.backup.summary}
        isApplying={state.status === 'applying'}
        onConfirm={() => handleConfirm(state.backup)}
      />
    );
  }

  return (
    <FormScreen
      header={<StackHeader title={t('backup.restore.title')} />}
      footer={
        <>
          {state.status === 'checking' && (
            <TaskProgress label={t('backup.restore.checking')} fraction={state.fraction} />
          )}
          <Button
            label={t('backup.restore.chooseFile')}
            icon="folder-zip-outline"
            isBusy={state.status === 'checking'}
            onPress={pickBackup}
          />
        </>
      }
    >
      {state.status === 'refused' ? (
        <EmptyState
          icon="file-alert-outline"
          tone="red"
          title={t(`backup.refusals.${state.reason}.title`)}
          hint={`${t(`backup.refusals.${state.reason}.hint`)} ${t('backup.restore.nothingChanged')}`}
        />
      ) : (
        <EmptyState
          icon="backup-restore"
          tone="teal"
          title={t('backup.restore.introTitle')}
          hint={t('backup.restore.introHint')}
        />
      )}
    </FormScreen>
  );
}
