import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { findOnDate } from '../../diary';
import { useDiary, useToday } from '../../hooks';
import { Button } from '../controls/Button';
import type { Finding } from '../display/FindingHeader';
import { EmptyState } from './EmptyState';

/** The empty state of an analysis that needs more day entries. Offers the Quick Log until today has an entry. */
export function MissingEntries({ icon, finding }: { icon: IconName; finding: Finding }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const today = useToday();
  const isTodayLogged = findOnDate(useDiary().dayEntries, today) !== undefined;
  return (
    <EmptyState icon={icon} title={finding.title} hint={finding.detail}>
      {!isTodayLogged && (
        <Button label={t('insights.logToday')} onPress={() => navigation.navigate('QuickLog', { date: today })} />
      )}
    </EmptyState>
  );
}
