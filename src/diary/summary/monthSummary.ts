import { getWindowEndingAt, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import { countCompressionWindow, listDayStates, type DayState } from '../progress';
import { getReferenceDate } from '../referenceDate';
import { summarizePeriod, type PeriodSummary } from './periodSummary';

const REVIEW_DAYS = 30;

export interface MonthSummary extends PeriodSummary {
  /** The days since the first entry, at most 30, as the dashboard counts them. */
  diaryDayCount: number;
  /** Oldest first. */
  days: DayState[];
}

/** Summarizes the 30 days through the reference date. */
export function summarizeLastMonth(diary: Diary, today: LocalDate): MonthSummary {
  const range = getWindowEndingAt(getReferenceDate(diary, today), REVIEW_DAYS);
  return {
    ...summarizePeriod(diary, range),
    diaryDayCount: countCompressionWindow(diary, today).dayCount,
    days: listDayStates(diary, range),
  };
}
