import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '../controls/ChipGroup';
import { Field, type FieldLabelProps } from './Field';

type LabelledChipGroupProps<T> = FieldLabelProps & Omit<ChipGroupProps<T>, 'accessibilityLabel' | 'style'>;

/** A single choice below its label, for a value that no form holds as is. */
export function LabelledChipGroup<T extends string | number>(props: LabelledChipGroupProps<T>) {
  const { label, hint, isOptional, ...groupProps } = props;
  return (
    <Field label={label} hint={hint} isOptional={isOptional}>
      <ChipGroup accessibilityLabel={label} {...groupProps} />
    </Field>
  );
}

interface ChipFieldProps<Values extends FieldValues, Output, T>
  extends FieldLabelProps, Pick<ChipGroupProps<T>, 'options' | 'getLabel'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, NoInfer<T> | null>;
}

/** A single choice in a form. With `isOptional`, pressing the selected chip sets the value to null. */
export function ChipField<Values extends FieldValues, Output, T extends string | number>(
  props: ChipFieldProps<Values, Output, T>,
) {
  const { control, name, ...groupProps } = props;
  const { field } = useController({ control, name });
  return (
    <LabelledChipGroup
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
      onClear={groupProps.isOptional ? () => field.onChange(null) : undefined}
    />
  );
}
