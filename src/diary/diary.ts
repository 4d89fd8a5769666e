import type { LocalDate } from './dates';
import type {
  DayEntry,
  DiaryDocument,
  Measurement,
  Prescription,
  Profile,
  ProgressPhoto,
  TherapySession,
  WeightEntry,
} from './records';
import type { Timestamp } from './timestamps';

const DEFAULT_BMI_THRESHOLD = 35;

/**
 * Every table is in ascending date order: documents by `documentDate`, prescriptions by `issuedDate`.
 * A diary is immutable. An edit returns a new diary that shares the unchanged tables and records.
 */
export interface Diary {
  profile: Profile;
  dayEntries: readonly DayEntry[];
  therapySessions: readonly TherapySession[];
  weightEntries: readonly WeightEntry[];
  measurements: readonly Measurement[];
  documents: readonly DiaryDocument[];
  prescriptions: readonly Prescription[];
  progressPhotos: readonly ProgressPhoto[];
}

export function createDefaultProfile(today: LocalDate, disclaimerAcceptedAt: Timestamp): Profile {
  return {
    fullName: null,
    heightCm: null,
    birthDate: null,
    stage: null,
    therapyStartDate: today,
    bmiThreshold: DEFAULT_BMI_THRESHOLD,
    disclaimerAcceptedAt,
  };
}

export function createEmptyDiary(profile: Profile): Diary {
  return {
    profile,
    dayEntries: [],
    therapySessions: [],
    weightEntries: [],
    measurements: [],
    documents: [],
    prescriptions: [],
    progressPhotos: [],
  };
}
