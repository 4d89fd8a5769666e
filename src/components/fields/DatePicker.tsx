import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { parseLocalDate, toLocalDate, type LocalDate } from '../../diary';
import { useServices } from '../../hooks';

interface DatePickerProps {
  title: string;
  date: LocalDate;
  /** The latest date offered. A later `date` stays selectable. */
  maxDate?: LocalDate;
  prefersYearSelection?: boolean;
  onConfirm: (date: LocalDate) => void;
  onDismiss: () => void;
}

const MIN_DATE = '1900-01-01';

/** The platform's date picker for local dates. It opens when mounted. */
export function DatePicker({ date, maxDate, onConfirm, ...pickerProps }: DatePickerProps) {
  const { DateTimePicker } = useServices();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      value={parseLocalDate(date)}
      minimumDate={startOfDay(parseLocalDate(MIN_DATE))}
      maximumDate={maxDate === undefined ? undefined : endOfDay(parseLocalDate(date > maxDate ? date : maxDate))}
      onConfirm={(value) => onConfirm(toLocalDate(value))}
    />
  );
}
