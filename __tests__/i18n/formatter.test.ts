import { createFormatter } from '../../src/i18n';

const american = createFormatter('en', { region: 'US', decimalSeparator: '.', uses24HourClock: false });
const british = createFormatter('en', { region: 'GB', decimalSeparator: '.', uses24HourClock: true });
const german = createFormatter('de', { region: 'DE', decimalSeparator: ',', uses24HourClock: true });

test.each([
  ['June 17, 2027', american],
  ['17 June 2027', british],
  ['17. Juni 2027', german],
])('formats a date in regional order as %s', (expected, formatter) => {
  expect(formatter.formatDate('2027-06-17', 'long')).toBe(expected);
});

test('adds the year to a date of another year', () => {
  expect(british.formatRecentDate('2026-12-31', '2027-01-01')).toBe('31 December 2026');
});

test('names both years of a range that crosses New Year', () => {
  expect(british.formatDateRange({ start: '2026-12-28', end: '2027-01-03' }, '2027-01-05')).toBe(
    '28 Dec 2026 – 3 Jan 2027',
  );
});

test('uses the regional decimal separator', () => {
  expect(german.formatDecimal(93.5, 1)).toBe('93,5');
});

test('rounds a half upward although its binary value is below the half', () => {
  expect(british.formatDecimal(90.05, 1)).toBe('90.1');
});

test.each([
  [-2.3, '−2.3'],
  [0.4, '+0.4'],
  [-0.04, '0.0'],
])('formats the difference %d as %s', (value, expected) => {
  expect(british.formatDifference(value, 1)).toBe(expected);
});

test.each([
  [90, '90.0'],
  [93.55, '93.55'],
])('formats the reading %d as %s', (value, expected) => {
  expect(british.formatReading(value)).toBe(expected);
});

test.each([
  [2, '+2.0'],
  [-0.25, '−0.25'],
])('formats the difference %d between readings as %s', (value, expected) => {
  expect(british.formatReadingDifference(value)).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['20:30', '8:30 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(american.formatTime(time)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(british.formatDuration(minutes)).toBe(expected);
});
