import { lightFormat } from 'date-fns/lightFormat';
import { shiftDays, toLocalDate, type LocalDate } from '../dates';
import type { LocalTime } from '../settings';

/** Returns the day of a reminder that is pressed at `now`: that of the latest occurrence of `time`. */
export function getReminderDate(time: LocalTime, now: Date): LocalDate {
  const today = toLocalDate(now);
  return lightFormat(now, 'HH:mm') >= time ? today : shiftDays(today, -1);
}
