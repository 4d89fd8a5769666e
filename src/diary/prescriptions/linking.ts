import { countMatches, selectInRange, selectOnDate } from '../datedRecords';
import type { LocalDate } from '../dates';
import type { Diary } from '../diary';
import type { Prescription, TherapySession } from '../records';

export type SessionLink = Pick<TherapySession, 'kind' | 'prescriptionId'>;

function countRemainingUnits({ id, unitsPrescribed }: Prescription, sessions: readonly SessionLink[]): number {
  const usedUnits = countMatches(sessions, ({ kind, prescriptionId }) => kind === 'mld' && prescriptionId === id);
  return Math.max(0, unitsPrescribed - usedUnits);
}

/** Oldest first. */
export function listValidPrescriptions(diary: Diary, date: LocalDate): Prescription[] {
  return diary.prescriptions.filter(({ issuedDate, validUntil }) => issuedDate <= date && date <= validUntil);
}

/**
 * Returns the link for a new drainage session on `date`: the oldest prescription that is valid and has units left.
 * A day's log passes its unsaved rows as `daySessions`; they count instead of the stored sessions of `date`.
 */
export function findAutomaticPrescriptionId(
  diary: Diary,
  date: LocalDate,
  daySessions: readonly SessionLink[] = selectOnDate(diary.therapySessions, date),
): string | null {
  const sessions = [...diary.therapySessions.filter((session) => session.date !== date), ...daySessions];
  const validPrescriptions = listValidPrescriptions(diary, date);
  return validPrescriptions.find((prescription) => countRemainingUnits(prescription, sessions) > 0)?.id ?? null;
}

/** Returns the oldest unlinked drainage sessions in the period of `prescription`, at most one for each unit left. */
export function findLinkableSessions(diary: Diary, prescription: Prescription): TherapySession[] {
  return selectInRange(diary.therapySessions, { start: prescription.issuedDate, end: prescription.validUntil })
    .filter(({ kind, prescriptionId }) => kind === 'mld' && prescriptionId === null)
    .slice(0, countRemainingUnits(prescription, diary.therapySessions));
}
