import { normalizeBounds } from '../../src/services/native/pickerBounds';

const MAY = new Date(2027, 4, 1, 12);
const JUNE = new Date(2027, 5, 1, 12);
const JULY = new Date(2027, 6, 1, 12);

test('keeps a value inside its bounds', () => {
  expect(normalizeBounds({ value: JUNE, minimumDate: MAY, maximumDate: JULY }).value).toEqual(JUNE);
});

test('lowers a value after the maximum', () => {
  expect(normalizeBounds({ value: JULY, maximumDate: JUNE }).value).toEqual(JUNE);
});

test('raises a value before the minimum', () => {
  expect(normalizeBounds({ value: MAY, minimumDate: JUNE }).value).toEqual(JUNE);
});

test('lowers a minimum after the maximum', () => {
  expect(normalizeBounds({ value: MAY, minimumDate: JULY, maximumDate: JUNE })).toEqual({
    value: JUNE,
    minimumDate: JUNE,
    maximumDate: JUNE,
  });
});
