import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ScrollScreen, StatTiles, TabHeader } from '../../components';
import { SPACING } from '../../constants/theme';
import {
  getMonthRange,
  getWholeDiaryRange,
  shiftMonths,
  summarizePeriod,
  toLocalMonth,
  type LocalMonth,
} from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthPicker } from './MonthPicker';
import { StreaksCard } from './StreaksCard';

export function Calendar() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  // Null follows the current month, also when the app stays open past its end.
  const [selectedMonth, setSelectedMonth] = useState<LocalMonth | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentMonth = toLocalMonth(today);
  const month = selectedMonth ?? currentMonth;
  // A record can be dated after today, following westward travel or a corrected clock.
  const diaryEnd = getWholeDiaryRange(diary, today).end;
  const lastMonth = toLocalMonth(diaryEnd > today ? diaryEnd : today);
  const { loggedDayCount, wornDayCount, meanPain } = useMemo(
    () => summarizePeriod(diary, getMonthRange(month)),
    [diary, month],
  );

  function showMonth(nextMonth: LocalMonth) {
    setIsPickerOpen(false);
    if (nextMonth <= lastMonth) {
      setSelectedMonth(nextMonth === currentMonth ? null : nextMonth);
    }
  }

  function stepMonth(monthCount: number) {
    showMonth(toLocalMonth(shiftMonths(`${month}-01`, monthCount)));
  }

  const todayButton = month !== currentMonth && (
    <Button label={t('common.today')} variant="secondary" isCompact onPress={() => showMonth(currentMonth)} />
  );

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.calendar')} action={todayButton} />}>
      <Card style={styles.monthCard}>
        <MonthHeader
          month={month}
          isLastMonth={month >= lastMonth}
          onStep={stepMonth}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
        <MonthGrid month={month} onStep={stepMonth} />
        <Legend />
      </Card>
      <StatTiles
        stats={[
          { value: String(loggedDayCount), label: t('calendar.totals.logged', { count: loggedDayCount }) },
          { value: String(wornDayCount), label: t('calendar.totals.worn', { count: wornDayCount }) },
          { value: meanPain === null ? '–' : formatDecimal(meanPain, 1), label: t('calendar.totals.meanPain') },
        ]}
      />
      <StreaksCard />
      {isPickerOpen && (
        <MonthPicker month={month} lastMonth={lastMonth} onSelect={showMonth} onClose={() => setIsPickerOpen(false)} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ monthCard: { gap: SPACING.tiny, padding: SPACING.small } });
