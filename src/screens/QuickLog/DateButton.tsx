import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, DatePicker, Icon, Touchable } from '../../components';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { countDaysBetween, findOnDate, type LocalDate } from '../../diary';
import { createThemedStyles, useDiary, useFormatter, useToast, useToday } from '../../hooks';

const RECENT_DAY_NAMES = ['common.today', 'common.yesterday'] as const;

interface DateButtonProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateButton({ date, onChange }: DateButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatRecentDate } = useFormatter();
  const { dayEntries } = useDiary();
  const today = useToday();
  const toast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDayName = RECENT_DAY_NAMES[countDaysBetween(date, today)];
  const dateText = t('quickLog.dateWithWeekday', {
    day: recentDayName ? t(recentDayName) : formatDate(date, 'weekday'),
    date: recentDayName ? formatDate(date, 'dayMonthShort') : formatRecentDate(date, today),
  });

  function handleConfirm(pickedDate: LocalDate) {
    setIsPickerOpen(false);
    if (pickedDate > today && !findOnDate(dayEntries, pickedDate)) {
      toast.showError(t('common.validation.futureDate'));
    } else {
      onChange(pickedDate);
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('quickLog.changeDate', { date: dateText })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.3} style={styles.label}>
          {dateText}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={t('quickLog.openAnotherDay')}
          date={date}
          maxDate={today}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.gutter,
    paddingRight: 10,
    borderRadius: RADII.tabBar,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
