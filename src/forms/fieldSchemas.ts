// Schemas that turn a field's text into a record's value, with messages in the user's language.
import { z } from 'zod';
import type { NumberRange } from '../constants/limits';
import type { LocalDate } from '../diary';
import type { Translate } from '../i18n';
import { parseDecimal } from '../utils/parseDecimal';

function createNumberField(t: Translate) {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.required'))
    .transform(parseDecimal)
    .pipe(z.number(t('common.validation.notANumber')));
}

function createRangeSchema(t: Translate, { min, max }: NumberRange) {
  const message = t('common.validation.outOfRange', { min, max });
  return z.number().min(min, message).max(max, message);
}

/** Keeps two decimals, the precision that the screens show when the value is edited. */
export function createDecimalField(t: Translate, range: NumberRange) {
  return createNumberField(t)
    .pipe(createRangeSchema(t, range))
    .transform((value) => Math.round(value * 100) / 100);
}

export function createIntegerField(t: Translate, range: NumberRange) {
  return createNumberField(t).pipe(createRangeSchema(t, range).int(t('common.validation.notAWholeNumber')));
}

/** Trims the text. Text beyond `maxLength` is reported, never cut off. */
export function createTextField(t: Translate, maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) =>
        t('common.validation.tooLong', { max: maxLength, excess: [...String(input)].length - maxLength }),
    });
}

/** Yields null for blank text, and applies `field` to any other. */
export function createOptionalField<Output>(field: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

/** Rejects dates after `today`, except `storedDate`: a record dated ahead after westward travel stays editable. */
export function createPastDateField(t: Translate, today: LocalDate, storedDate?: LocalDate | null) {
  return z.string().refine((date) => date <= today || date === storedDate, t('common.validation.futureDate'));
}
