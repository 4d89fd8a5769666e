import { findById, removeRecord, updateRecords, upsertRecord } from '../datedRecords';
import type { Diary } from '../diary';
import { assertWithinLimit } from '../LimitError';
import type { Prescription } from '../records';
import { findLinkableSessions } from './linking';

/** With `linkSessions`, also links the result of `findLinkableSessions`. Existing links stay in either case. */
export function savePrescription(diary: Diary, input: Prescription, { linkSessions = false } = {}): Diary {
  const prescription = { ...input, documentId: findById(diary.documents, input.documentId)?.id ?? null };
  const prescriptions = upsertRecord(diary.prescriptions, prescription, ({ issuedDate }) => issuedDate);
  assertWithinLimit('prescriptions', prescriptions.length);
  const sessionsToLink = new Set(linkSessions ? findLinkableSessions(diary, prescription) : []);
  const therapySessions = updateRecords(diary.therapySessions, (session) => sessionsToLink.has(session), {
    prescriptionId: prescription.id,
  });
  return { ...diary, prescriptions, therapySessions };
}

/** The prescription's sessions and document stay. */
export function deletePrescription(diary: Diary, id: string): Diary {
  return {
    ...diary,
    prescriptions: removeRecord(diary.prescriptions, id),
    therapySessions: updateRecords(diary.therapySessions, ({ prescriptionId }) => prescriptionId === id, {
      prescriptionId: null,
    }),
  };
}
