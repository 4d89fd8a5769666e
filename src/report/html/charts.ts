import { RANGES } from '../../constants/limits';
import {
  calculateBmi,
  listDates,
  selectInRange,
  splitIntoMonths,
  splitIntoWeeks,
  summarizePeriod,
  toDayIndex,
  type DateRange,
} from '../../diary';
import { createValueAxis } from '../../utils/chartScale';
import type { ReportContext } from '../context';
import { renderLineChart } from './lineChart';
import { markup, type Markup } from './markup';
import type { Overview } from './overviewRows';

const CHART_HEIGHTS = { regular: 118, dense: 96 };
const PAIN_AXIS = { ...RANGES.pain, ticks: [0, 5, 10] };

/** The finest resolution whose `maxDayCount` covers the period applies; longer periods use months. */
const PAIN_RESOLUTIONS = [
  {
    unit: 'day',
    maxDayCount: 45,
    split: (range: DateRange) => listDates(range).map((date) => ({ start: date, end: date })),
  },
  { unit: 'week', maxDayCount: 400, split: splitIntoWeeks },
] as const;
const MONTHLY_RESOLUTION = { unit: 'month', split: splitIntoMonths } as const;

function renderFigure({ t }: ReportContext, title: string, chart: Markup | false): Markup {
  const content = chart || markup`<p class="secondary">${t('reportDocument.charts.noValues')}</p>`;
  return markup`<div class="half"><h2>${title}</h2>${content}</div>`;
}

function renderPainChart(context: ReportContext, height: number): Markup {
  const { t, diary, summary } = context;
  const { unit, split } =
    PAIN_RESOLUTIONS.find(({ maxDayCount }) => summary.dayCount <= maxDayCount) ?? MONTHLY_RESOLUTION;
  const points = split(summary.range).map((interval) => ({
    dayIndex: (toDayIndex(interval.start) + toDayIndex(interval.end)) / 2,
    value: summarizePeriod(diary, interval).meanPain,
  }));
  const chart = summary.meanPain !== null && renderLineChart(context, { points, axis: PAIN_AXIS, height });
  return renderFigure(context, t(`reportDocument.charts.pain.${unit}`), chart);
}

/** Shows the weight itself when the profile has no height. */
function renderBmiChart(context: ReportContext, height: number): Markup {
  const { t, diary, summary } = context;
  const { heightCm, bmiThreshold } = diary.profile;
  const points = selectInRange(diary.weightEntries, summary.range).map(({ date, weightKg }) => ({
    dayIndex: toDayIndex(date),
    value: heightCm === null ? weightKg : calculateBmi(weightKg, heightCm),
  }));
  const threshold = heightCm === null ? undefined : bmiThreshold;
  const axisValues = points.map(({ value }) => value).concat(threshold ?? []);
  const chart =
    points.length > 0 && renderLineChart(context, { points, axis: createValueAxis(axisValues, 3), height, threshold });
  return renderFigure(context, t(`reportDocument.charts.${heightCm === null ? 'weight' : 'bmi'}`), chart);
}

export function renderCharts(context: ReportContext, { isDense }: Overview): Markup {
  const height = isDense ? CHART_HEIGHTS.dense : CHART_HEIGHTS.regular;
  return markup`<section class="flex">${renderPainChart(context, height)}${renderBmiChart(context, height)}</section>`;
}
