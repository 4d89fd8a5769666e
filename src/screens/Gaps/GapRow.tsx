import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, ListRow } from '../../components';
import type { Gap } from '../../diary';
import { useFormatter, useToday } from '../../hooks';

/** Opens the latest day of the gap, which the user is most likely to remember. */
export function GapRow({ gap, isBeforeDiary }: { gap: Gap; isBeforeDiary: boolean }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const dayCountText = t('common.days', { count: gap.dayCount });

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isBeforeDiary ? 'history' : 'calendar-blank-outline'}
        title={formatDateRange(gap, today)}
        subtitle={isBeforeDiary ? t('insights.gaps.beforeDiary', { days: dayCountText }) : dayCountText}
        accessory={<Icon name="plus" color="accent" />}
        onPress={() => navigation.navigate('QuickLog', { date: gap.end })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
