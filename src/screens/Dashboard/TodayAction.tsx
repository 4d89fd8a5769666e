import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BrandMark, Button, Card } from '../../components';
import { SPACING } from '../../constants/theme';
import { findOnDate, selectOnDate } from '../../diary';
import { useDiary, useIsLargeText, useToday } from '../../hooks';
import { TodaySummary } from './TodaySummary';

/** "Log today" until today has an entry, and the entry's summary afterwards. */
export function TodayAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayEntries, therapySessions } = useDiary();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const entry = findOnDate(dayEntries, today);
  const openQuickLog = () => navigation.navigate('QuickLog', { date: today });

  if (entry) {
    return <TodaySummary entry={entry} sessions={selectOnDate(therapySessions, today)} onPress={openQuickLog} />;
  }
  const logButton = <Button icon="plus" label={t('dashboard.logToday')} onPress={openQuickLog} />;
  if (dayEntries.length > 0) {
    return logButton;
  }
  return (
    <Card style={styles.emptyCard}>
      <View style={styles.introduction}>
        {!isLargeText && <BrandMark size={56} />}
        <View style={styles.texts}>
          <AppText variant="section" role="heading">
            {t('dashboard.empty.title')}
          </AppText>
          <AppText variant="secondary">{t('dashboard.empty.hint')}</AppText>
        </View>
      </View>
      {logButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: SPACING.gutter },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  texts: { flex: 1, gap: 2 },
});
