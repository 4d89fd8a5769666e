import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../device';
import { normalizeBounds } from './pickerBounds';

const MONDAY = 1;

/** Android's picker. It opens once: opening it again on a render would reset the selection. */
export function DateTimeDialog(props: DateTimePickerProps): null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { mode, prefersYearSelection } = latestProps.current;
    DateTimePickerAndroid.open({
      ...normalizeBounds(latestProps.current),
      mode,
      is24Hour: uses24HourClock(),
      firstDayOfWeek: MONDAY,
      display: prefersYearSelection ? 'spinner' : 'default',
      onValueChange: (_event, value) => latestProps.current.onConfirm(value),
      onDismiss: () => latestProps.current.onDismiss(),
      onError: () => latestProps.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, []);

  return null;
}
