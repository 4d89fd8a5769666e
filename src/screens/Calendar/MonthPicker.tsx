import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomSheet, IconButton, ProgressBar, Touchable } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { countDaysInRange, getMonthRange, selectInRange, type LocalMonth } from '../../diary';
import { createThemedStyles, useDiary, useFormatter } from '../../hooks';

interface MonthPickerProps {
  month: LocalMonth;
  lastMonth: LocalMonth;
  onSelect: (month: LocalMonth) => void;
  onClose: () => void;
}

const getYear = (month: LocalMonth) => Number(month.slice(0, 4));

function listMonths(year: number): LocalMonth[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

/** The months of one year. Each month's bar shows the share of its days that have an entry. */
export function MonthPicker({ month: selectedMonth, lastMonth, onSelect, onClose }: MonthPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { dayEntries } = useDiary();
  const [year, setYear] = useState(getYear(selectedMonth));

  function renderMonth(month: LocalMonth) {
    const range = getMonthRange(month);
    const count = selectInRange(dayEntries, range).length;
    const isDisabled = month > lastMonth;
    return (
      <Touchable
        key={month}
        role="radio"
        aria-label={`${formatDate(range.start, 'monthYear')}, ${count} ${t('calendar.totals.logged', { count })}`}
        aria-checked={month === selectedMonth}
        disabled={isDisabled}
        onPress={() => onSelect(month)}
        style={[styles.month, month === selectedMonth && styles.selected]}
      >
        <AppText variant="label" color={isDisabled ? 'disabledText' : 'text'} isCentered maxFontSizeMultiplier={1.5}>
          {formatDate(range.start, 'monthShort')}
        </AppText>
        {!isDisabled && <ProgressBar tone="green" fraction={count / countDaysInRange(range)} />}
      </Touchable>
    );
  }

  return (
    <BottomSheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          variant="square"
          accessibilityLabel={t('calendar.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="figure" aria-live="polite">
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="square"
          accessibilityLabel={t('calendar.nextYear')}
          isDisabled={year >= getYear(lastMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={String(year)} style={styles.months}>
        {listMonths(year).map(renderMonth)}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    gap: 6,
    minHeight: 56,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: tones.accent.foreground, backgroundColor: tones.accent.tint },
}));
