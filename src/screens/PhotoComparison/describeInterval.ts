import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { countDaysBetween, parseLocalDate, shiftMonths, type LocalDate } from '../../diary';
import type { Translate } from '../../i18n';

/** Returns the time from `start` to the later or equal `end` in full months and remaining days. */
export function describeInterval(t: Translate, start: LocalDate, end: LocalDate): string {
  const calendarMonthCount = differenceInCalendarMonths(parseLocalDate(end), parseLocalDate(start));
  const monthCount = shiftMonths(start, calendarMonthCount) > end ? calendarMonthCount - 1 : calendarMonthCount;
  const dayCount = countDaysBetween(shiftMonths(start, monthCount), end);
  const parts = [
    monthCount > 0 && t('photos.comparison.months', { count: monthCount }),
    dayCount > 0 && t('common.days', { count: dayCount }),
  ].filter(Boolean);
  return parts.length === 0 ? t('photos.comparison.sameDay') : t('photos.comparison.apart', { time: parts.join(', ') });
}
