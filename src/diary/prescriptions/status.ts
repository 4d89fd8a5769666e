import { toDayIndex, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import type { Prescription, TherapySession } from '../records';

const FOLLOW_UP_REMAINING_UNITS = 2;
const EXPIRY_WARNING_DAYS = 7;
/** A due follow-up leaves the dashboard this many days after `validUntil`. */
const FOLLOW_UP_DASHBOARD_DAYS = 30;

export interface PrescriptionStatus {
  prescription: Prescription;
  /** The linked sessions, oldest first. */
  sessions: readonly TherapySession[];
  /** Can exceed `unitsPrescribed`. */
  usedUnits: number;
  remainingUnits: number;
  /** 0 on `validUntil`, and negative afterwards. */
  daysUntilExpiry: number;
  isExpired: boolean;
  isExpiring: boolean;
  isFollowUpDue: boolean;
  isShownOnDashboard: boolean;
}

export interface SessionUnit {
  /** Starts at 1. */
  unitNumber: number;
  unitsPrescribed: number;
}

function groupLinkedSessions(sessions: readonly TherapySession[]): Map<string, TherapySession[]> {
  const sessionsByPrescriptionId = new Map<string, TherapySession[]>();
  for (const session of sessions) {
    if (session.prescriptionId !== null && session.kind === 'mld') {
      const group = sessionsByPrescriptionId.get(session.prescriptionId) ?? [];
      group.push(session);
      sessionsByPrescriptionId.set(session.prescriptionId, group);
    }
  }
  return sessionsByPrescriptionId;
}

/** Returns the status of every prescription, oldest first. */
export function getPrescriptionStatuses(diary: Diary, today: LocalDate): PrescriptionStatus[] {
  const sessionsByPrescriptionId = groupLinkedSessions(diary.therapySessions);
  const todayIndex = toDayIndex(today);
  return diary.prescriptions.map((prescription, index) => {
    const sessions = sessionsByPrescriptionId.get(prescription.id) ?? [];
    const remainingUnits = Math.max(0, prescription.unitsPrescribed - sessions.length);
    const daysUntilExpiry = toDayIndex(prescription.validUntil) - todayIndex;
    const isExpired = daysUntilExpiry < 0;
    const isExpiring = !isExpired && daysUntilExpiry <= EXPIRY_WARNING_DAYS && remainingUnits > 0;
    const isLatest = index === diary.prescriptions.length - 1;
    const isFollowUpDue = isLatest && (isExpired || remainingUnits <= FOLLOW_UP_REMAINING_UNITS);
    return {
      prescription,
      sessions,
      usedUnits: sessions.length,
      remainingUnits,
      daysUntilExpiry,
      isExpired,
      isExpiring,
      isFollowUpDue,
      isShownOnDashboard: isExpiring || (isFollowUpDue && daysUntilExpiry > -FOLLOW_UP_DASHBOARD_DAYS),
    };
  });
}

/** Returns the unit of every linked session by session id. Call it once for a whole list. */
export function getSessionUnits(diary: Diary): ReadonlyMap<string, SessionUnit> {
  const sessionsByPrescriptionId = groupLinkedSessions(diary.therapySessions);
  const unitsBySessionId = new Map<string, SessionUnit>();
  for (const { id, unitsPrescribed } of diary.prescriptions) {
    sessionsByPrescriptionId.get(id)?.forEach((session, index) => {
      unitsBySessionId.set(session.id, { unitNumber: index + 1, unitsPrescribed });
    });
  }
  return unitsBySessionId;
}
