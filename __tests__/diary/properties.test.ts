import fc from 'fast-check';
import * as rules from '../../src/diary';
import { createDiary, createPrescription, createSession } from '../support/records';
import { setTimeZone, TIME_ZONES } from '../support/timeZones';
import { createDiaryFromPattern, getDateDaysAgo, TODAY } from './patterns';

const checkProperty = (arbitrary, predicate, numRuns = 100) =>
  fc.assert(fc.property(arbitrary, predicate), { seed: 20270617, numRuns });

describe('for any pattern of days', () => {
  const patterns = fc.string({ unit: fc.constantFrom('W', 'W', 'n', '.'), maxLength: 120, size: 'max' });

  test('the streak is the final run of worn days', () => {
    checkProperty(patterns, (pattern) => {
      const expected = pattern.match(/(W*)\.?$/)[1].length;
      expect(rules.calculateStreak(createDiaryFromPattern(pattern), TODAY)).toBe(expected);
    });
  });

  test('the longest streaks are the longest runs of worn days', () => {
    checkProperty(patterns, (pattern) => {
      const runLengths = (pattern.match(/W+/g) ?? []).map((run) => run.length).sort((first, second) => second - first);
      const streaks = rules.findLongestStreaks(createDiaryFromPattern(pattern), TODAY);
      expect(streaks.map(({ dayCount }) => dayCount)).toEqual(runLengths.slice(0, 3));
    });
  });

  test('gaps and entries together contain every day once', () => {
    const range = rules.getWindowEndingAt(TODAY, 130);
    checkProperty(patterns, (pattern) => {
      const { dayEntries } = createDiaryFromPattern(pattern);
      const gapDates = rules.findGaps(dayEntries, range).flatMap((gap) => rules.listDates(gap));
      expect([...gapDates, ...dayEntries.map(({ date }) => date)].sort()).toEqual(rules.listDates(range));
    });
  });

  test('early warnings have enough data after exactly the announced number of days', () => {
    checkProperty(patterns, (pattern) => {
      const getResult = (days) => rules.getEarlyWarnings(createDiaryFromPattern(days), TODAY);
      const hasEnoughDataAfter = (dayCount) =>
        getResult(pattern.replace(/\.$/, '') + 'W'.repeat(dayCount)).hasEnoughData;
      const { missingDayCount } = getResult(pattern);
      fc.pre(missingDayCount > 1);
      expect([hasEnoughDataAfter(missingDayCount - 1), hasEnoughDataAfter(missingDayCount)]).toEqual([false, true]);
    });
  });

  test.each(TIME_ZONES)('every figure in %s equals the one in UTC', (timeZone) => {
    const today = '2027-04-20';
    const figureRules = [
      rules.calculateStreak,
      rules.getTrafficLights,
      rules.calculateReadiness,
      rules.getClinicCriteria,
      rules.getEarlyWarnings,
      rules.getBodyMap,
      rules.analyzeGaps,
      rules.forecastCompletion,
    ];
    function calculateFigures(diary, zone) {
      setTimeZone(zone);
      return figureRules.map((rule) => rule(diary, today));
    }
    const assertEqualFigures = (pattern) => {
      const diary = createDiaryFromPattern(pattern, today);
      expect(calculateFigures(diary, timeZone)).toEqual(calculateFigures(diary, 'UTC'));
    };
    checkProperty(patterns, assertEqualFigures, 15);
  });
});

describe('after any sequence of edits', () => {
  const context = { savedAt: '2027-06-17T21:00:00+02:00', cycleTracking: true };
  const editsByName = {
    saveDayLog(diary, id, date) {
      const draft = rules.createDayLogDraft(diary, date);
      const row = rules.createSessionDraft(diary, { id: `${id}-${date}`, date, kind: 'mld' }, []);
      return (target) =>
        rules.saveDayLog(target, { ...draft, pain: 2, sessions: [row] }, { ...context, newEntryId: date });
    },
    deleteDayEntry: (_, id, date) => (target) => rules.deleteDayEntry(target, date),
    saveSession: (_, id, date) => (target) =>
      rules.saveTherapySession(target, createSession(date, { id, prescriptionId: id })),
    deleteSession: (_, id) => (target) => rules.deleteTherapySession(target, id),
    saveWeight: (_, id, date) => (target) => rules.saveWeightEntry(target, { id, date, weightKg: 90 }),
    savePrescription: (_, id, date) => (target) =>
      rules.savePrescription(target, createPrescription(date, TODAY, { id, unitsPrescribed: 2 }), {
        linkSessions: true,
      }),
    deletePrescription: (_, id) => (target) => rules.deletePrescription(target, id),
  };
  const steps = fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(editsByName)),
      id: fc.constantFrom('a', 'b', 'c'),
      date: fc.nat(4).map(getDateDaysAgo),
    }),
    { maxLength: 30, size: 'max' },
  );

  function checkEveryStep(assertStep) {
    checkProperty(steps, (sequence) => {
      sequence.reduce((previous, { name, id, date }) => {
        const applyEdit = editsByName[name](previous, id, date);
        const previousJson = JSON.stringify(previous);
        const diary = applyEdit(previous);
        assertStep({ diary, previous, previousJson, applyEdit });
        return diary;
      }, createDiary());
    });
  }

  const listValues = (records, field) => records.map((record) => record[field]);
  const sortUnique = (values) => [...new Set(values)].sort();

  test('tables are in date order, with one entry and one weight for each date', () => {
    checkEveryStep(({ diary }) => {
      const uniqueDates = [listValues(diary.dayEntries, 'date'), listValues(diary.weightEntries, 'date')];
      const otherDates = [listValues(diary.therapySessions, 'date'), listValues(diary.prescriptions, 'issuedDate')];
      expect(uniqueDates).toEqual(uniqueDates.map(sortUnique));
      expect(otherDates).toEqual(otherDates.map((dates) => [...dates].sort()));
    });
  });

  test('every session refers to the entry of its date and to a stored prescription', () => {
    checkEveryStep(({ diary }) => {
      for (const { date, dayEntryId, prescriptionId } of diary.therapySessions) {
        expect(dayEntryId).toBe(diary.dayEntries.find((entry) => entry.date === date)?.id ?? null);
        expect([null, ...listValues(diary.prescriptions, 'id')]).toContain(prescriptionId);
      }
    });
  });

  test('the previous diary is unchanged', () => {
    checkEveryStep(({ previous, previousJson }) => expect(JSON.stringify(previous)).toBe(previousJson));
  });

  test('repeating the edit returns the same tables', () => {
    checkEveryStep(({ diary, applyEdit }) => {
      const repeated = applyEdit(diary);
      expect(Object.keys(diary).filter((table) => repeated[table] !== diary[table])).toEqual([]);
    });
  });
});
