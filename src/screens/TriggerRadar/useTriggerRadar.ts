import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../components';
import { getTriggerRadar, type IncompleteTrigger, type TriggerComparison } from '../../diary';
import { useDiary, useFormatter, usePreferences } from '../../hooks';
import type { Translate } from '../../i18n';

export function describeMissingDays(t: Translate, trigger: IncompleteTrigger): string {
  const { factor, missingDaysWithFactor: withCount, missingDaysWithoutFactor: withoutCount } = trigger;
  const parts = [
    withCount > 0 && t(`insights.triggers.${factor}.neededWith`, { count: withCount }),
    withoutCount > 0 && t(`insights.triggers.${factor}.neededWithout`, { count: withoutCount }),
  ];
  return t('insights.triggers.needed', { days: parts.filter(Boolean).join(` ${t('insights.triggers.and')} `) });
}

/** The difference that the screen shows, so that it matches the two means beside it, which have one decimal. */
export function subtractRoundedMeans({ withFactor, withoutFactor }: TriggerComparison): number {
  return (Math.round(withFactor.meanPain * 10) - Math.round(withoutFactor.meanPain * 10)) / 10;
}

const countMissingDays = (trigger: IncompleteTrigger) =>
  trigger.missingDaysWithFactor + trigger.missingDaysWithoutFactor;

export function useTriggerRadar() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const diary = useDiary();
  const { cycleTracking } = usePreferences();
  const { factors, strongestLink } = useMemo(() => getTriggerRadar(diary, { cycleTracking }), [diary, cycleTracking]);
  const comparisons = factors.filter((result) => result.hasEnoughData);

  function describeResult(): Finding {
    if (strongestLink) {
      const difference = formatDecimal(subtractRoundedMeans(strongestLink), 1);
      return {
        title: t(`insights.triggers.${strongestLink.factor}.finding`, { difference }),
        detail: t('insights.triggers.linkDetail'),
      };
    }
    const [nearestTrigger] = factors
      .filter((result) => !result.hasEnoughData)
      .sort((first, second) => countMissingDays(first) - countMissingDays(second));
    if (nearestTrigger && comparisons.length === 0) {
      return { title: t('insights.triggers.noComparison'), detail: describeMissingDays(t, nearestTrigger) };
    }
    return { title: t('insights.triggers.noLink'), detail: t('insights.triggers.noLinkDetail') };
  }

  return { factors, comparisons, strongestLink, finding: describeResult() };
}
