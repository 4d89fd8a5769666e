import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { AppText } from '../display/AppText';
import { Field, useFieldBoxStyles, type FieldLabelProps } from './Field';

type InputProps = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoComplete' | 'autoFocus' | 'inputMode' | 'multiline' | 'onSubmitEditing' | 'placeholder'
>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldLabelProps, InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown at the end of the field, for example `kg`. */
  unit?: string;
  /** Distinguishes fields that share a visible label. */
  accessibilityLabel?: string;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, hint, isOptional, unit, accessibilityLabel = label, ...inputProps } = props;
  const { field, fieldState, formState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const { colors, tones, colorScheme } = useTheme();
  const boxStyles = useFieldBoxStyles();

  // An exceeded maximum is reported at once. Any other error may only mean that the input is incomplete.
  const isInputComplete = formState.isSubmitted || (!isFocused && field.value !== '');
  const error = isInputComplete || fieldState.error?.type === 'too_big' ? fieldState.error?.message : undefined;

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, error !== undefined && boxStyles.invalid]}>
        <TextInput
          ref={field.ref}
          aria-label={accessibilityLabel}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          placeholderTextColor={colors.secondaryText}
          cursorColor={tones.accent.foreground}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color="secondaryText">{unit}</AppText>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: it shifts the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 160, paddingTop: SPACING.gap, textAlignVertical: 'top' },
});
