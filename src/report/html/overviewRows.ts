import {
  chooseIntervalMonths,
  splitIntoMonths,
  summarizePeriod,
  toLocalMonth,
  type DateRange,
  type Interval,
  type PeriodSummary,
} from '../../diary';
import type { ReportContext } from '../context';

/** A diary of one year touches 13 calendar months. */
const MAX_ROW_COUNT = 13;
/** With more rows than this, the summary page uses smaller rows and spacing. */
const MAX_REGULAR_ROW_COUNT = 8;

export interface OverviewRow {
  label: string;
  interval: Interval;
  summary: PeriodSummary;
}

/** The rows that the compression grid and the table share: months, or longer intervals where those do not fit. */
export interface Overview {
  rows: OverviewRow[];
  monthsPerRow: number;
  isDense: boolean;
}

function formatLabel({ formatDate }: ReportContext, { start, end }: DateRange): string {
  const [startYear, endYear] = [start.slice(0, 4), end.slice(0, 4)];
  if (startYear !== endYear) {
    return `${startYear}–${endYear}`;
  }
  const endLabel = formatDate(end, 'monthYearShort');
  return toLocalMonth(start) === toLocalMonth(end) ? endLabel : `${formatDate(start, 'monthShort')}–${endLabel}`;
}

export function createOverview(context: ReportContext): Overview {
  const { range } = context.summary;
  const monthsPerRow = chooseIntervalMonths(range, MAX_ROW_COUNT);
  const rows = splitIntoMonths(range, monthsPerRow).map((interval) => ({
    label: formatLabel(context, interval),
    interval,
    summary: summarizePeriod(context.diary, interval),
  }));
  return { rows, monthsPerRow, isDense: rows.length > MAX_REGULAR_ROW_COUNT };
}
