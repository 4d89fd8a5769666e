import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Chip } from './Chip';

interface GroupProps<T> {
  /** The group's accessible name. `LabelledChipGroup` also shows it. */
  accessibilityLabel: string;
  options: readonly T[];
  getLabel: (option: T) => string;
  style?: StyleProp<ViewStyle>;
}

export interface ChipGroupProps<T> extends GroupProps<T> {
  value: T | null;
  onChange: (value: T) => void;
  /** Makes the choice optional: called when the selected chip is pressed again. */
  onClear?: () => void;
}

/** A single choice. The chips share the width and wrap when they do not fit. */
export function ChipGroup<T extends string | number>(props: ChipGroupProps<T>) {
  const { accessibilityLabel, options, getLabel, value, onChange, onClear, style } = props;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.group, style]}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => (option === value ? onClear?.() : onChange(option))}
          style={[styles.sharedWidth, options.length === 5 && styles.thirdWidth]}
        />
      ))}
    </View>
  );
}

interface MultipleChipGroupProps<T> extends GroupProps<T> {
  values: readonly T[];
  /** Receives the selected options in the order of `options`. */
  onChange: (values: T[]) => void;
}

export function MultipleChipGroup<T extends string>(props: MultipleChipGroupProps<T>) {
  const { accessibilityLabel, options, getLabel, values, onChange, style } = props;

  function toggleOption(toggled: T) {
    onChange(options.filter((option) => (option === toggled ? !values.includes(option) : values.includes(option))));
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={[styles.group, style]}>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          isSelected={values.includes(option)}
          onPress={() => toggleOption(option)}
          style={styles.sharedWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The free width becomes the padding, so that a row wraps as late as possible.
  sharedWidth: { flexGrow: 1, paddingHorizontal: SPACING.tiny },
  // Five chips break into three and two, so that none stands alone on a row.
  thirdWidth: { minWidth: '28%' },
});
