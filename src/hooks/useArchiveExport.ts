import { useState } from 'react';
import { BackupError, type BackupFailure } from '../backup';
import type { ProgressListener } from '../services';

export type ArchiveExportState =
  { status: 'idle' | 'saved' } | { status: 'running'; fraction: number } | { status: 'failed'; reason: BackupFailure };

export function getBackupFailure(error: unknown): BackupFailure {
  return error instanceof BackupError ? error.reason : 'failed';
}

/** Tracks the progress and outcome of `saveArchive`, which writes a ZIP to a location that the user picks. */
export function useArchiveExport(saveArchive: (onProgress: ProgressListener) => Promise<'saved' | 'cancelled'>) {
  const [state, setState] = useState<ArchiveExportState>({ status: 'idle' });

  async function startExport() {
    const reportProgress = (fraction: number) => setState({ status: 'running', fraction });
    reportProgress(0);
    try {
      const outcome = await saveArchive(reportProgress);
      setState({ status: outcome === 'saved' ? 'saved' : 'idle' });
    } catch (error) {
      setState({ status: 'failed', reason: getBackupFailure(error) });
    }
  }

  return { state, isRunning: state.status === 'running', startExport };
}
