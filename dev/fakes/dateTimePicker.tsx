import { useEffect } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services';

/** A picker without controls. A test answers it through the props that `getOpenPicker` returns. */
export function createFakeDateTimePicker() {
  let openPicker: DateTimePickerProps | null = null;

  function DateTimePicker(props: DateTimePickerProps) {
    useEffect(() => {
      openPicker = props;
      return () => {
        openPicker = null;
      };
    }, [props]);
    return <View testID="date-time-picker" />;
  }

  function getOpenPicker(): DateTimePickerProps {
    if (!openPicker) {
      throw new Error('No DateTimePicker is mounted');
    }
    return openPicker;
  }

  return { DateTimePicker, getOpenPicker };
}
