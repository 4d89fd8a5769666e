import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '../../components';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import type { LocalMonth } from '../../diary';
import { useFormatter } from '../../hooks';

interface MonthHeaderProps {
  month: LocalMonth;
  isLastMonth: boolean;
  onStep: (monthCount: number) => void;
  onOpenPicker: () => void;
}

export function MonthHeader({ month, isLastMonth, onStep, onOpenPicker }: MonthHeaderProps) {
  const { t } = useTranslation();
  const monthText = useFormatter().formatDate(`${month}-01`, 'monthYear');
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        accessibilityLabel={t('calendar.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={t('calendar.changeMonth', { month: monthText })}
        onPress={onOpenPicker}
        style={styles.monthButton}
      >
        <AppText variant="section" isCentered maxFontSizeMultiplier={1.3} style={styles.title}>
          {monthText}
        </AppText>
        <Icon name="menu-down" color="secondaryText" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        variant="plain"
        accessibilityLabel={t('calendar.nextMonth')}
        isDisabled={isLastMonth}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  monthButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.small,
    borderRadius: RADII.control,
  },
  title: { flexShrink: 1 },
});
