import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countRecords } from '../../backup';
import { ArchiveExportStatus, BottomSheet, Button, Notice, RecordCountTable } from '../../components';
import { useFormatter, useStore, useToast, type useArchiveExport } from '../../hooks';
import { continueWithSalvage, type Loss, type Salvage } from '../../storage';

interface SalvageSheetProps {
  salvage: Salvage;
  rawExport: ReturnType<typeof useArchiveExport>;
  onClose: () => void;
}

/** Lists what is readable and what is not, before the readable part replaces the damaged data. */
export function SalvageSheet({ salvage, rawExport, onClose }: SalvageSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const store = useStore();
  const toast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const { diary } = salvage.data;

  function describeLoss({ collection, month, lostCount }: Loss): string {
    const name = t(`backup.collections.${collection}`);
    const subject = month === null ? name : `${name}, ${formatDate(`${month}-01`, 'monthYear')}`;
    return `${subject}: ${lostCount ?? t('recovery.salvage.unknownCount')}`;
  }

  async function handleContinue() {
    setIsSaving(true);
    await continueWithSalvage(store, salvage).catch(() => toast.showError(t('common.saveFailed')));
    setIsSaving(false);
  }

  const lossLines = [
    ...salvage.losses.map(describeLoss),
    ...(salvage.isLossListComplete ? [] : [t('recovery.salvage.listIncomplete')]),
  ];

  return (
    <BottomSheet
      title={t('recovery.salvage.title')}
      onClose={onClose}
      footer={
        <Button
          label={t(diary ? 'recovery.salvage.continue' : 'recovery.salvage.startAgain')}
          isBusy={isSaving}
          isDisabled={rawExport.isRunning}
          onPress={handleContinue}
        />
      }
    >
      {lossLines.length > 0 && (
        <Notice
          tone="amber"
          icon="alert-outline"
          title={t('recovery.salvage.unreadable')}
          message={lossLines.join('\n')}
        />
      )}
      {diary && (
        <RecordCountTable columns={[{ heading: t('recovery.salvage.readable'), counts: countRecords(diary) }]} />
      )}
      <Notice tone="grey" icon="information-outline" message={t('recovery.salvage.consequence')}>
        <Button
          label={t('recovery.saveRawData')}
          variant="secondary"
          isCompact
          isBusy={rawExport.isRunning}
          onPress={rawExport.startExport}
        />
      </Notice>
      <ArchiveExportStatus state={rawExport.state} savedMessage={t('recovery.rawDataSaved')} />
    </BottomSheet>
  );
}
