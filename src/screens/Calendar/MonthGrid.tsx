import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar as CalendarGrid } from 'react-native-calendars';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components';
import { SPACING } from '../../constants/theme';
import { getMonthRange, getWeekRange, listDates, listDayStates, type LocalMonth } from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';
import { DayCell, DayStatesContext } from './DayCell';

const MONDAY = 1;
const SWIPE_DISTANCE = 48;
/** The library reads its theme once, so every colour is set by `DayCell` or the card behind the grid. */
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 3 };

interface MonthGridProps {
  month: LocalMonth;
  /** Called with 1 or -1 after a horizontal swipe. */
  onStep: (monthCount: number) => void;
}

export function MonthGrid({ month, onStep }: MonthGridProps) {
  const diary = useDiary();
  const dayStates = useMemo(() => listDayStates(diary, getMonthRange(month)), [diary, month]);
  const swipe = usePanGesture({
    activeOffsetX: [-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2],
    failOffsetY: [-SWIPE_DISTANCE / 3, SWIPE_DISTANCE / 3],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <DayStatesContext value={dayStates}>
          {/* `current` is read once. Changing `initialDate` instead would announce the month in English. */}
          <CalendarGrid
            key={month}
            current={`${month}-01`}
            firstDay={MONDAY}
            hideExtraDays
            theme={GRID_THEME}
            customHeader={WeekdayRow}
            dayComponent={DayCell}
            style={styles.grid}
          />
        </DayStatesContext>
      </View>
    </GestureDetector>
  );
}

function WeekdayRow() {
  const { formatDate } = useFormatter();
  const week = getWeekRange(useToday());
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(week).map((date) => (
        <AppText key={date} variant="caption" isCentered maxFontSizeMultiplier={1.4} style={styles.weekday}>
          {formatDate(date, 'weekdayInitials')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: SPACING.tiny, paddingRight: SPACING.tiny },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.tiny },
  weekday: { flex: 1 },
});
