// Weights are unique by date, and measurements by site and date.
import { findById, removeRecord, selectOnDate, upsertDatedRecord } from '../datedRecords';
import type { LocalDate } from '../dates';
import type { Diary } from '../diary';
import { assertWithinLimit } from '../LimitError';
import type { Measurement, WeightEntry } from '../records';

/** A new record takes over the id of `conflict`, which edits it. A stored record that moves onto it deletes it. */
function overwriteRecord<T extends { id: string; date: LocalDate }>(
  records: readonly T[],
  record: T,
  conflict: T | undefined,
): readonly T[] {
  if (!conflict) {
    return upsertDatedRecord(records, record);
  }
  return findById(records, record.id)
    ? upsertDatedRecord(removeRecord(records, conflict.id), record)
    : upsertDatedRecord(records, { ...record, id: conflict.id });
}

/** Returns the other weight that `saveWeightEntry` would overwrite. A form asks before it does. */
export function findConflictingWeightEntry(
  diary: Diary,
  { id, date }: Pick<WeightEntry, 'id' | 'date'>,
): WeightEntry | undefined {
  return selectOnDate(diary.weightEntries, date).find((other) => other.id !== id);
}

export function saveWeightEntry(diary: Diary, entry: WeightEntry): Diary {
  const weightEntries = overwriteRecord(diary.weightEntries, entry, findConflictingWeightEntry(diary, entry));
  assertWithinLimit('weightEntries', weightEntries.length);
  return { ...diary, weightEntries };
}

export function deleteWeightEntry(diary: Diary, id: string): Diary {
  return { ...diary, weightEntries: removeRecord(diary.weightEntries, id) };
}

/** Returns the other measurement that `saveMeasurement` would overwrite. A form asks before it does. */
export function findConflictingMeasurement(
  diary: Diary,
  { id, date, site }: Pick<Measurement, 'id' | 'date' | 'site'>,
): Measurement | undefined {
  return selectOnDate(diary.measurements, date).find((other) => other.site === site && other.id !== id);
}

export function saveMeasurement(diary: Diary, measurement: Measurement): Diary {
  const measurements = overwriteRecord(diary.measurements, measurement, findConflictingMeasurement(diary, measurement));
  assertWithinLimit('measurements', measurements.length);
  return { ...diary, measurements };
}

export function deleteMeasurement(diary: Diary, id: string): Diary {
  return { ...diary, measurements: removeRecord(diary.measurements, id) };
}
