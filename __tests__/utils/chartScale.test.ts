import { createLinearScale, createValueAxis } from '../../src/utils/chartScale';

test('covers the values with round ticks', () => {
  expect(createValueAxis([90, 92.6, 95.3]).ticks).toEqual([90, 92, 94, 96]);
});

test('spans the minimum around a single value', () => {
  expect(createValueAxis([90]).ticks).toEqual([89, 89.5, 90, 90.5, 91]);
});

test('maps a domain onto a descending range', () => {
  expect(createLinearScale([0, 10], [100, 0])(4)).toBe(60);
});

test('centres a domain of one value', () => {
  expect(createLinearScale([5, 5], [0, 100])(5)).toBe(50);
});
