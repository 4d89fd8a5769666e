import {
  getClinicCriteria,
  getEntryRange,
  getPrescriptionStatuses,
  selectInRange,
  summarizePeriod,
  type DateRange,
  type DayEntry,
  type Diary,
  type DiaryDocument,
  type LocalDate,
  type Measurement,
  type PeriodSummary,
  type PrescriptionStatus,
  type TherapySession,
  type WeightChange,
  type WeightEntry,
} from '../diary';
import { resolveReportRange, type ReportOptions } from './options';

/** The whole diary also lists the weights, measurements and prescriptions from before its first entry. */
const ALL_DATES: DateRange = { start: '0000-01-01', end: '9999-12-31' };

/** What one report or export covers. */
export interface ReportModel {
  diary: Diary;
  today: LocalDate;
  options: ReportOptions;
  summary: PeriodSummary;
  /** Covers the days that count as documented or missing. In a custom period, those are all of them. */
  entrySummary: PeriodSummary;
  dayEntries: DayEntry[];
  therapySessions: TherapySession[];
  weightEntries: WeightEntry[];
  measurements: Measurement[];
  /** Those that were valid on a day of the period. Their units count all linked sessions, as the tracker does. */
  prescriptions: PrescriptionStatus[];
  documents: DiaryDocument[];
  /** Null where it would repeat the period's weight change or reveal a weight outside the period. */
  sixMonthWeightChange: WeightChange | null;
  isEmpty: boolean;
}

export function createReportModel(diary: Diary, today: LocalDate, options: ReportOptions): ReportModel {
  const range = resolveReportRange(diary, today, options);
  const recordRange = options.period === 'wholeDiary' ? ALL_DATES : range;
  const summary = summarizePeriod(diary, range);
  const tables = {
    dayEntries: selectInRange(diary.dayEntries, recordRange),
    therapySessions: selectInRange(diary.therapySessions, recordRange),
    weightEntries: selectInRange(diary.weightEntries, recordRange),
    measurements: selectInRange(diary.measurements, recordRange),
  };
  const { weightChange } = getClinicCriteria(diary, options.period === 'custom' ? range.end : today);
  const showsWeightChange =
    weightChange && weightChange.first !== summary.weight?.first && weightChange.first.date >= recordRange.start;
  return {
    diary,
    today,
    options,
    summary,
    entrySummary: options.period === 'custom' ? summary : summarizePeriod(diary, getEntryRange(diary, today, range)),
    ...tables,
    prescriptions: getPrescriptionStatuses(diary, today).filter(
      ({ prescription }) => prescription.issuedDate <= recordRange.end && prescription.validUntil >= recordRange.start,
    ),
    documents: diary.documents.filter(({ id }) => options.documentIds.includes(id)),
    sixMonthWeightChange: showsWeightChange ? weightChange : null,
    isEmpty: Object.values(tables).every((records) => records.length === 0),
  };
}
