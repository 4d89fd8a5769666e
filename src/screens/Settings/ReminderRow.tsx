import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ToggleRow } from '../../components';
import { REMINDER_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { parseLocalTime, type Reminder } from '../../diary';
import { useFormatter, useIsLargeText, useServices } from '../../hooks';

/** A date without a daylight-saving change, on which every time of day exists. */
const PICKER_DATE = new Date(2000, 0, 1);

interface ReminderRowProps {
  reminder: Reminder;
  onChange: (changes: Partial<Reminder>) => void;
}

export function ReminderRow({ reminder: { kind, time, enabled }, onChange }: ReminderRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { DateTimePicker } = useServices();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeLabel = t(`reminders.${kind}.timeLabel`);

  function handleConfirm(value: Date) {
    setIsPickerOpen(false);
    onChange({ time: lightFormat(value, 'HH:mm') });
  }

  return (
    <View>
      <ToggleRow
        {...REMINDER_ICONS[kind]}
        isListRow
        label={t(`reminders.${kind}.label`)}
        hint={t(`reminders.${kind}.purpose`)}
        value={enabled}
        onChange={(value) => onChange({ enabled: value })}
      />
      {enabled && (
        <Chip
          icon="clock-outline"
          label={formatTime(time)}
          accessibilityLabel={`${timeLabel}: ${formatTime(time)}`}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.time, !isLargeText && styles.indented]}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={timeLabel}
          value={set(PICKER_DATE, parseLocalTime(time))}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { alignSelf: 'flex-start', marginLeft: SPACING.gutter, marginBottom: SPACING.gap, paddingHorizontal: 14 },
  // Aligns with the label, after the row's icon.
  indented: { marginLeft: 64 },
});
