import { useTranslation } from 'react-i18next';
import { AppText, Card, Disclaimer, FindingHeader, ScrollScreen, StackHeader } from '../../components';
import { TRIGGER_MIN_GROUP_DAYS } from '../../diary';
import { usePreferences } from '../../hooks';
import { FactorCard } from './FactorCard';
import { RADAR_AXIS_COUNT, RadarChart } from './RadarChart';
import { useTriggerRadar } from './useTriggerRadar';

export function TriggerRadar() {
  const { t } = useTranslation();
  const { cycleTracking } = usePreferences();
  const { factors, comparisons, strongestLink, finding } = useTriggerRadar();
  const method = t('insights.triggers.method', { min: TRIGGER_MIN_GROUP_DAYS });

  return (
    <ScrollScreen header={<StackHeader title={t('insights.analyses.TriggerRadar.name')} />}>
      <FindingHeader title={finding.title} detail={comparisons.length > 0 ? finding.detail : method} />
      {comparisons.length === RADAR_AXIS_COUNT && (
        <Card>
          <RadarChart comparisons={comparisons} />
        </Card>
      )}
      {factors.map((result) => (
        <FactorCard key={result.factor} result={result} isStrongestLink={result === strongestLink} />
      ))}
      {comparisons.length > 0 && <AppText variant="secondary">{method}</AppText>}
      {!cycleTracking && <AppText variant="secondary">{t('insights.triggers.cycleHint')}</AppText>}
      <Disclaimer />
    </ScrollScreen>
  );
}
