import { useTranslation } from 'react-i18next';
import {
  AppText,
  Disclaimer,
  FindingHeader,
  MissingEntries,
  Notice,
  ScrollScreen,
  StackHeader,
} from '../../components';
import { WARNING_SCORE_RISE, WARNING_WORN_PERCENT_DROP } from '../../diary';
import { useFormatter } from '../../hooks';
import { ComparisonCard } from './ComparisonCard';
import { useEarlyWarnings } from './useEarlyWarnings';

export function EarlyWarnings() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { hasEnoughData, comparisons, warnings, finding } = useEarlyWarnings();
  const warningsFirst = [...warnings, ...comparisons.filter(({ isWarning }) => !isWarning)];
  const thresholds = { rise: formatDecimal(WARNING_SCORE_RISE), drop: WARNING_WORN_PERCENT_DROP };

  return (
    <ScrollScreen header={<StackHeader title={t('insights.analyses.EarlyWarnings.name')} />}>
      {hasEnoughData ? (
        <>
          <FindingHeader {...finding} />
          {warningsFirst.map((comparison) => (
            <ComparisonCard key={comparison.kind} comparison={comparison} />
          ))}
          {warnings.length > 0 && <Notice tone="grey" icon="stethoscope" message={t('insights.warnings.advice')} />}
          <AppText variant="secondary">{t('insights.warnings.method', thresholds)}</AppText>
        </>
      ) : (
        <MissingEntries icon="pulse" finding={finding} />
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}
