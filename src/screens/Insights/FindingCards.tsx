import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText, PrescriptionProgress } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks';
import { BodyFigures, useBodyMap, ZoneBar } from '../BodyMap';
import { ComparisonChart, useEarlyWarnings } from '../EarlyWarnings';
import { Completeness, useGaps } from '../Gaps';
import { DayRing, useMonthSummary } from '../MonthReview';
import { usePrescriptions } from '../Prescriptions';
import { PairedMeans, useTriggerRadar } from '../TriggerRadar';
import { AnalysisCard } from './AnalysisCard';
import { PhotosCard } from './PhotosCard';

const PREVIEW_ZONE_COUNT = 3;
const RING_SIZE = 72;

export function FindingCards() {
  return (
    <>
      <EarlyWarningsCard />
      <BodyMapCard />
      <TriggerRadarCard />
      <GapsCard />
      <PrescriptionsCard />
      <PhotosCard />
      <MonthReviewCard />
    </>
  );
}

function EarlyWarningsCard() {
  const { warnings, finding } = useEarlyWarnings();
  const [warning] = warnings;
  return (
    <AnalysisCard analysis="EarlyWarnings" finding={finding} isWarning={warning !== undefined}>
      {warning && <ComparisonChart comparison={warning} height={52} />}
    </AnalysisCard>
  );
}

function BodyMapCard() {
  const { zones, namedZones, finding } = useBodyMap();
  return (
    <AnalysisCard analysis="BodyMap" finding={finding}>
      {namedZones.length > 0 && <BodyFigures zones={zones} maxWidth={116} />}
      {namedZones.slice(0, PREVIEW_ZONE_COUNT).map((frequency) => (
        <ZoneBar key={frequency.zone} frequency={frequency} />
      ))}
    </AnalysisCard>
  );
}

function TriggerRadarCard() {
  const { strongestLink, finding } = useTriggerRadar();
  return (
    <AnalysisCard analysis="TriggerRadar" finding={finding}>
      {strongestLink && <PairedMeans comparison={strongestLink} />}
    </AnalysisCard>
  );
}

function GapsCard() {
  const { analysis, finding } = useGaps();
  return (
    <AnalysisCard analysis="Gaps" finding={finding}>
      <Completeness analysis={analysis} ringSize={RING_SIZE} />
    </AnalysisCard>
  );
}

function PrescriptionsCard() {
  const { current, finding } = usePrescriptions();
  return (
    <AnalysisCard analysis="Prescriptions" finding={finding}>
      {current && <PrescriptionProgress status={current} />}
    </AnalysisCard>
  );
}

function MonthReviewCard() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { summary, hasEntries, finding } = useMonthSummary();
  return (
    <AnalysisCard analysis="MonthReview" finding={finding}>
      {hasEntries && (
        <View style={[styles.review, !isLargeText && styles.row]}>
          <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-50 -50 100 100">
            <DayRing statuses={summary.days.map(({ status }) => status)} />
          </Svg>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t('insights.review.entries', { count: summary.loggedDayCount })}</AppText>
            <AppText variant="secondary">{t('insights.review.sessions', { count: summary.sessionCount })}</AppText>
          </View>
        </View>
      )}
    </AnalysisCard>
  );
}

const styles = StyleSheet.create({
  review: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 2 },
});
