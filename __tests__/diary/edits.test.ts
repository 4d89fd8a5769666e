import {
  createSessionDraft,
  deleteDocument,
  deleteMeasurement,
  deleteProgressPhoto,
  deleteTherapySession,
  deleteWeightEntry,
  findConflictingMeasurement,
  findConflictingWeightEntry,
  LimitError,
  saveDocument,
  saveMeasurement,
  saveProfile,
  saveProgressPhoto,
  saveTherapySession,
  saveWeightEntry,
  SizeLimitError,
} from '../../src/diary';
import {
  createDayEntry,
  createDiary,
  createDocument,
  createMeasurement,
  createPrescription,
  createProgressPhoto,
  createSession,
  createWeightEntry,
} from '../support/records';
import { createSessions, repeatValue, TODAY } from './patterns';

const YESTERDAY = '2027-06-16';
const MEGABYTE = 1024 * 1024;

describe('therapy sessions', () => {
  const dayEntries = [createDayEntry('2027-06-15', { id: 'tuesday' }), createDayEntry(TODAY, { id: 'thursday' })];
  const prescriptions = [createPrescription('2027-06-01', '2027-07-01', { id: 'prescription' })];
  const session = createSession(TODAY, { dayEntryId: 'thursday', prescriptionId: 'prescription', durationMin: 50 });
  const diary = createDiary({ dayEntries, prescriptions, therapySessions: [session] });

  test.each([
    [{ date: '2027-06-15' }, { dayEntryId: 'tuesday', prescriptionId: 'prescription' }],
    [{ date: YESTERDAY }, { dayEntryId: null }],
    [{ kind: 'exercise' }, { prescriptionId: null }],
    [{ prescriptionId: null }, { prescriptionId: null }],
    [{ prescriptionId: 'deleted' }, { prescriptionId: null }],
  ])('the change %j leaves the references %j', (changes, expected) => {
    expect(saveTherapySession(diary, { ...session, ...changes }).therapySessions).toMatchObject([expected]);
  });

  test('adding one creates no day entry', () => {
    expect(saveTherapySession(diary, createSession(YESTERDAY)).dayEntries).toBe(dayEntries);
  });

  test('none can move to a day that has twelve', () => {
    const fullDiary = createDiary({ therapySessions: [...createSessions(12, YESTERDAY), session] });
    expect(() => saveTherapySession(fullDiary, { ...session, date: YESTERDAY })).toThrow(
      new LimitError('sessionsPerDay'),
    );
  });

  test.each([
    ['mld', 50],
    ['exercise', 30],
  ])('a new %s session starts with %i minutes, the latest or the default duration', (kind, expected) => {
    expect(createSessionDraft(diary, { id: 'new', date: TODAY, kind }).durationMin).toBe(expected);
  });
});

describe('weights', () => {
  const weightEntries = [createWeightEntry(YESTERDAY, 91), createWeightEntry(TODAY, 90)];
  const [earlier, later] = weightEntries;
  const diary = createDiary({ weightEntries });

  test('a form finds the weight that it would overwrite', () => {
    expect(findConflictingWeightEntry(diary, { id: earlier.id, date: TODAY })).toBe(later);
  });

  test('a weight does not conflict with itself', () => {
    expect(findConflictingWeightEntry(diary, later)).toBeUndefined();
  });

  test('adding to a date that has one edits it', () => {
    const result = saveWeightEntry(diary, createWeightEntry(TODAY, 89));
    expect(result.weightEntries).toEqual([earlier, { ...later, weightKg: 89 }]);
  });

  test('moving one onto a date that has one replaces that one', () => {
    expect(saveWeightEntry(diary, { ...earlier, date: TODAY }).weightEntries).toEqual([{ ...earlier, date: TODAY }]);
  });

  test('weight 10,001 is refused', () => {
    const fullDiary = createDiary({ weightEntries: repeatValue(10_000, earlier) });
    expect(() => saveWeightEntry(fullDiary, later)).toThrow(new LimitError('weightEntries'));
  });
});

