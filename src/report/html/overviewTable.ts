import { countDaysInRange, intersectRanges, THERAPY_KINDS, type PeriodSummary } from '../../diary';
import type { ReportContext } from '../context';
import { markup, type Markup } from './markup';
import type { Overview } from './overviewRows';
import { formatMean, NO_VALUE } from './phrases';

const COLUMNS = ['logged', 'worn', 'meanHours', ...THERAPY_KINDS, 'meanPain', 'weight'] as const;

function renderCells(context: ReportContext, label: string, summary: PeriodSummary): Markup {
  const { sessionTotals, weight } = summary;
  const entryRange = intersectRanges(summary.range, context.entrySummary.range);
  const values: Record<(typeof COLUMNS)[number], string | number> = {
    logged: entryRange ? `${summary.loggedDayCount}/${countDaysInRange(entryRange)}` : NO_VALUE,
    worn: entryRange ? summary.wornDayCount : NO_VALUE,
    meanHours: formatMean(context, summary.meanHours),
    mld: sessionTotals.mld.count,
    manual: sessionTotals.manual.count,
    exercise: sessionTotals.exercise.count,
    nutrition: sessionTotals.nutrition.count,
    meanPain: formatMean(context, summary.meanPain),
    weight: weight ? `${context.formatReading(weight.last.weightKg)} kg` : NO_VALUE,
  };
  return markup`<th>${label}</th>${COLUMNS.map((column) => markup`<td>${values[column]}</td>`)}`;
}

export function renderOverviewTable(context: ReportContext, { rows, monthsPerRow }: Overview): Markup {
  const { t, summary } = context;
  const headers = [monthsPerRow === 1 ? 'month' : 'period', ...COLUMNS] as const;
  return markup`<section><table class="intervals">
    <thead><tr class="secondary">${headers.map((name) => markup`<th>${t(`reportDocument.intervals.${name}`)}</th>`)}</tr></thead>
    <tbody>
      ${rows.map((row) => markup`<tr>${renderCells(context, row.label, row.summary)}</tr>`)}
      ${rows.length > 1 && markup`<tr class="total">${renderCells(context, t('reportDocument.intervals.total'), summary)}</tr>`}
    </tbody>
  </table></section>`;
}
