import fc from 'fast-check';
import { RANGES } from '../../src/constants/limits';
import {
  createDecimalField,
  createIntegerField,
  createOptionalField,
  createPastDateField,
  createTextField,
} from '../../src/forms/fieldSchemas';
import { createI18n } from '../../src/i18n';

const { t } = createI18n('en');
const weightField = createDecimalField(t, RANGES.weightKg);

function getMessage(field, input) {
  return field.safeParse(input).error?.issues[0].message;
}

test.each([
  ['20', 20],
  ['350,0', 350],
  ['93.456', 93.46],
])('accepts the weight %j as %d', (text, expected) => {
  expect(weightField.parse(text)).toBe(expected);
});

test.each([
  ['  ', 'Please fill this in.'],
  ['ninety', 'Enter only the number, without a unit.'],
  ['19,99', 'Enter a value from 20 to 350.'],
  ['350.01', 'Enter a value from 20 to 350.'],
])('rejects the weight %j with its cause', (text, expected) => {
  expect(getMessage(weightField, text)).toBe(expected);
});

test('rejects a fraction in an integer field', () => {
  expect(getMessage(createIntegerField(t, RANGES.durationMin), '45,5')).toBe('Enter a whole number.');
});

test('yields null for a blank optional field', () => {
  expect(createOptionalField(weightField).parse(' ')).toBeNull();
});

test('does not count surrounding spaces toward the length limit', () => {
  expect(createTextField(t, 3).parse(' abc \n')).toBe('abc');
});

test('counts an emoji as one excess character', () => {
  expect(getMessage(createTextField(t, 3), 'ab🙂🙂')).toBe('Up to 3 characters fit here. Remove 1.');
});

test('accepts the stored date of a record that lies after today', () => {
  expect(createPastDateField(t, '2027-03-17', '2027-03-18').parse('2027-03-18')).toBe('2027-03-18');
});

test('turns any text into a weight within its range or into a translated message', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789.,-+e \u00a0'), maxLength: 8 });
  const property = fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
    const { success, data, error } = weightField.safeParse(text);
    expect(success ? data >= 20 && data <= 350 : /^(Please fill|Enter )/.test(error.issues[0].message)).toBe(true);
  });
  fc.assert(property, { seed: 20270317, numRuns: 2000 });
});
