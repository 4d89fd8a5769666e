import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLanguage, useServices, useTheme } from '../../hooks';
import type { DateTimePickerProps } from '../device';
import { normalizeBounds } from './pickerBounds';

/** The app's language with the phone's region and clock. Weeks start on Monday, as in the rest of the app. */
function usePickerLocale(): string {
  const language = useLanguage();
  const { region, uses24HourClock } = useServices().deviceSettings.getLocale();
  return `${language}_${region}@fw=mon;hours=${uses24HourClock ? 'h23' : 'h12'}`;
}

/** iOS's picker. The system supplies only the control, so the app supplies the sheet and its confirmation. */
export function DateTimeSheet({
  mode,
  title,
  prefersYearSelection,
  onConfirm,
  onDismiss,
  ...bounds
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colorScheme, tones } = useTheme();
  const locale = usePickerLocale();
  const { value, minimumDate, maximumDate } = normalizeBounds(bounds);
  const [selection, setSelection] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selection)} />}
    >
      <View style={styles.picker}>
        <SystemPicker
          mode={mode}
          display={mode === 'date' && !prefersYearSelection ? 'inline' : 'spinner'}
          value={selection}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={locale}
          themeVariant={colorScheme}
          accentColor={tones.accent.foreground}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The control has a fixed width, which on the narrowest phones includes the sheet's gutters.
  picker: { alignItems: 'center', marginHorizontal: -SPACING.gutter },
});
