import { useTranslation } from 'react-i18next';
import { getTimestampDate } from '../diary';
import { useFormatter } from './useLocalization';
import { usePreferences } from './useStore';
import { useToday } from './useToday';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const { lastBackupAt } = usePreferences();
  const today = useToday();
  return lastBackupAt
    ? t('backup.lastBackup', { date: formatRecentDate(getTimestampDate(lastBackupAt), today) })
    : t('backup.noBackup');
}
