import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../components';
import { getRecommendations, type Recommendation } from '../../diary';
import { useDiary, useFormatter, useIsPremium, usePreferences, useToday } from '../../hooks';
import { useOpenPremiumScreen } from '../../navigation/useOpenPremiumScreen';
import { useOpenTab } from '../../navigation/useOpenTab';
import { describeRecommendation, RECOMMENDATION_ICONS } from './describeRecommendation';

export function Recommendations() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openRecommendation = useOpenRecommendation();
  const diary = useDiary();
  const today = useToday();
  const isPremium = useIsPremium();
  const { lastBackupAt } = usePreferences();
  const recommendations = useMemo(
    () => getRecommendations(diary, today, { isPremium, lastBackupAt }),
    [diary, today, isPremium, lastBackupAt],
  );

  return (
    <>
      <SectionHeader title={t('dashboard.recommendations.heading')} />
      <ListGroup>
        {recommendations.map((recommendation) => (
          <ListRow
            key={recommendation.kind}
            {...RECOMMENDATION_ICONS[recommendation.kind]}
            {...describeRecommendation(recommendation, { t, formatter, today })}
            onPress={() => openRecommendation(recommendation)}
          />
        ))}
        {recommendations.length === 0 && (
          <ListRow
            icon="check"
            tone="green"
            title={t('dashboard.recommendations.none.title')}
            subtitle={t('dashboard.recommendations.none.hint')}
          />
        )}
      </ListGroup>
    </>
  );
}

/** Returns a function that opens the screen on which a recommendation is resolved. */
function useOpenRecommendation(): (recommendation: Recommendation) => void {
  const navigation = useNavigation();
  const openPremiumScreen = useOpenPremiumScreen();
  const { openCalendar } = useOpenTab();

  return (recommendation) => {
    switch (recommendation.kind) {
      case 'followUpPrescription':
      case 'prescriptionExpiring':
        return openPremiumScreen('Prescriptions');
      case 'earlyWarning':
        return openPremiumScreen('EarlyWarnings');
      case 'logYesterday':
        return navigation.navigate('QuickLog', { date: recommendation.date });
      case 'backup':
        return navigation.navigate('Backup');
      case 'createReport':
        return openPremiumScreen('Report');
      case 'compression':
        return openCalendar();
      case 'therapy':
        return navigation.navigate('SessionEditor', { kind: 'mld' });
      case 'exercise':
        return navigation.navigate('SessionEditor', { kind: 'exercise' });
      case 'firstWeight':
      case 'nextWeight':
        return navigation.navigate('WeightEditor');
      case 'completeProfile':
        return navigation.navigate('ProfileEditor');
    }
  };
}
