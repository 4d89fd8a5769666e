import {
  createSessionDraft,
  deletePrescription,
  findAutomaticPrescriptionId,
  findLinkableSessions,
  getPrescriptionStatuses,
  getSessionUnits,
  LimitError,
  savePrescription,
} from '../../src/diary';
import { createDiary, createDocument, createPrescription, createSession } from '../support/records';
import { createSessions, getDateDaysAgo, repeatValue, TODAY } from './patterns';

const older = createPrescription('2027-05-01', '2027-06-30', { id: 'older', unitsPrescribed: 2 });
const newer = createPrescription('2027-06-10', '2027-08-31', { id: 'newer' });
const createLinkedSession = (date, prescriptionId = 'older') => createSession(date, { prescriptionId });

describe('the status of a prescription for ten units', () => {
  function getStatus(usedUnits, daysUntilExpiry, laterPrescriptions = []) {
    const prescription = createPrescription('2027-01-01', getDateDaysAgo(-daysUntilExpiry));
    const therapySessions = createSessions(usedUnits, '2027-02-01', { prescriptionId: prescription.id });
    const diary = createDiary({ prescriptions: [prescription, ...laterPrescriptions], therapySessions });
    return getPrescriptionStatuses(diary, TODAY)[0];
  }

  test.each([
    [7, 3, false],
    [8, 2, true],
    [9, 1, true],
    [11, 0, true],
  ])('with %i used has %i left; follow-up due: %p', (usedUnits, remainingUnits, isFollowUpDue) => {
    expect(getStatus(usedUnits, 60)).toMatchObject({ usedUnits, remainingUnits, isFollowUpDue });
  });

  test.each([
    [8, { isExpiring: false, isExpired: false, isFollowUpDue: false, isShownOnDashboard: false }],
    [7, { isExpiring: true, isExpired: false, isFollowUpDue: false, isShownOnDashboard: true }],
    [0, { isExpiring: true, isExpired: false, isFollowUpDue: false, isShownOnDashboard: true }],
    [-1, { isExpiring: false, isExpired: true, isFollowUpDue: true, isShownOnDashboard: true }],
    [-29, { isFollowUpDue: true, isShownOnDashboard: true }],
    [-30, { isFollowUpDue: true, isShownOnDashboard: false }],
  ])('with %i days until expiry is %j', (daysUntilExpiry, expected) => {
    expect(getStatus(0, daysUntilExpiry)).toMatchObject(expected);
  });

  test('has no expiry warning once every unit is used', () => {
    expect(getStatus(10, 3).isExpiring).toBe(false);
  });

  test('needs no follow-up when a later prescription exists', () => {
    expect(getStatus(9, -1, [newer])).toMatchObject({ isFollowUpDue: false, isShownOnDashboard: false });
  });
});

test('units are numbered by date within each prescription', () => {
  const therapySessions = [
    createLinkedSession('2027-06-11'),
    createLinkedSession('2027-06-12', 'newer'),
    createSession('2027-06-13'),
    createLinkedSession('2027-06-14'),
  ];
  const units = getSessionUnits(createDiary({ prescriptions: [older, newer], therapySessions }));
  expect(therapySessions.map(({ id }) => units.get(id))).toEqual([
    { unitNumber: 1, unitsPrescribed: 2 },
    { unitNumber: 1, unitsPrescribed: 10 },
    undefined,
    { unitNumber: 2, unitsPrescribed: 2 },
  ]);
});

describe('the automatic link', () => {
  const createTrackedDiary = (therapySessions = []) => createDiary({ prescriptions: [older, newer], therapySessions });

  test.each([
    ['2027-04-30', null],
    ['2027-05-01', 'older'],
    ['2027-06-30', 'older'],
    ['2027-07-01', 'newer'],
    ['2027-09-01', null],
  ])('on %s is %p', (date, expected) => {
    expect(findAutomaticPrescriptionId(createTrackedDiary(), date)).toBe(expected);
  });

  test('skips a prescription without units left', () => {
    const diary = createTrackedDiary([createLinkedSession('2027-06-01'), createLinkedSession(TODAY)]);
    expect(findAutomaticPrescriptionId(diary, TODAY)).toBe('newer');
  });

  test("moves on to the next prescription within one day's log", () => {
    const diary = createTrackedDiary([createLinkedSession('2027-06-01')]);
    const first = createSessionDraft(diary, { id: 'first', date: TODAY, kind: 'mld' }, []);
    const second = createSessionDraft(diary, { id: 'second', date: TODAY, kind: 'mld' }, [first]);
    expect([first.prescriptionId, second.prescriptionId]).toEqual(['older', 'newer']);
  });

  test("frees the unit of a row that the day's log removed", () => {
    const diary = createTrackedDiary([createLinkedSession('2027-06-01'), createLinkedSession(TODAY)]);
    expect(findAutomaticPrescriptionId(diary, TODAY, [])).toBe('older');
  });

  test('is only made for drainage', () => {
    const draft = createSessionDraft(createTrackedDiary(), { id: 'manual', date: TODAY, kind: 'manual' });
    expect(draft.prescriptionId).toBeNull();
  });
});

describe('saving and deleting', () => {
  const therapySessions = [
    createSession('2027-04-30'),
    createSession('2027-05-01'),
    createSession('2027-05-02', { kind: 'manual' }),
    createLinkedSession('2027-06-11', 'newer'),
    createSession('2027-06-12'),
    createSession('2027-06-13'),
  ];
  const diary = createDiary({ prescriptions: [newer], therapySessions });
  const listLinks = (result) => result.therapySessions.map(({ prescriptionId }) => prescriptionId);

  test('offers the oldest unlinked drainage sessions of the period, one for each unit', () => {
    expect(findLinkableSessions(diary, older).map(({ date }) => date)).toEqual(['2027-05-01', '2027-06-12']);
  });

  test('links no session unless asked', () => {
    expect(savePrescription(diary, older).therapySessions).toBe(therapySessions);
  });

  test('links the offered sessions once when saved twice', () => {
    const save = (previous) => savePrescription(previous, older, { linkSessions: true });
    expect(listLinks(save(save(diary)))).toEqual([null, 'older', null, 'newer', 'older', null]);
  });

  test('orders prescriptions by issue date', () => {
    expect(savePrescription(diary, older).prescriptions).toEqual([older, newer]);
  });

  test('drops the reference to a document that no longer exists', () => {
    expect(savePrescription(diary, { ...older, documentId: 'deleted' }).prescriptions[0].documentId).toBeNull();
  });

  test('refuses prescription 2,001', () => {
    const fullDiary = createDiary({ prescriptions: repeatValue(2000, newer) });
    expect(() => savePrescription(fullDiary, older)).toThrow(new LimitError('prescriptions'));
  });

  test('deleting keeps the sessions, unlinked, and the document', () => {
    const documents = [createDocument('2027-06-10')];
    const prescriptions = [{ ...newer, documentId: documents[0].id }];
    const result = deletePrescription({ ...diary, documents, prescriptions }, 'newer');
    expect(result).toMatchObject({ prescriptions: [], documents });
    expect(listLinks(result)).toEqual([null, null, null, null, null, null]);
  });
});
