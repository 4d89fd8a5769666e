import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconCircle, ProgressBar } from '../../components';
import { SPACING } from '../../constants/theme';
import { calculateStreak, findLongestStreaks } from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';

export function StreaksCard() {
  const { t } = useTranslation();
  const { formatDateRange, formatRecentDate } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  const currentDayCount = useMemo(() => calculateStreak(diary, today), [diary, today]);
  const streaks = useMemo(() => findLongestStreaks(diary, today), [diary, today]);
  const maxDayCount = Math.max(...streaks.map(({ dayCount }) => dayCount));

  return (
    <Card>
      <View style={styles.current}>
        <IconCircle icon="fire" tone="orange" />
        <View accessible style={styles.flexible}>
          <AppText variant="caption">{t('calendar.streaks.current')}</AppText>
          <AppText variant="figure">{t('common.days', { count: currentDayCount })}</AppText>
        </View>
      </View>
      {streaks.length === 0 ? (
        <AppText variant="secondary">{t('calendar.streaks.hint')}</AppText>
      ) : (
        <AppText variant="bodyStrong" role="heading">
          {t('calendar.streaks.longest')}
        </AppText>
      )}
      {streaks.map((streak) => (
        <View key={streak.start} accessible style={styles.streak}>
          <View style={styles.labels}>
            <AppText variant="secondary">
              {streak.isCurrent
                ? t('calendar.streaks.since', { date: formatRecentDate(streak.start, today) })
                : formatDateRange(streak, today)}
            </AppText>
            <AppText variant="label">{t('common.days', { count: streak.dayCount })}</AppText>
          </View>
          <ProgressBar tone={streak.isCurrent ? 'orange' : 'green'} fraction={streak.dayCount / maxDayCount} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  current: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  flexible: { flex: 1 },
  streak: { gap: SPACING.tiny },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.gap },
});
