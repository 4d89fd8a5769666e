import { MAX_LENGTHS } from '../../src/constants/limits';
import {
  findOnDate,
  shiftDays,
  type DayEntry,
  type Prescription,
  type TherapyKind,
  type TherapySession,
} from '../../src/diary';
import type { SampleContext, SampleDay } from './context';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 2, 3, 4, 5];
const UNITS_PER_PRESCRIPTION = 10;
const PRESCRIPTION_VALIDITY_DAYS = 84;

const DURATIONS_MIN: Record<TherapyKind, number[]> = {
  mld: [45, 45, 60],
  manual: [20, 30],
  exercise: [30, 40, 45, 60],
  nutrition: [30, 45],
};

function drawKind({ random }: SampleContext, { weekdayIndex, daysAgo }: SampleDay): TherapyKind | null {
  switch (weekdayIndex) {
    case MONDAY:
      return random.nextBoolean(0.15) ? 'manual' : null;
    case TUESDAY:
      return 'mld';
    case WEDNESDAY:
      return daysAgo % 42 < 7 ? 'nutrition' : null;
    case THURSDAY:
    case SATURDAY:
      return daysAgo <= 14 || random.nextBoolean(0.85) ? 'exercise' : null;
    case FRIDAY:
      return null;
    default:
      return random.nextBoolean(0.25) ? 'exercise' : null;
  }
}

function generateSessions(context: SampleContext, dayEntries: readonly DayEntry[]): TherapySession[] {
  const { days, random, texts } = context;
  return days.flatMap((day) => {
    const kind = drawKind(context, day);
    if (!kind) {
      return [];
    }
    return {
      id: `session-${day.date}`,
      dayEntryId: findOnDate(dayEntries, day.date)?.id ?? null,
      date: day.date,
      kind,
      durationMin: random.pickItem(DURATIONS_MIN[kind]),
      note: context.resolveNote(random.pickItem(texts.sessionNotes[kind]), MAX_LENGTHS.sessionNote),
      prescriptionId: null,
    };
  });
}

/** Generates the sessions, and prescriptions that cover every drainage. Only the latest has units left. */
export function generateTherapy(context: SampleContext, dayEntries: readonly DayEntry[]) {
  const therapySessions = generateSessions(context, dayEntries);
  const unlinkedSessions = therapySessions.filter(({ kind }) => kind === 'mld');
  const prescriptions: Prescription[] = [];
  let linkedSessions = unlinkedSessions.splice(context.hasWarnings ? -9 : -4);
  while (linkedSessions[0]) {
    const issuedDate = shiftDays(linkedSessions[0].date, -4);
    const id = `prescription-${issuedDate}`;
    prescriptions.unshift({
      id,
      documentId: null,
      issuedDate,
      unitsPrescribed: prescriptions.length === 0 ? UNITS_PER_PRESCRIPTION : linkedSessions.length,
      validUntil: shiftDays(issuedDate, PRESCRIPTION_VALIDITY_DAYS),
    });
    for (const session of linkedSessions) {
      session.prescriptionId = id;
    }
    linkedSessions = unlinkedSessions.splice(-UNITS_PER_PRESCRIPTION);
  }
  return { therapySessions, prescriptions };
}
