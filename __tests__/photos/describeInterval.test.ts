import { createI18n } from '../../src/i18n';
import { describeInterval } from '../../src/screens/PhotoComparison/describeInterval';

const { t } = createI18n('en');

test.each([
  ['2027-03-17', '2027-03-17', 'On the same day'],
  ['2027-02-28', '2027-03-01', '1 day apart'],
  ['2027-01-31', '2027-02-28', '1 month apart'],
  ['2028-01-29', '2028-02-28', '30 days apart'],
  ['2026-11-06', '2027-03-14', '4 months, 8 days apart'],
])('describes %s to %s as "%s"', (start, end, expected) => {
  expect(describeInterval(t, start, end)).toBe(expected);
});
