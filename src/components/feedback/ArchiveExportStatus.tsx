import { useTranslation } from 'react-i18next';
import type { ArchiveExportState } from '../../hooks';
import { Notice } from './Notice';
import { TaskProgress } from './TaskProgress';

interface ArchiveExportStatusProps {
  state: ArchiveExportState;
  savedMessage: string;
}

export function ArchiveExportStatus({ state, savedMessage }: ArchiveExportStatusProps) {
  const { t } = useTranslation();
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return <TaskProgress label={t('backup.export.running')} fraction={state.fraction} />;
    case 'saved':
      return <Notice tone="green" icon="check-circle" message={savedMessage} />;
    case 'failed': {
      const cause = state.reason === 'storageFull' || state.reason === 'limitExceeded' ? state.reason : 'failed';
      return <Notice tone="red" icon="alert-circle" message={t(`backup.export.${cause}`)} />;
    }
  }
}
