import { findOnDate } from '../datedRecords';
import { countDaysBetween, shiftDays, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import { getEarlyWarnings, type SymptomComparison } from '../insights/earlyWarnings';
import { getPrescriptionStatuses, type PrescriptionStatus } from '../prescriptions';
import { getTimestampDate, type Timestamp } from '../timestamps';
import { calculateReadiness, type MissingProfileField, type WeightItem } from './readiness';
import {
  getDiaryStartDate,
  getTrafficLights,
  type CompressionLight,
  type LightStatus,
  type SessionLight,
} from './trafficLights';

const BACKUP_INTERVAL_DAYS = 30;
const MAX_RECOMMENDATIONS = 3;

/** In order of urgency. A result has each kind at most once. */
export type Recommendation =
  | { kind: 'followUpPrescription'; status: PrescriptionStatus }
  | { kind: 'prescriptionExpiring'; status: PrescriptionStatus }
  | { kind: 'earlyWarning'; warning: SymptomComparison }
  | { kind: 'logYesterday'; date: LocalDate }
  | { kind: 'backup'; daysSinceBackup: number | null }
  | { kind: 'createReport' }
  | { kind: 'compression'; light: CompressionLight }
  | { kind: 'therapy'; light: SessionLight }
  | { kind: 'firstWeight' }
  | { kind: 'nextWeight' }
  | { kind: 'completeProfile'; missingFields: MissingProfileField[] }
  | { kind: 'exercise'; light: SessionLight };

export interface RecommendationContext {
  isPremium: boolean;
  lastBackupAt: Timestamp | null;
}

function isBelowTarget({ status }: { status: LightStatus }): boolean {
  return status === 'amber' || status === 'red';
}

function listPremiumRecommendations(diary: Diary, today: LocalDate): (Recommendation | null)[] {
  const statuses = getPrescriptionStatuses(diary, today).filter((status) => status.isShownOnDashboard);
  const followUpStatus = statuses.find((status) => status.isFollowUpDue);
  const [expiringStatus] = statuses
    .filter((status) => status.isExpiring)
    .sort((first, second) => first.daysUntilExpiry - second.daysUntilExpiry);
  const [warning] = getEarlyWarnings(diary, today).warnings;
  return [
    followUpStatus ? { kind: 'followUpPrescription', status: followUpStatus } : null,
    expiringStatus ? { kind: 'prescriptionExpiring', status: expiringStatus } : null,
    warning ? { kind: 'earlyWarning', warning } : null,
  ];
}

/** Yesterday is only missing from a diary that began before it. */
function recommendLoggingYesterday({ dayEntries }: Diary, today: LocalDate): Recommendation | null {
  const date = shiftDays(today, -1);
  const [firstEntry] = dayEntries;
  return firstEntry && firstEntry.date < date && !findOnDate(dayEntries, date) ? { kind: 'logYesterday', date } : null;
}

/** Before the first backup, the interval runs from the start of the diary. */
function recommendBackup(diary: Diary, today: LocalDate, lastBackupAt: Timestamp | null): Recommendation | null {
  const intervalStart = lastBackupAt ? getTimestampDate(lastBackupAt) : getDiaryStartDate(diary);
  const dayCount = intervalStart ? countDaysBetween(intervalStart, today) : 0;
  return dayCount >= BACKUP_INTERVAL_DAYS ? { kind: 'backup', daysSinceBackup: lastBackupAt ? dayCount : null } : null;
}

function recommendWeighing({ state, nextWeightDate }: WeightItem, today: LocalDate): Recommendation | null {
  if (state === 'empty') {
    return { kind: 'firstWeight' };
  }
  return nextWeightDate && nextWeightDate <= today ? { kind: 'nextWeight' } : null;
}

/** Returns at most three recommendations, most urgent first. The BMI light never causes one. */
export function getRecommendations(
  diary: Diary,
  today: LocalDate,
  { isPremium, lastBackupAt }: RecommendationContext,
): Recommendation[] {
  const { compression, therapy, exercise } = getTrafficLights(diary, today);
  const { percent, profile, weight } = calculateReadiness(diary, today);
  const candidates: (Recommendation | null)[] = [
    ...(isPremium ? listPremiumRecommendations(diary, today) : []),
    recommendLoggingYesterday(diary, today),
    recommendBackup(diary, today, lastBackupAt),
    percent === 100 ? { kind: 'createReport' } : null,
    isBelowTarget(compression) ? { kind: 'compression', light: compression } : null,
    isBelowTarget(therapy) ? { kind: 'therapy', light: therapy } : null,
    recommendWeighing(weight, today),
    profile.state === 'complete' ? null : { kind: 'completeProfile', missingFields: profile.missingFields },
    isBelowTarget(exercise) ? { kind: 'exercise', light: exercise } : null,
  ];
  return candidates.filter((candidate) => candidate !== null).slice(0, MAX_RECOMMENDATIONS);
}
