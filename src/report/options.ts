import {
  getLastSixMonthsRange,
  getWholeDiaryRange,
  type DateRange,
  type Diary,
  type Language,
  type LocalDate,
} from '../diary';

export const REPORT_PERIODS = ['wholeDiary', 'lastSixMonths', 'custom'] as const;
export const REPORT_LAYOUTS = ['onePage', 'detailed'] as const;

export type ReportPeriod = (typeof REPORT_PERIODS)[number];
export type ReportLayout = (typeof REPORT_LAYOUTS)[number];

export interface ReportOptions {
  period: ReportPeriod;
  /** Applies while `period` is `custom`. */
  customRange: DateRange;
  layout: ReportLayout;
  language: Language;
  /** The documents to attach to the PDF. */
  documentIds: string[];
  includesNotes: boolean;
  includesCycle: boolean;
}

export function createDefaultReportOptions(diary: Diary, today: LocalDate, language: Language): ReportOptions {
  const { start } = getWholeDiaryRange(diary, today);
  return {
    period: 'wholeDiary',
    customRange: { start: start < today ? start : today, end: today },
    layout: 'onePage',
    language,
    documentIds: [],
    includesNotes: true,
    includesCycle: false,
  };
}

export function resolveReportRange(diary: Diary, today: LocalDate, options: ReportOptions): DateRange {
  switch (options.period) {
    case 'wholeDiary':
      return getWholeDiaryRange(diary, today);
    case 'lastSixMonths':
      return getLastSixMonthsRange(diary, today);
    case 'custom':
      return options.customRange;
  }
}
