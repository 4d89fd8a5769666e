import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportRawData } from '../../backup';
import { ArchiveExportStatus, Button, EmptyState, ListGroup, ListRow, ScrollScreen } from '../../components';
import { useArchiveExport, useServices, useStore, useStoreState, useToast } from '../../hooks';
import { salvageData, type Salvage } from '../../storage';
import { SalvageSheet } from './SalvageSheet';

/** Shown when the stored data cannot be loaded. Nothing is written until the user confirms a replacement. */
export function Recovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const services = useServices();
  const toast = useToast();
  const failure = useStoreState((state) => (state.status === 'failed' ? state.failure : 'unreadable'));
  const rawExport = useArchiveExport((onProgress) => exportRawData(services, onProgress));
  const [salvage, setSalvage] = useState<Salvage | null>(null);

  async function handleRetry() {
    await store.load();
    if (store.getState().status === 'failed') {
      toast.showError(t('recovery.stillFailing'));
    }
  }

  function handleSalvage() {
    salvageData(services).then(setSalvage, () => toast.showError(t('recovery.stillFailing')));
  }

  return (
    <ScrollScreen>
      <EmptyState
        icon={failure === 'newerVersion' ? 'update' : 'lifebuoy'}
        tone="amber"
        title={t(`recovery.failures.${failure}.title`)}
        hint={t(`recovery.failures.${failure}.hint`)}
      >
        <Button label={t('common.retry')} onPress={handleRetry} />
      </EmptyState>
      <ArchiveExportStatus state={rawExport.state} savedMessage={t('recovery.rawDataSaved')} />
      <ListGroup>
        <ListRow
          icon="content-save-outline"
          tone="green"
          title={t('recovery.saveRawData')}
          subtitle={t('recovery.saveRawDataHint')}
          onPress={rawExport.isRunning ? undefined : rawExport.startExport}
        />
        {failure !== 'newerVersion' && (
          <ListRow
            icon="backup-restore"
            tone="teal"
            title={t('onboarding.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        )}
        {failure !== 'newerVersion' && (
          <ListRow
            icon="text-box-search-outline"
            tone="accent"
            title={t('recovery.salvage.open')}
            subtitle={t('recovery.salvage.openHint')}
            onPress={handleSalvage}
          />
        )}
      </ListGroup>
      {salvage && <SalvageSheet salvage={salvage} rawExport={rawExport} onClose={() => setSalvage(null)} />}
    </ScrollScreen>
  );
}
