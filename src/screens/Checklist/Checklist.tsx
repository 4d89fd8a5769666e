import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Disclaimer, ListGroup, ReadinessRing, ReportRow, ScrollScreen, StackHeader } from '../../components';
import { SPACING } from '../../constants/theme';
import { calculateReadiness, CHECKLIST_ITEMS, type Readiness } from '../../diary';
import { useDiary, useIsLargeText, useToday } from '../../hooks';
import { useOpenPremiumScreen } from '../../navigation/useOpenPremiumScreen';
import { ChecklistRows } from './ChecklistRows';
import { ClinicCriteriaCard } from './ClinicCriteriaCard';

export function Checklist() {
  const { t } = useTranslation();
  const openPremiumScreen = useOpenPremiumScreen();
  const diary = useDiary();
  const today = useToday();
  const readiness = useMemo(() => calculateReadiness(diary, today), [diary, today]);

  return (
    <ScrollScreen header={<StackHeader title={t('checklist.title')} />}>
      <ReadinessSummary readiness={readiness} />
      <ChecklistRows readiness={readiness} />
      <ListGroup>
        <ReportRow onPress={() => openPremiumScreen('Report')} />
      </ListGroup>
      <ClinicCriteriaCard />
      <Disclaimer />
    </ScrollScreen>
  );
}

function ReadinessSummary({ readiness }: { readiness: Readiness }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const incompleteCount = CHECKLIST_ITEMS.length - readiness.completeItemCount;
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <ReadinessRing percent={readiness.percent} size={104} />
      <View style={[styles.texts, !isLargeText && styles.flexible]}>
        <AppText variant="section" role="heading">
          {incompleteCount === 0 ? t('checklist.allComplete') : t('checklist.stepsLeft', { count: incompleteCount })}
        </AppText>
        <AppText variant="secondary">{t('checklist.explanation')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gutter, paddingBottom: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  flexible: { flex: 1 },
});
