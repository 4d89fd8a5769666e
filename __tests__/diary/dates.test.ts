import {
  countDaysBetween,
  countFullYearsBetween,
  getMonthRange,
  getReminderDate,
  getTimestampDate,
  getWeekRange,
  listDates,
  parseLocalDate,
  shiftDays,
  shiftMonths,
  toLocalDate,
  toTimestamp,
} from '../../src/diary';
import { setTimeZone, TIME_ZONES } from '../support/timeZones';

describe('the local date of an instant', () => {
  test.each([
    ['America/Los_Angeles', '2027-06-18T03:25:00Z', '2027-06-17', '2027-06-17T20:25:00-07:00'],
    ['Pacific/Auckland', '2027-06-16T12:10:00Z', '2027-06-17', '2027-06-17T00:10:00+12:00'],
    ['Europe/Berlin', '2027-03-28T22:30:00Z', '2027-03-29', '2027-03-29T00:30:00+02:00'],
  ])('in %s, %s is on %s', (timeZone, instant, date, timestamp) => {
    setTimeZone(timeZone);
    expect(toLocalDate(new Date(instant))).toBe(date);
    expect(toTimestamp(new Date(instant))).toBe(timestamp);
  });

  test('a timestamp from Berlin keeps its date in New York', () => {
    setTimeZone('Europe/Berlin');
    const timestamp = toTimestamp(new Date('2027-06-16T22:10:00Z'));
    setTimeZone('America/New_York');
    expect(getTimestampDate(timestamp)).toBe('2027-06-17');
  });
});

describe.each(TIME_ZONES)('date arithmetic in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('every date of a leap year survives parsing', () => {
    const dates = listDates({ start: '2028-01-01', end: '2028-12-31' });
    expect(dates).toHaveLength(366);
    expect(dates.map((date) => toLocalDate(parseLocalDate(date)))).toEqual(dates);
  });

  test('shifting by one day crosses every daylight-saving change', () => {
    const dates = listDates({ start: '2027-01-01', end: '2028-01-01' });
    expect(dates.slice(0, -1).map((date) => shiftDays(date, 1))).toEqual(dates.slice(1));
  });

  test('the days around a daylight-saving change count as whole days', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  test.each(['2027-12-27', '2028-01-02'])('%s is in the week from Monday to Sunday', (date) => {
    expect(getWeekRange(date)).toEqual({ start: '2027-12-27', end: '2028-01-02' });
  });

  test('February of a leap year ends on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
  });

  test('shifting into a shorter month gives its last day', () => {
    expect(shiftMonths('2027-08-31', -6)).toBe('2027-02-28');
  });

  test('an age increases on the birthday', () => {
    expect(countFullYearsBetween('1986-04-04', '2027-04-03')).toBe(40);
    expect(countFullYearsBetween('1986-04-04', '2027-04-04')).toBe(41);
  });

  test.each([
    ['23:30', '2027-06-18T00:10', '2027-06-17'],
    ['20:00', '2027-06-18T19:59', '2027-06-17'],
    ['20:00', '2027-06-18T20:00', '2027-06-18'],
    ['20:00', '2027-06-18T23:59', '2027-06-18'],
  ])('the %s reminder pressed at %s is for %s', (time, localTime, expected) => {
    expect(getReminderDate(time, new Date(localTime))).toBe(expected);
  });
});
