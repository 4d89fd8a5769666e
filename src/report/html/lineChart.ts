import { countDaysInRange, fromDayIndex, toDayIndex, type DateRange } from '../../diary';
import { createLinearScale, type ValueAxis } from '../../utils/chartScale';
import type { ReportContext } from '../context';
import { markup, type Markup } from './markup';
import { COLORS } from './styles';

const WIDTH = 334;
const PLOT_INSETS = { left: 26, right: 4, top: 12, bottom: 18 };
/** More points than this have no markers. */
const MAX_MARKER_COUNT = 45;
/** Longer periods are labelled with months and years. */
const MAX_DAY_LABEL_DAY_COUNT = 300;

interface ChartPoint {
  dayIndex: number;
  /** Null interrupts the line. */
  value: number | null;
}

interface LineChart {
  points: ChartPoint[];
  axis: ValueAxis;
  height: number;
  threshold?: number;
}

type Scale = (value: number) => number;

function drawDateLabels({ formatDate }: ReportContext, range: DateRange, scaleX: Scale, y: number): Markup[] {
  const [startIndex, endIndex] = [toDayIndex(range.start), toDayIndex(range.end)];
  // A map, so that a period of one or two days has no label twice.
  const anchorsByDayIndex = new Map([
    [Math.round((startIndex + endIndex) / 2), 'middle'],
    [startIndex, 'start'],
    [endIndex, 'end'],
  ]);
  const style = countDaysInRange(range) > MAX_DAY_LABEL_DAY_COUNT ? 'monthYearShort' : 'dayMonthShort';
  return [...anchorsByDayIndex].map(
    ([dayIndex, anchor]) =>
      markup`<text x="${scaleX(dayIndex)}" y="${y}" text-anchor="${anchor}">${formatDate(fromDayIndex(dayIndex), style)}</text>`,
  );
}

function drawSeries(points: ChartPoint[], scaleX: Scale, scaleY: Scale): Markup {
  const positions = points.map(({ dayIndex, value }) =>
    value === null ? null : `${scaleX(dayIndex).toFixed(1)} ${scaleY(value).toFixed(1)}`,
  );
  // With round caps, a segment of almost no length is a dot.
  const toDot = (position: string | null) => (position ? `M${position}h.01` : '');
  const line = positions.map((position, index) =>
    position && positions[index - 1] ? `L${position}` : toDot(position),
  );
  return markup`<g fill="none" stroke="${COLORS.accent}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${line}" stroke-width="1.6"/>
    ${points.length <= MAX_MARKER_COUNT && markup`<path d="${positions.map(toDot)}" stroke-width="4"/>`}
  </g>`;
}

/** Draws `points` over the report's period. */
export function renderLineChart(context: ReportContext, { points, axis, height, threshold }: LineChart): Markup {
  const { t, formatDecimal } = context;
  const { range } = context.summary;
  const [left, right] = [PLOT_INSETS.left, WIDTH - PLOT_INSETS.right];
  const scaleX = createLinearScale([toDayIndex(range.start), toDayIndex(range.end)], [left, right]);
  const scaleY = createLinearScale([axis.min, axis.max], [height - PLOT_INSETS.bottom, PLOT_INSETS.top]);

  const gridLines = axis.ticks.map(
    (tick) => markup`<path d="M${left} ${scaleY(tick)}H${right}" stroke="${COLORS.rule}"/>
      <text y="${scaleY(tick) + 3}">${formatDecimal(tick)}</text>`,
  );
  const thresholdLine =
    threshold !== undefined &&
    markup`<path d="M${left} ${scaleY(threshold)}H${right}" stroke="${COLORS.threshold}" stroke-width="1.2" stroke-dasharray="5 3"/>
      <text x="${right}" y="${scaleY(threshold) - 4}" text-anchor="end" style="fill: ${COLORS.threshold}">
        ${t('reportDocument.charts.threshold', { value: formatDecimal(threshold) })}
      </text>`;

  return markup`<svg width="${WIDTH}" height="${height}">
    ${gridLines}${drawDateLabels(context, range, scaleX, height - 3)}${drawSeries(points, scaleX, scaleY)}${thresholdLine}
  </svg>`;
}
