import type { DateTimePickerProps } from '../device';

type PickerBounds = Pick<DateTimePickerProps, 'value' | 'minimumDate' | 'maximumDate'>;

/**
 * Returns bounds that the library accepts, with `value` inside them. It throws for a minimum after the maximum,
 * which occurs when a stored date lies after today; the maximum then takes precedence.
 */
export function normalizeBounds({ value, minimumDate, maximumDate }: PickerBounds): PickerBounds {
  const minimum = minimumDate && maximumDate && minimumDate > maximumDate ? maximumDate : minimumDate;
  const raisedValue = minimum && value < minimum ? minimum : value;
  return {
    value: maximumDate && raisedValue > maximumDate ? maximumDate : raisedValue,
    minimumDate: minimum,
    maximumDate,
  };
}
