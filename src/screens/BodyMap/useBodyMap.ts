import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../components';
import { getBodyMap, type ZoneFrequency } from '../../diary';
import { useDiary, useToday } from '../../hooks';

export function useBodyMap() {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const bodyMap = useMemo(() => getBodyMap(diary, today), [diary, today]);
  const namedZones = bodyMap.zones.filter(({ dayCount }) => dayCount > 0);

  const describeFrequency = ({ dayCount, percent }: ZoneFrequency) =>
    t('insights.bodyMap.frequency', { dayCount, count: bodyMap.loggedDayCount, percent: Math.round(percent) });

  /** Returns the zone's frequency and, when there is a trend, its previous share. */
  function describeZone(frequency: ZoneFrequency): string {
    const { trend, previousPercent } = frequency;
    const trendText = trend && t(`insights.bodyMap.trends.${trend}`, { percent: Math.round(previousPercent) });
    return [describeFrequency(frequency), trendText].filter(Boolean).join(' ');
  }

  function describeResult(): Finding {
    const [first, second] = namedZones;
    if (!first) {
      const title = t(bodyMap.loggedDayCount === 0 ? 'insights.bodyMap.needed' : 'insights.bodyMap.noZones');
      return { title, detail: t('insights.bodyMap.neededDetail') };
    }
    const isTied = second?.dayCount === first.dayCount;
    return {
      title: t(isTied ? 'insights.bodyMap.tied' : `insights.bodyMap.findings.${first.zone}`),
      detail: describeFrequency(first),
    };
  }

  return { ...bodyMap, namedZones, finding: describeResult(), describeZone };
}
