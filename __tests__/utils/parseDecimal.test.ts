import { parseDecimal } from '../../src/utils/parseDecimal';

test.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  [' 93,5 ', 93.5],
  ['93,', 93],
  [',5', 0.5],
  ['093', 93],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', ',', '93,5,1', '1.093,5', '9 3', '-5', '1e3', '0x10', 'Infinity', '93abc'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
