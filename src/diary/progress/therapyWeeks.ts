import { getWeekRange, toWeekIndex, type DateRange } from '../dates';
import type { TherapySession } from '../records';

export interface SessionWeek extends DateRange {
  /** Newest first. */
  sessions: TherapySession[];
  durationMin: number;
}

/** True for the kinds that count toward the therapy light and the checklist. */
export function isTreatmentSession({ kind }: TherapySession): boolean {
  return kind === 'mld' || kind === 'manual';
}

/** Counts the calendar weeks in which `sessions` has a drainage or manual therapy session. */
export function countTreatmentWeeks(sessions: readonly TherapySession[]): number {
  return new Set(sessions.filter(isTreatmentSession).map(({ date }) => toWeekIndex(date))).size;
}

/** Groups `sessions`, which are in ascending date order, by calendar week. The newest week comes first. */
export function groupSessionsByWeek(sessions: readonly TherapySession[]): SessionWeek[] {
  const weeks: SessionWeek[] = [];
  let week: SessionWeek | undefined;
  for (const session of sessions.slice().reverse()) {
    if (!week || session.date < week.start) {
      week = { ...getWeekRange(session.date), sessions: [], durationMin: 0 };
      weeks.push(week);
    }
    week.sessions.push(session);
    week.durationMin += session.durationMin;
  }
  return weeks;
}
