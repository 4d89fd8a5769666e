import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { AppText, getContentColor, Touchable, type ContentColor } from '../../components';
import { RADII, SIZES } from '../../constants/theme';
import { toWeekIndex, type DayState, type DayStatus } from '../../diary';
import { createThemedStyles, useFormatter, useTheme, useToday } from '../../hooks';
import { createRequiredContext } from '../../hooks/createRequiredContext';

/** The state of each day of the visible month, in order. */
const [DayStatesContext, useDayStates] = createRequiredContext<DayState[]>('DayStates');
export { DayStatesContext };

const NUMBER_COLORS: Record<DayStatus, ContentColor> = { worn: 'onFill', notWorn: 'amber', notLogged: 'text' };

/** True when both days are part of one bar: worn, and in the same row of the grid. */
function areJoined(day: DayState, neighbor: DayState | undefined): boolean {
  return day.status === 'worn' && neighbor?.status === 'worn' && toWeekIndex(day.date) === toWeekIndex(neighbor.date);
}

/** A worn day is filled, a day without compression is outlined and a day without an entry is bare. */
export function DayCell({ date: gridDate }: { date?: DateData }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const dayStates = useDayStates();
  const index = dayStates.findIndex(({ date }) => date === gridDate?.dateString);
  const day = dayStates[index];
  if (!day) {
    return null;
  }

  const { date, status, hasSession } = day;
  const isToday = date === today;
  const isDisabled = date > today && status === 'notLogged' && !hasSession;
  const color = isDisabled ? 'disabledText' : NUMBER_COLORS[status];
  const labelParts = [
    isToday && t('common.today'),
    formatDate(date, 'weekdayLong'),
    !isDisabled && t(`calendar.status.${status}`),
    hasSession && t('calendar.hasSession'),
  ];

  // The surface lies behind the button, because iOS draws the pressed state below a button's children.
  return (
    <View style={styles.cell}>
      <View
        style={[
          styles.surface,
          styles[status],
          areJoined(day, dayStates[index - 1]) && styles.joinedToPrevious,
          areJoined(day, dayStates[index + 1]) && styles.joinedToNext,
        ]}
      />
      {isToday && <View style={status === 'notLogged' ? [styles.surface, styles.todayOutline] : styles.todayRing} />}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={() => navigation.navigate('DayDetail', { date })}
        style={styles.button}
      >
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3}>
          {index + 1}
        </AppText>
        {hasSession && <View style={[styles.sessionDot, { backgroundColor: getContentColor(theme, color) }]} />}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: { alignSelf: 'stretch' },
  button: { alignItems: 'center', justifyContent: 'center', height: SIZES.touchTarget, borderRadius: RADII.control },
  surface: { position: 'absolute', top: 0, bottom: 0, left: 2, right: 2, borderRadius: RADII.control },
  worn: { backgroundColor: tones.green.fill },
  notWorn: { borderWidth: 1.5, borderColor: tones.amber.fill, backgroundColor: tones.amber.tint },
  notLogged: {},
  joinedToPrevious: { left: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinedToNext: { right: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  todayOutline: { borderWidth: 2, borderColor: tones.accent.foreground },
  todayRing: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 4,
    right: 4,
    borderRadius: RADII.control - 2,
    borderWidth: 2,
    borderColor: colors.text,
  },
  sessionDot: { position: 'absolute', bottom: 6, width: 4, height: 4, borderRadius: RADII.round },
}));
