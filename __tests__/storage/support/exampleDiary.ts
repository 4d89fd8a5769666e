import {
  createDayEntry,
  createDiary,
  createDocument,
  createMeasurement,
  createPrescription,
  createProgressPhoto,
  createSession,
  createWeightEntry,
} from '../../support/records';
import { createPhoneWithDiary } from './phone';

export const PREMIUM_ENTITLEMENT = { premium: true, purchaseToken: 'token-1', verifiedAt: '2027-03-01T10:00:00+01:00' };

export const EXAMPLE_FILES = {
  'files/letter.pdf': '%PDF-1.4 letter',
  'files/thighs.jpg': '\xff\xd8\xff\xe0 thighs',
};

/** Has a record in every table, entries in two months, and every kind of reference. */
export const EXAMPLE_DIARY = createDiary({
  dayEntries: [
    createDayEntry('2027-01-30', { id: 'entry-a', note: 'Hüfte; "links", 2×\n{"id":' }),
    createDayEntry('2027-01-31', { id: 'entry-b', pain: 6, painZones: ['hips', 'thighs'] }),
    createDayEntry('2027-02-01', { id: 'entry-c', compressionWorn: false, notWornReason: 'skin' }),
  ],
  therapySessions: [
    createSession('2027-01-30', { id: 'session-a', dayEntryId: 'entry-a', prescriptionId: 'prescription-a' }),
    createSession('2027-02-01', { id: 'session-b', dayEntryId: 'entry-c', kind: 'exercise' }),
  ],
  weightEntries: [{ ...createWeightEntry('2027-01-30', 93.5), id: 'weight-a' }],
  measurements: [{ ...createMeasurement('2027-01-30', 'waist', 84.5), id: 'measurement-a' }],
  documents: [createDocument('2027-01-10', { id: 'document-a', filePath: 'files/letter.pdf', sizeBytes: 15 })],
  prescriptions: [createPrescription('2027-01-10', '2027-04-10', { id: 'prescription-a', documentId: 'document-a' })],
  progressPhotos: [createProgressPhoto('2027-01-30', { id: 'photo-a', filePath: 'files/thighs.jpg', sizeBytes: 11 })],
});

export function createExamplePhone() {
  return createPhoneWithDiary(EXAMPLE_DIARY, EXAMPLE_FILES);
}

export function grantPremium(phone) {
  return phone.store.commit((data) => ({ ...data, entitlement: PREMIUM_ENTITLEMENT }));
}

/** Replaces each `filePath` with the file's content, since import and restore generate file names. */
export function inlineFiles(diary, fileContents) {
  const inlineFile = ({ filePath, ...record }) => ({ ...record, content: fileContents[filePath] });
  return (
    diary && {
      ...diary,
      documents: diary.documents.map(inlineFile),
      progressPhotos: diary.progressPhotos.map(inlineFile),
    }
  );
}
