import { createDayLogDraft, deleteDayEntry, LimitError, saveDayLog } from '../../src/diary';
import { createDayEntries, createDayEntry, createDiary, createSession } from '../support/records';
import { createSessions, TODAY } from './patterns';

const SAVED_AT = '2027-06-17T21:00:00+02:00';
const drainageRow = { id: 'drainage', kind: 'mld', durationMin: 60, note: 'Lighter legs', prescriptionId: null };
const createDiaryWithToday = (overrides = {}) => createDiary({ dayEntries: [createDayEntry(TODAY, overrides)] });

function saveLog(diary, changes = {}, context = {}) {
  const log = { ...createDayLogDraft(diary, changes.date ?? TODAY), pain: 3, ...changes };
  return saveDayLog(diary, log, { newEntryId: 'new', savedAt: SAVED_AT, cycleTracking: false, ...context });
}

describe('the initial values', () => {
  test('of the first entry are compression for 8 hours and no pain value', () => {
    expect(createDayLogDraft(createDiary(), TODAY)).toEqual({
      date: TODAY,
      compressionWorn: true,
      compressionHours: 8,
      compressionClass: null,
      garmentType: null,
      notWornReason: null,
      pain: null,
      swelling: 'none',
      painZones: [],
      menstruating: false,
      hotDay: false,
      note: '',
      sessions: [],
    });
  });

  test('do not carry over zero hours', () => {
    const dayEntries = [createDayEntry('2027-06-15', { compressionHours: 0 })];
    expect(createDayLogDraft(createDiary({ dayEntries }), TODAY).compressionHours).toBe(8);
  });

  test('keep the zero hours of the day itself', () => {
    const dayEntries = [createDayEntry(TODAY, { compressionHours: 0 })];
    expect(createDayLogDraft(createDiary({ dayEntries }), TODAY).compressionHours).toBe(0);
  });

  test('take the garment from the latest worn entry', () => {
    const dayEntries = [
      createDayEntry('2027-06-14'),
      createDayEntry('2027-06-15', { compressionHours: 12, compressionClass: 3, garmentType: 'round' }),
      createDayEntry('2027-06-16', { compressionWorn: false }),
    ];
    expect(createDayLogDraft(createDiary({ dayEntries }), TODAY)).toMatchObject({
      compressionWorn: true,
      compressionHours: 12,
      compressionClass: 3,
      garmentType: 'round',
    });
  });

  test('copy no symptom', () => {
    const symptoms = { pain: 8, swelling: 'severe', painZones: ['hips'], hotDay: true, note: 'Sore' };
    const draft = createDayLogDraft(createDiary({ dayEntries: [createDayEntry('2027-06-16', symptoms)] }), TODAY);
    expect(draft).toMatchObject({ pain: null, swelling: 'none', painZones: [], hotDay: false, note: '' });
  });

  test('of an existing entry are its own', () => {
    const values = { compressionHours: 0, compressionClass: null, pain: 0, swelling: 'mild', note: 'Calm' };
    const dayEntries = [createDayEntry('2027-06-16', values), createDayEntry(TODAY)];
    expect(createDayLogDraft(createDiary({ dayEntries }), '2027-06-16')).toMatchObject(values);
  });

  test('include a session that was added without an entry', () => {
    const diary = createDiary({ therapySessions: [createSession(TODAY, drainageRow)] });
    expect(createDayLogDraft(diary, TODAY).sessions).toEqual([drainageRow]);
  });
});

describe('saving', () => {
  test('creates the entry and its sessions', () => {
    expect(saveLog(createDiary(), { pain: 4, sessions: [drainageRow] })).toMatchObject({
      dayEntries: [{ id: 'new', date: TODAY, pain: 4, hotDay: false, createdAt: SAVED_AT, updatedAt: SAVED_AT }],
      therapySessions: [{ ...drainageRow, date: TODAY, dayEntryId: 'new' }],
    });
  });

  test('edits an existing entry, which keeps its id and creation time', () => {
    expect(saveLog(createDiaryWithToday({ id: 'stored' }), { pain: 6 }).dayEntries).toMatchObject([
      { id: 'stored', pain: 6, createdAt: '2027-06-17T20:00:00+01:00', updatedAt: SAVED_AT },
    ]);
  });

  test('twice changes no table the second time', () => {
    const first = saveLog(createDiary(), { sessions: [drainageRow] });
    const second = saveLog(
      first,
      { sessions: [drainageRow] },
      { newEntryId: 'other', savedAt: '2027-06-17T21:00:01+02:00' },
    );
    expect(second.dayEntries).toBe(first.dayEntries);
    expect(second.therapySessions).toBe(first.therapySessions);
  });

  test('with compression off stores the reason and no garment', () => {
    const [entry] = saveLog(createDiaryWithToday(), { compressionWorn: false, notWornReason: 'heat' }).dayEntries;
    expect(entry).toMatchObject({
      compressionHours: null,
      compressionClass: null,
      garmentType: null,
      notWornReason: 'heat',
    });
  });

  test('with compression on stores no reason', () => {
    expect(saveLog(createDiary(), { notWornReason: 'heat' }).dayEntries[0].notWornReason).toBeNull();
  });

  test.each([
    [true, null, false],
    [true, true, false],
    [false, null, null],
    [false, true, true],
  ])('an unset period toggle with cycle tracking %p turns %p into %p', (cycleTracking, menstruating, expected) => {
    const { dayEntries } = saveLog(createDiaryWithToday({ menstruating }), { menstruating: false }, { cycleTracking });
    expect(dayEntries[0].menstruating).toBe(expected);
  });

  test('stores zones in one order, whatever the order of the taps', () => {
    expect(saveLog(createDiary(), { painZones: ['knees', 'hips'] }).dayEntries[0].painZones).toEqual(['hips', 'knees']);
  });

  test('deletes a removed row, and no session of another date', () => {
    const therapySessions = [createSession('2027-06-16'), createSession(TODAY)];
    expect(saveLog(createDiary({ therapySessions }), { sessions: [] }).therapySessions).toEqual([therapySessions[0]]);
  });

  test('shares the entries of other dates', () => {
    const dayEntries = createDayEntries(TODAY, 2);
    expect(saveLog(createDiary({ dayEntries }), { pain: 9 }).dayEntries[0]).toBe(dayEntries[0]);
  });

  test('replaces twelve sessions with twelve others', () => {
    const diary = createDiary({ therapySessions: createSessions(12, TODAY) });
    expect(saveLog(diary, { sessions: createSessions(12, TODAY) }).therapySessions).toHaveLength(12);
  });

  test('refuses a thirteenth session', () => {
    expect(() => saveLog(createDiary(), { sessions: createSessions(13, TODAY) })).toThrow(
      new LimitError('sessionsPerDay'),
    );
  });
});

test('deleting an entry keeps its sessions without the reference', () => {
  const result = deleteDayEntry(saveLog(createDiary(), { sessions: [drainageRow] }), 'new');
  expect(result).toMatchObject({ dayEntries: [], therapySessions: [{ id: 'drainage', dayEntryId: null }] });
});
