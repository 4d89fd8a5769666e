import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, type ContentColor } from '../../components';
import type { IconName } from '../../constants/icons';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { getWindowEndingAt, listDayStates, type DayState, type DayStatus } from '../../diary';
import { createThemedStyles, useDiary, useFormatter, useToday } from '../../hooks';

const DAY_COUNT = 7;
const MAX_FONT_SCALE = 1.4;

const STATUS_ICONS: Record<DayStatus, { name: IconName; color: ContentColor }> = {
  worn: { name: 'check-circle', color: 'green' },
  notWorn: { name: 'minus-circle', color: 'amber' },
  notLogged: { name: 'circle-outline', color: 'secondaryText' },
};

export function SevenDayRow() {
  const styles = useStyles();
  const today = useToday();
  const days = listDayStates(useDiary(), getWindowEndingAt(today, DAY_COUNT));
  return (
    <View style={styles.row}>
      {days.map((day) => (
        <DayButton key={day.date} day={day} isToday={day.date === today} />
      ))}
    </View>
  );
}

function DayButton({ day: { date, status, hasSession }, isToday }: { day: DayState; isToday: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const hasRecords = status !== 'notLogged' || hasSession;
  const weekdayInitials = formatDate(date, 'weekdayInitials');
  const dayOfMonth = Number(date.slice(8));
  const description = `${formatDate(date, 'weekdayLong')}: ${t(`calendar.status.${status}`)}`;

  return (
    <Touchable
      // Voice control finds a button by its visible text, so the name includes it.
      aria-label={`${description}, ${weekdayInitials} ${dayOfMonth}`}
      onPress={() => navigation.navigate(hasRecords ? 'DayDetail' : 'QuickLog', { date })}
      style={[styles.day, isToday && styles.today]}
    >
      <AppText variant="caption" color={isToday ? 'accent' : undefined} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {weekdayInitials}
      </AppText>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {dayOfMonth}
      </AppText>
      <Icon size={14} {...STATUS_ICONS[status]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  // On a 320-point screen the row extends into the gutters to keep its touch targets.
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: DAY_COUNT * SIZES.touchTarget },
  day: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: SPACING.small - 2, borderRadius: RADII.control },
  today: { backgroundColor: tones.accent.tint },
}));
