import { findById, findLatest, findOnDate, removeRecord, selectOnDate, upsertDatedRecord } from '../datedRecords';
import type { Diary } from '../diary';
import { assertWithinLimit } from '../LimitError';
import { findAutomaticPrescriptionId, type SessionLink } from '../prescriptions';
import type { TherapyKind, TherapySession } from '../records';

const DEFAULT_DURATIONS_MIN: Record<TherapyKind, number> = { mld: 45, manual: 30, exercise: 30, nutrition: 30 };

export type SessionInput = Omit<TherapySession, 'dayEntryId'>;
export type DayLogSession = Omit<SessionInput, 'date'>;

/**
 * Returns the initial values of a new session: the duration of the latest one of its kind, and the automatic link.
 * A day's log passes the rows that it already has as `daySessions`.
 */
export function createSessionDraft(
  diary: Diary,
  { id, date, kind }: Pick<TherapySession, 'id' | 'date' | 'kind'>,
  daySessions?: readonly SessionLink[],
): DayLogSession {
  const latestOfKind = findLatest(diary.therapySessions, (session) => session.kind === kind);
  return {
    id,
    kind,
    durationMin: latestOfKind?.durationMin ?? DEFAULT_DURATIONS_MIN[kind],
    note: '',
    prescriptionId: kind === 'mld' ? findAutomaticPrescriptionId(diary, date, daySessions) : null,
  };
}

/** The session refers to the entry of its date, if any. Only drainage keeps a link, and only to a stored prescription. */
export function saveTherapySession(diary: Diary, input: SessionInput): Diary {
  const { id, date, kind, durationMin, note } = input;
  const dayEntryId = findOnDate(diary.dayEntries, date)?.id ?? null;
  const prescriptionId = kind === 'mld' ? (findById(diary.prescriptions, input.prescriptionId)?.id ?? null) : null;
  const session: TherapySession = { id, dayEntryId, date, kind, durationMin, note, prescriptionId };
  const therapySessions = upsertDatedRecord(diary.therapySessions, session);
  assertWithinLimit('sessionsPerDay', selectOnDate(therapySessions, date).length);
  return { ...diary, therapySessions };
}

export function deleteTherapySession(diary: Diary, id: string): Diary {
  return { ...diary, therapySessions: removeRecord(diary.therapySessions, id) };
}
