// The figures of the card "What clinics in Germany ask". They change no light and no score, and carry no verdict.
import { findLatest, selectInRange } from '../datedRecords';
import { countFullYearsBetween, shiftDays, shiftMonths, type DateRange, type LocalDate } from '../dates';
import { clamp, toThousandths } from '../decimals';
import type { Diary } from '../diary';
import type { DayEntry, Measurement } from '../records';
import { getBmiLight } from './trafficLights';
import { calculateWeightChange, type WeightChange } from './weight';

/** The date of the Federal Joint Committee's decision that the criteria follow. */
export const CLINIC_CRITERIA_DATE: LocalDate = '2025-07-17';
export const CLINIC_PERIOD_MONTHS = 6;
/** Waist ÷ height is asked for in this BMI range, both ends included. */
export const WAIST_CRITERION_BMI_RANGE = { min: 32, max: 35 } as const;

export interface DiarySpan extends DateRange {
  /** The last day of six calendar months that begin at `start`. */
  requiredEnd: LocalDate;
  coversPeriod: boolean;
}

export interface WaistCriterion {
  /** The latest waist measurement. */
  waist: Measurement | null;
  /** Null without a waist measurement. */
  ratio: number | null;
  /** Null without a birth date. */
  limit: number | null;
}

export interface ClinicCriteria {
  /** From the first entry to the latest. Null without entries. */
  diarySpan: DiarySpan | null;
  /** Null with fewer than two weights in the last six months. */
  weightChange: WeightChange | null;
  /** Null when the BMI is unknown or outside `WAIST_CRITERION_BMI_RANGE`. */
  waistToHeight: WaistCriterion | null;
}

export function calculateWaistToHeightRatio(waistCm: number, heightCm: number): number {
  return toThousandths(waistCm) / toThousandths(heightCm);
}

/** 0.50 up to age 40, 0.01 more for each year, and 0.60 from age 50. */
function getWaistToHeightLimit(ageYears: number): number {
  return (50 + clamp(ageYears - 40, 0, 10)) / 100;
}

/** Six months from 1 January end on 30 June. From 31 August they end on the last day of February. */
function getPeriodEnd(start: LocalDate): LocalDate {
  const shiftedDate = shiftMonths(start, CLINIC_PERIOD_MONTHS);
  const hasSameDayOfMonth = shiftedDate.slice(8) === start.slice(8);
  return hasSameDayOfMonth ? shiftDays(shiftedDate, -1) : shiftedDate;
}

function getDiarySpan(dayEntries: readonly DayEntry[]): DiarySpan | null {
  const start = dayEntries[0]?.date;
  const end = dayEntries[dayEntries.length - 1]?.date;
  if (!start || !end) {
    return null;
  }
  const requiredEnd = getPeriodEnd(start);
  return { start, end, requiredEnd, coversPeriod: end >= requiredEnd };
}

function getWaistCriterion(diary: Diary, today: LocalDate): WaistCriterion | null {
  const { heightCm, birthDate } = diary.profile;
  const { min, max } = WAIST_CRITERION_BMI_RANGE;
  const bmi = getBmiLight(diary);
  if (heightCm === null || bmi.status === 'grey' || bmi.value < min || bmi.value > max) {
    return null;
  }
  const waist = findLatest(diary.measurements, ({ site }) => site === 'waist') ?? null;
  return {
    waist,
    ratio: waist ? calculateWaistToHeightRatio(waist.circumferenceCm, heightCm) : null,
    limit: birthDate ? getWaistToHeightLimit(countFullYearsBetween(birthDate, today)) : null,
  };
}

export function getClinicCriteria(diary: Diary, today: LocalDate): ClinicCriteria {
  const period = { start: shiftMonths(today, -CLINIC_PERIOD_MONTHS), end: today };
  return {
    diarySpan: getDiarySpan(diary.dayEntries),
    weightChange: calculateWeightChange(selectInRange(diary.weightEntries, period)),
    waistToHeight: getWaistCriterion(diary, today),
  };
}
