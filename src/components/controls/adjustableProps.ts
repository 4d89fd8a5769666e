import type { ViewProps } from 'react-native';
import type { NumberRange } from '../../constants/limits';

export interface AdjustableValue {
  /** The control's accessible name. */
  label: string;
  /** Null until the user sets it. */
  value: number | null;
  /** The value as a screen reader speaks it. */
  valueText: string;
  range: NumberRange;
  step?: number;
  onChange: (value: number) => void;
}

/** Moves `value` one step in `direction` within `range`. An unset value moves to the minimum. */
export function stepValue({ value, range, step = 1 }: AdjustableValue, direction: 1 | -1): number {
  return value === null ? range.min : Math.min(range.max, Math.max(range.min, value + direction * step));
}

/** Returns the props with which VoiceOver and TalkBack adjust a value by swiping up and down. */
export function createAdjustableProps(adjustable: AdjustableValue): ViewProps {
  return {
    accessible: true,
    // Not `role`: iOS maps its value `slider` to no trait.
    accessibilityRole: 'adjustable',
    'aria-label': adjustable.label,
    'aria-valuemin': adjustable.range.min,
    'aria-valuemax': adjustable.range.max,
    // The native property is an integer.
    'aria-valuenow': Math.round(adjustable.value ?? adjustable.range.min),
    'aria-valuetext': adjustable.valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      adjustable.onChange(stepValue(adjustable, nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
}
