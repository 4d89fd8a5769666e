import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { LocalDate } from '../../diary';
import { useFormatter, useToday } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { DatePicker } from './DatePicker';
import { Field, useFieldBoxStyles, type FieldLabelProps } from './Field';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LocalDate | null>;
  allowsFuture?: boolean;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  /** Where the picker opens while the value is null. Defaults to today. */
  initialPickerDate?: LocalDate;
  prefersYearSelection?: boolean;
}

export function DateField<Values extends FieldValues, Output>(props: DateFieldProps<Values, Output>) {
  const { control, name, allowsFuture, isClearable, initialPickerDate, prefersYearSelection, ...labelProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const boxStyles = useFieldBoxStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date: LocalDate | null = field.value;
  const dateText = date === null ? t('common.notSet') : formatDate(date, 'long');

  function handleConfirm(pickedDate: LocalDate) {
    setIsPickerOpen(false);
    field.onChange(pickedDate);
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${labelProps.label}: ${dateText}`}
          onPress={() => setIsPickerOpen(true)}
          style={[boxStyles.box, styles.flexible, fieldState.invalid && boxStyles.invalid]}
        >
          <AppText color={date === null ? 'secondaryText' : 'text'} style={styles.flexible}>
            {dateText}
          </AppText>
          <Icon name="calendar-blank-outline" color="secondaryText" />
        </Touchable>
        {isClearable && date !== null && (
          <IconButton
            icon="close"
            variant="plain"
            color="secondaryText"
            accessibilityLabel={t('common.clearField', { field: labelProps.label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={labelProps.label}
          date={date ?? initialPickerDate ?? today}
          maxDate={allowsFuture ? undefined : today}
          prefersYearSelection={prefersYearSelection}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  flexible: { flex: 1 },
});