describe('measurements', () => {
  const waist = createMeasurement(TODAY, 'waist', 84);
  const diary = createDiary({ measurements: [waist] });

  test('another site on the same date is no conflict', () => {
    expect(findConflictingMeasurement(diary, createMeasurement(TODAY, 'hips', 120))).toBeUndefined();
  });

  test('adding to a site and date that has one edits it', () => {
    const result = saveMeasurement(diary, createMeasurement(TODAY, 'waist', 83));
    expect(result.measurements).toEqual([{ ...waist, circumferenceCm: 83 }]);
  });

  test('measurement 10,001 is refused', () => {
    const fullDiary = createDiary({ measurements: repeatValue(10_000, waist) });
    expect(() => saveMeasurement(fullDiary, createMeasurement(TODAY, 'hips', 120))).toThrow(
      new LimitError('measurements'),
    );
  });
});

describe('documents and photos', () => {
  const createDocuments = (count, overrides = {}) =>
    Array.from({ length: count }, () => createDocument(TODAY, overrides));
  const addDocument = (documents, isPremium) =>
    saveDocument(createDiary({ documents }), createDocument('2026-06-17'), { isPremium });
  const addPhoto = (documents, sizeBytes = 1) =>
    saveProgressPhoto(createDiary({ documents }), createProgressPhoto(TODAY, { sizeBytes }));

  test('a free user can add a second document, which is ordered by its date', () => {
    const { documents } = addDocument(createDocuments(1), false);
    expect(documents.map(({ documentDate }) => documentDate)).toEqual(['2026-06-17', TODAY]);
  });

  test('a free user cannot add a third document', () => {
    expect(() => addDocument(createDocuments(2), false)).toThrow(new LimitError('freeDocuments'));
  });

  test('a premium user can add a third document', () => {
    expect(addDocument(createDocuments(2), true).documents).toHaveLength(3);
  });

  test('a third document can be renamed after a refund', () => {
    const documents = createDocuments(3);
    const result = saveDocument(createDiary({ documents }), { ...documents[2], title: 'Letter' }, { isPremium: false });
    expect(result.documents[2].title).toBe('Letter');
  });

  test('documents and photos share the limit of 2,000 files', () => {
    expect(addPhoto(createDocuments(1999)).progressPhotos).toHaveLength(1);
    expect(() => addPhoto(createDocuments(2000))).toThrow(new LimitError('files'));
  });

  test('one file can have 20 MB and no more', () => {
    expect(addPhoto([], 20 * MEGABYTE).progressPhotos).toHaveLength(1);
    expect(() => addPhoto([], 20 * MEGABYTE + 1)).toThrow(new SizeLimitError('file'));
  });

  test('all files can have 2 GB and no more', () => {
    const documents = createDocuments(127, { sizeBytes: 16 * MEGABYTE });
    expect(addPhoto(documents, 16 * MEGABYTE).progressPhotos).toHaveLength(1);
    expect(() => addPhoto(documents, 16 * MEGABYTE + 1)).toThrow(new SizeLimitError('allFiles'));
  });

  test('deleting a document keeps its prescription without the reference', () => {
    const documents = createDocuments(1);
    const prescriptions = [createPrescription(TODAY, '2027-07-01', { documentId: documents[0].id })];
    const result = deleteDocument(createDiary({ documents, prescriptions }), documents[0].id);
    expect(result).toMatchObject({ documents: [], prescriptions: [{ documentId: null }] });
  });
});

test.each([
  ['therapySessions', deleteTherapySession, () => createSession(TODAY)],
  ['weightEntries', deleteWeightEntry, () => createWeightEntry(TODAY, 90)],
  ['measurements', deleteMeasurement, () => createMeasurement(TODAY, 'waist', 84)],
  ['progressPhotos', deleteProgressPhoto, () => createProgressPhoto(TODAY)],
])('deleting from %s removes only that record', (table, deleteRecord, createRecord) => {
  const [deleted, kept] = [createRecord(), createRecord()];
  expect(deleteRecord(createDiary({ [table]: [deleted, kept] }), deleted.id)[table]).toEqual([kept]);
});

test('saving the profile keeps the fields that it does not name', () => {
  expect(saveProfile(createDiary(), { heightCm: null }).profile).toMatchObject({
    heightCm: null,
    birthDate: '1988-03-04',
  });
});
