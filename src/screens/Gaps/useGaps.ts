import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../components';
import { analyzeGaps, forecastCompletion, REQUIRED_DOCUMENTED_DAYS } from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';

/** `finding` states the forecast. */
export function useGaps() {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  const analysis = useMemo(() => analyzeGaps(diary, today), [diary, today]);
  const forecast = useMemo(() => forecastCompletion(diary, today), [diary, today]);

  function describeForecast(): Finding {
    const { date, isComplete, remainingEntryCount, recentEntryCount, windowDayCount } = forecast;
    const goal = REQUIRED_DOCUMENTED_DAYS;
    if (isComplete) {
      return { title: t('insights.gaps.complete', { goal }), detail: t('insights.gaps.completeDetail') };
    }
    if (date === null) {
      return { title: t('insights.gaps.needed'), detail: t('insights.gaps.neededDetail', { goal }) };
    }
    const remainingText = t('insights.gaps.remaining', { count: remainingEntryCount });
    const rateText = t('insights.gaps.rate', { entryCount: recentEntryCount, count: windowDayCount });
    const unbreakableDate = formatRecentDate(date, today).replace(/ /g, '\u00A0');
    return {
      title: t('insights.gaps.forecast', { goal, date: unbreakableDate }),
      detail: `${remainingText} ${rateText}`,
    };
  }

  return { analysis, finding: describeForecast() };
}
