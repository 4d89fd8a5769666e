import { countThrough, fromDayIndex, toDayIndex, type DateRange, type LocalDate } from '../../diary';
import type { DateStyle } from '../../i18n';
import { createLinearScale, createValueAxis } from '../../utils/chartScale';

export interface ChartPoint {
  date: LocalDate;
  value: number;
}

export interface Coordinate {
  x: number;
  y: number;
}

interface DateTick {
  date: LocalDate;
  style: DateStyle;
}

export interface ChartLayout {
  /** At most two for each `COLUMN_WIDTH`, and both ends. */
  vertices: Coordinate[];
  valueTicks: number[];
  dateTicks: DateTick[];
  getX(date: LocalDate): number;
  getY(value: number): number;
  findNearestIndex(x: number): number;
}

/** Keeps the markers of the outermost points inside the drawing. */
export const PLOT_INSET = 9;
export const DATE_LABEL_WIDTH = 52;
const COLUMN_WIDTH = 2;
const VALUE_INTERVAL_COUNT = 4;
const MIN_VALUE_SPAN = 4;
const MAX_DAYS_FOR_DAY_TICKS = 75;
const MONTH_STEPS = [1, 2, 3, 4, 6];

const toMonthIndex = (date: LocalDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

function createMonthTick(monthIndex: number): DateTick {
  const month = (monthIndex % 12) + 1;
  const date = `${Math.floor(monthIndex / 12)}-${String(month).padStart(2, '0')}-01`;
  return { date, style: month === 1 ? 'year' : 'monthShort' };
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstFactor = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstFactor + 1 }, (_, index) => (firstFactor + index) * step);
}

/** Returns evenly spaced days for a short range, and the first days of months or years for a longer one. */
export function listDateTicks({ start, end }: DateRange, maxIntervalCount: number): DateTick[] {
  const startIndex = toDayIndex(start);
  const spanDays = toDayIndex(end) - startIndex;
  if (spanDays <= MAX_DAYS_FOR_DAY_TICKS) {
    // A label with a day is wider than a month's.
    const step = Math.max(1, Math.ceil(spanDays / (maxIntervalCount - 1)));
    return listMultiples(step, 0, spanDays).map((offset) => ({
      date: fromDayIndex(startIndex + offset),
      style: 'dayMonthShort',
    }));
  }
  const minStep = (toMonthIndex(end) - toMonthIndex(start)) / maxIntervalCount;
  const step = MONTH_STEPS.find((monthCount) => monthCount >= minStep) ?? 12 * Math.ceil(minStep / 12);
  return listMultiples(step, toMonthIndex(start), toMonthIndex(end))
    .map(createMonthTick)
    .filter(({ date }) => date >= start);
}

/** Keeps both ends and the extremes of each column, which draws the same outline from far fewer vertices. */
function downsampleCoordinates(coordinates: Coordinate[]): Coordinate[] {
  const extremesByColumn = new Map<number, { top: Coordinate; bottom: Coordinate }>();
  for (const coordinate of coordinates) {
    const column = Math.floor(coordinate.x / COLUMN_WIDTH);
    const { top = coordinate, bottom = coordinate } = extremesByColumn.get(column) ?? {};
    extremesByColumn.set(column, {
      top: coordinate.y < top.y ? coordinate : top,
      bottom: coordinate.y > bottom.y ? coordinate : bottom,
    });
  }
  const extremes = [...extremesByColumn.values()].flatMap(({ top, bottom }) => [top, bottom]);
  const vertices = new Set([...coordinates.slice(0, 1), ...extremes, ...coordinates.slice(-1)]);
  return [...vertices].sort((first, second) => first.x - second.x);
}

/** `points` must not be empty, and must be in ascending date order. The value axis includes `threshold`. */
export function createChartLayout(
  points: readonly ChartPoint[],
  { width, height }: { width: number; height: number },
  threshold?: number,
): ChartLayout {
  const range = { start: (points[0] as ChartPoint).date, end: (points[points.length - 1] as ChartPoint).date };
  const values = points.map(({ value }) => value);
  const axis = createValueAxis(
    threshold === undefined ? values : [...values, threshold],
    VALUE_INTERVAL_COUNT,
    MIN_VALUE_SPAN,
  );
  const dayDomain: [number, number] = [toDayIndex(range.start), toDayIndex(range.end)];
  const xRange: [number, number] = [PLOT_INSET, width - PLOT_INSET];
  const dayIndexToX = createLinearScale(dayDomain, xRange);
  const xToDayIndex = createLinearScale(xRange, dayDomain);
  const getX = (date: LocalDate) => dayIndexToX(toDayIndex(date));
  const getY = createLinearScale([axis.min, axis.max], [height - PLOT_INSET, PLOT_INSET]);

  return {
    vertices: downsampleCoordinates(points.map(({ date, value }) => ({ x: getX(date), y: getY(value) }))),
    valueTicks: axis.ticks,
    dateTicks: listDateTicks(range, Math.floor(width / DATE_LABEL_WIDTH)),
    getX,
    getY,
    findNearestIndex(x) {
      const nextIndex = countThrough(points, fromDayIndex(Math.floor(xToDayIndex(x))));
      const getDistance = (point?: ChartPoint) => (point ? Math.abs(getX(point.date) - x) : Infinity);
      return getDistance(points[nextIndex]) < getDistance(points[nextIndex - 1]) ? nextIndex : nextIndex - 1;
    },
  };
}
