import { formatISO } from 'date-fns/formatISO';
import type { LocalDate } from './dates';

/** An ISO 8601 instant with the UTC offset at which it was recorded: `2027-06-17T20:25:00+02:00`. */
export type Timestamp = string;

export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** Returns the calendar date at the offset where `timestamp` was recorded, whatever the current time zone. */
export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}
