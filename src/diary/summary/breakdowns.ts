import { countMatches } from '../datedRecords';
import { BODY_ZONES, NOT_WORN_REASONS, type BodyZone, type DayEntry, type NotWornReason } from '../records';

export interface DayCount<Value> {
  value: Value;
  dayCount: number;
}

/** Counts the matching entries for each value. Returns the values that occur, most frequent first. */
function countDays<Value>(
  entries: readonly DayEntry[],
  values: readonly Value[],
  matches: (entry: DayEntry, value: Value) => boolean,
): DayCount<Value>[] {
  return values
    .map((value) => ({ value, dayCount: countMatches(entries, (entry) => matches(entry, value)) }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** The value null counts the days not worn that give no reason. */
export function countNotWornReasons(entries: readonly DayEntry[]): DayCount<NotWornReason | null>[] {
  const reasons = [...NOT_WORN_REASONS, null];
  return countDays(entries, reasons, (entry, reason) => !entry.compressionWorn && entry.notWornReason === reason);
}

export function countPainZones(entries: readonly DayEntry[]): DayCount<BodyZone>[] {
  return countDays(entries, BODY_ZONES, (entry, zone) => entry.painZones.includes(zone));
}
