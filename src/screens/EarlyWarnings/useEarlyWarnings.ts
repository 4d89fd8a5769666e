import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../components';
import { getEarlyWarnings, type WarningKind } from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';

/** Returns a function that formats a mean: a percentage for compression, otherwise a score. */
export function useFormatMean(): (kind: WarningKind, value: number) => string {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  return (kind, value) =>
    kind === 'compression' ? t('insights.percent', { value: formatDecimal(value, 0) }) : formatDecimal(value, 1);
}

export function useEarlyWarnings() {
  const { t } = useTranslation();
  const formatMean = useFormatMean();
  const diary = useDiary();
  const today = useToday();
  const result = useMemo(() => getEarlyWarnings(diary, today), [diary, today]);

  function describeResult(): Finding {
    if (!result.hasEnoughData) {
      return {
        title: t('insights.warnings.needed', { count: result.missingDayCount }),
        detail: t('insights.warnings.neededDetail'),
      };
    }
    const [firstWarning, ...otherWarnings] = result.warnings;
    if (!firstWarning) {
      return { title: t('insights.warnings.calm'), detail: t('insights.warnings.calmDetail') };
    }
    const { kind, recentValue, baselineValue } = firstWarning;
    const values = { recent: formatMean(kind, recentValue), baseline: formatMean(kind, baselineValue) };
    const otherFindings = otherWarnings.map((other) => `${t(`insights.warnings.${other.kind}.finding`)}.`);
    return {
      title: t(`insights.warnings.${kind}.finding`),
      detail: [t(`insights.warnings.${kind}.detail`, values), ...otherFindings].join(' '),
    };
  }

  return { ...result, finding: describeResult() };
}
