import {
  areRecordsEqual,
  findById,
  findLatest,
  findOnDate,
  removeRecord,
  selectOnDate,
  updateRecords,
  upsertDatedRecord,
} from '../datedRecords';
import type { LocalDate } from '../dates';
import type { Diary } from '../diary';
import { BODY_ZONES, type DayEntry } from '../records';
import type { Timestamp } from '../timestamps';
import { saveTherapySession, type DayLogSession } from './therapySessions';

const DEFAULT_COMPRESSION_HOURS = 8;

/** The values of a day's form. Hours, class, type and the reason are all kept, so that the toggle loses none. */
export interface DayLog extends Omit<DayEntry, 'id' | 'createdAt' | 'updatedAt'> {
  compressionHours: number;
  menstruating: boolean;
  hotDay: boolean;
  /** Every therapy session of `date`. */
  sessions: DayLogSession[];
}

/** Pain is unset in the form of a new entry. */
export type DayLogDraft = Omit<DayLog, 'pain'> & { pain: number | null };

export interface DayLogContext {
  /** Used only when the date has no entry yet. */
  newEntryId: string;
  savedAt: Timestamp;
  /** While false, the period toggle is hidden and the stored value stays. */
  cycleTracking: boolean;
}

/** Returns the initial values of the form for `date`, whether or not the date has an entry. */
export function createDayLogDraft(diary: Diary, date: LocalDate): DayLogDraft {
  const entry = findOnDate(diary.dayEntries, date);
  const wornEntry = entry?.compressionWorn ? entry : findLatest(diary.dayEntries, (other) => other.compressionWorn);
  const sessions = selectOnDate(diary.therapySessions, date);
  return {
    date,
    compressionWorn: entry?.compressionWorn ?? true,
    // Zero hours stay on their own day: carried over, they would go unnoticed into every later entry.
    compressionHours: entry?.compressionHours ?? (wornEntry?.compressionHours || DEFAULT_COMPRESSION_HOURS),
    compressionClass: wornEntry?.compressionClass ?? null,
    garmentType: wornEntry?.garmentType ?? null,
    notWornReason: entry?.notWornReason ?? null,
    pain: entry?.pain ?? null,
    swelling: entry?.swelling ?? 'none',
    painZones: entry?.painZones ?? [],
    menstruating: entry?.menstruating ?? false,
    hotDay: entry?.hotDay ?? false,
    note: entry?.note ?? '',
    sessions: sessions.map(({ id, kind, durationMin, note, prescriptionId }) => {
      return { id, kind, durationMin, note, prescriptionId };
    }),
  };
}

/** Returns `stored` itself when `log` changes none of its values. */
function buildEntry(log: DayLog, stored: DayEntry | undefined, context: DayLogContext): DayEntry {
  const { compressionWorn } = log;
  const entry: DayEntry = {
    id: stored?.id ?? context.newEntryId,
    date: log.date,
    compressionWorn,
    compressionHours: compressionWorn ? log.compressionHours : null,
    compressionClass: compressionWorn ? log.compressionClass : null,
    garmentType: compressionWorn ? log.garmentType : null,
    notWornReason: compressionWorn ? null : log.notWornReason,
    pain: log.pain,
    swelling: log.swelling,
    painZones: BODY_ZONES.filter((zone) => log.painZones.includes(zone)),
    menstruating: context.cycleTracking ? log.menstruating : (stored?.menstruating ?? null),
    hotDay: log.hotDay,
    note: log.note,
    createdAt: stored?.createdAt ?? context.savedAt,
    updatedAt: context.savedAt,
  };
  return stored && areRecordsEqual(stored, { ...entry, updatedAt: stored.updatedAt }) ? stored : entry;
}

/** Saves the entry of `log.date`, and makes `log.sessions` the sessions of that date. */
export function saveDayLog(diary: Diary, log: DayLog, context: DayLogContext): Diary {
  const { date, sessions } = log;
  const entry = buildEntry(log, findOnDate(diary.dayEntries, date), context);
  const droppedSessions = selectOnDate(diary.therapySessions, date).filter(({ id }) => !findById(sessions, id));
  const diaryWithEntry: Diary = {
    ...diary,
    dayEntries: upsertDatedRecord(diary.dayEntries, entry),
    therapySessions: droppedSessions.reduce((records, { id }) => removeRecord(records, id), diary.therapySessions),
  };
  return sessions.reduce((result, session) => saveTherapySession(result, { ...session, date }), diaryWithEntry);
}

/** The sessions of the entry's date stay. */
export function deleteDayEntry(diary: Diary, id: string): Diary {
  return {
    ...diary,
    dayEntries: removeRecord(diary.dayEntries, id),
    therapySessions: updateRecords(diary.therapySessions, ({ dayEntryId }) => dayEntryId === id, { dayEntryId: null }),
  };
}
