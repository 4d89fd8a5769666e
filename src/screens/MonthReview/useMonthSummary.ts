import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../components';
import { summarizeLastMonth } from '../../diary';
import { useDiary, useToday } from '../../hooks';

export function useMonthSummary() {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const summary = useMemo(() => summarizeLastMonth(diary, today), [diary, today]);
  const hasEntries = summary.loggedDayCount > 0;
  const finding: Finding = hasEntries
    ? {
        title: t('insights.review.finding', { wornDayCount: summary.wornDayCount, count: summary.diaryDayCount }),
        detail: t('insights.review.detail'),
      }
    : { title: t('insights.review.needed'), detail: t('insights.review.neededDetail') };
  return { summary, hasEntries, finding };
}
