import { countMatches, selectInRange } from '../datedRecords';
import { countDaysInRange, getWindowEndingAt, type LocalDate } from '../dates';
import { clamp } from '../decimals';
import type { Diary } from '../diary';
import type { TherapySession, WeightEntry } from '../records';
import { assessBmi, calculateThresholdWeight, type BmiAssessment } from './bmi';
import { countCompressionWindow } from './compression';
import { isTreatmentSession } from './therapyWeeks';

export type LightStatus = 'green' | 'amber' | 'red' | 'grey';

/** The lowest value of each colour. */
export interface LightThresholds {
  green: number;
  amber: number;
}

export const COMPRESSION_PERCENT_THRESHOLDS: LightThresholds = { green: 80, amber: 50 };
export const THERAPY_PER_WEEK_THRESHOLDS: LightThresholds = { green: 1, amber: 0.5 };
export const EXERCISE_PER_WEEK_THRESHOLDS: LightThresholds = { green: 2, amber: 1 };
const SESSION_WINDOW_WEEKS = 4;

export interface CompressionLight {
  status: LightStatus;
  wornDayCount: number;
  dayCount: number;
}

export interface SessionLight {
  status: LightStatus;
  sessionCount: number;
  weekCount: number;
  sessionsPerWeek: number;
  /** True in the diary's first six days, when the light is green or grey. */
  isGettingStarted: boolean;
}

export type BmiLight =
  | { status: 'grey'; missingInput: 'weight' | 'height' }
  | (BmiAssessment & { weightEntry: WeightEntry; threshold: number; thresholdWeightKg: number });

export interface TrafficLights {
  compression: CompressionLight;
  bmi: BmiLight;
  therapy: SessionLight;
  exercise: SessionLight;
}

function rateQuotient(dividend: number, divisor: number, thresholds: LightThresholds): LightStatus {
  if (dividend >= thresholds.green * divisor) {
    return 'green';
  }
  return dividend >= thresholds.amber * divisor ? 'amber' : 'red';
}

/** Returns the date of the earliest entry or session, or null when there is neither. */
export function getDiaryStartDate({ dayEntries, therapySessions }: Diary): LocalDate | null {
  const firstRecords = [...dayEntries.slice(0, 1), ...therapySessions.slice(0, 1)];
  return firstRecords.map(({ date }) => date).sort()[0] ?? null;
}

function getCompressionLight(diary: Diary, today: LocalDate): CompressionLight {
  const { wornDayCount, dayCount } = countCompressionWindow(diary, today);
  const status = dayCount === 0 ? 'grey' : rateQuotient(wornDayCount * 100, dayCount, COMPRESSION_PERCENT_THRESHOLDS);
  return { status, wornDayCount, dayCount };
}

function getSessionLight(
  diary: Diary,
  today: LocalDate,
  isCounted: (session: TherapySession) => boolean,
  thresholds: LightThresholds,
): SessionLight {
  const startDate = getDiaryStartDate(diary);
  const diaryAgeDays = startDate ? countDaysInRange({ start: startDate, end: today }) : 0;
  const weekCount = clamp(Math.floor(diaryAgeDays / 7), 1, SESSION_WINDOW_WEEKS);
  const sessionCount = countMatches(
    selectInRange(diary.therapySessions, getWindowEndingAt(today, weekCount * 7)),
    isCounted,
  );
  const isGettingStarted = diaryAgeDays < 7;
  const rating = rateQuotient(sessionCount, weekCount, thresholds);
  const status = isGettingStarted && rating !== 'green' ? 'grey' : rating;
  return { status, sessionCount, weekCount, sessionsPerWeek: sessionCount / weekCount, isGettingStarted };
}

export function getBmiLight({ profile, weightEntries }: Diary): BmiLight {
  const { heightCm, bmiThreshold: threshold } = profile;
  const weightEntry = weightEntries[weightEntries.length - 1];
  if (!weightEntry || heightCm === null) {
    return { status: 'grey', missingInput: weightEntry ? 'height' : 'weight' };
  }
  const thresholdWeightKg = calculateThresholdWeight(heightCm, threshold);
  return { ...assessBmi(weightEntry.weightKg, heightCm, threshold), weightEntry, threshold, thresholdWeightKg };
}

export function getTrafficLights(diary: Diary, today: LocalDate): TrafficLights {
  return {
    compression: getCompressionLight(diary, today),
    bmi: getBmiLight(diary),
    therapy: getSessionLight(diary, today, isTreatmentSession, THERAPY_PER_WEEK_THRESHOLDS),
    exercise: getSessionLight(diary, today, ({ kind }) => kind === 'exercise', EXERCISE_PER_WEEK_THRESHOLDS),
  };
}
