import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components';
import { toWeekIndex, type SessionWeek } from '../../diary';
import { useFormatter, useToday } from '../../hooks';

const RECENT_WEEK_TITLES = ['therapy.thisWeek', 'therapy.lastWeek'] as const;

export function WeekHeader({ week }: { week: SessionWeek }) {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration } = useFormatter();
  const today = useToday();
  const recentTitle = RECENT_WEEK_TITLES[toWeekIndex(today) - toWeekIndex(week.start)];
  return (
    <SectionHeader
      title={recentTitle ? t(recentTitle) : formatDateRange(week, today)}
      detail={`${t('common.sessions', { count: week.sessions.length })} · ${formatDuration(week.durationMin)}`}
    />
  );
}
