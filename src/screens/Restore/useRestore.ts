import { useEffect, useRef, useState } from 'react';
import { applyBackup, discardBackup, inspectBackup, type BackupFailure, type StagedBackup } from '../../backup';
import { getBackupFailure, useServices, useStore } from '../../hooks';

type RestoreState =
  | { status: 'idle' }
  | { status: 'checking'; fraction: number }
  | { status: 'refused'; reason: BackupFailure }
  | { status: 'staged' | 'applying'; backup: StagedBackup };

/** Picks and checks a backup, then applies it. Nothing changes before `applyStagedBackup`. */
export function useRestore() {
  const store = useStore();
  const services = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  // The check or swap that is running or ran last. It resolves with the backup that is then left in the cache.
  const lastTask = useRef<Promise<StagedBackup | null>>(Promise.resolve(null));

  useEffect(
    () => () => {
      lastTask.current.then((backup) => backup && discardBackup(services.fileSystem, backup));
    },
    [services],
  );

  async function stagePickedBackup(): Promise<StagedBackup | null> {
    const reportProgress = (fraction: number) => setState({ status: 'checking', fraction });
    try {
      reportProgress(0);
      const result = await services.filePicker.pickBackup();
      const backup =
        result.status === 'picked' ? await inspectBackup(store, services, result.file, reportProgress) : null;
      setState(backup ? { status: 'staged', backup } : { status: 'idle' });
      return backup;
    } catch (error) {
      setState({ status: 'refused', reason: getBackupFailure(error) });
      return null;
    }
  }

  function pickBackup() {
    lastTask.current = stagePickedBackup();
  }

  async function swapDiary(backup: StagedBackup): Promise<void> {
    // A new phone has not asked yet, and the restored reminders would never appear. A refusal shows in Settings.
    if (backup.data.reminders.some(({ enabled }) => enabled)) {
      await services.reminders.requestPermission().catch(() => undefined);
    }
    await applyBackup(store, services, backup);
  }

  /** Resolves with true once the diary has been replaced. */
  async function applyStagedBackup(backup: StagedBackup): Promise<boolean> {
    setState({ status: 'applying', backup });
    const swap = swapDiary(backup).then(
      () => true,
      async (error) => {
        await discardBackup(services.fileSystem, backup);
        setState({ status: 'refused', reason: getBackupFailure(error) });
        return false;
      },
    );
    lastTask.current = swap.then(() => null);
    return swap;
  }

  return { state, pickBackup, applyStagedBackup };
}
