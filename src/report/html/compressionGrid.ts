import { countDaysBetween, listDayStates, type DayStatus } from '../../diary';
import type { ReportContext } from '../context';
import { markup, type Content, type Markup } from './markup';
import type { Overview, OverviewRow } from './overviewRows';
import { COLORS, PAGE_WIDTH } from './styles';

const LABEL_WIDTH = 92;
const DAY_AXIS_HEIGHT = 13;
const DAY_AXIS_TICKS = [1, 5, 10, 15, 20, 25, 31];
const ROW_HEIGHTS = { regular: 16, dense: 12 };
const CELL_GAP = 2.5;
const LEGEND_ORDER: DayStatus[] = ['worn', 'notWorn', 'notLogged'];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Run {
  status: DayStatus;
  /** Days from the start of the row. */
  offset: number;
  dayCount: number;
}

function drawRectangle({ x, y, width, height }: Box, fill: string, stroke = 'none', radius = 0): Markup {
  return markup`<rect x="${x.toFixed(2)}" y="${y}" width="${width.toFixed(2)}" height="${height}" rx="${radius}" fill="${fill}" stroke="${stroke}"/>`;
}

/** Filled, struck through or empty. */
function drawCell(status: DayStatus, box: Box): Content {
  switch (status) {
    case 'worn':
      return drawRectangle(box, COLORS.worn, COLORS.worn, 2);
    case 'notWorn':
      return [
        drawRectangle(box, COLORS.notWornFill, COLORS.notWorn, 2),
        markup`<path d="M${box.x + 1} ${box.y + box.height - 1}l${box.width - 2} ${2 - box.height}" stroke="${COLORS.notWorn}"/>`,
      ];
    case 'notLogged':
      return drawRectangle(box, 'none', COLORS.notLogged, 2);
  }
}

/** Full height, half height or a baseline, for rows whose days are too narrow for cells. */
function drawBar(status: DayStatus, box: Box): Content {
  const height = { worn: box.height, notWorn: box.height / 2, notLogged: 0.5 }[status];
  return drawRectangle({ ...box, y: box.y + box.height - height, height }, COLORS[status]);
}

function listRuns({ diary }: ReportContext, { interval }: OverviewRow, mergesDays: boolean): Run[] {
  const firstOffset = countDaysBetween(interval.calendarStart, interval.start);
  const runs: Run[] = [];
  listDayStates(diary, interval).forEach(({ status }, index) => {
    const previous = runs[runs.length - 1];
    if (mergesDays && previous?.status === status) {
      previous.dayCount += 1;
    } else {
      runs.push({ status, offset: firstOffset + index, dayCount: 1 });
    }
  });
  return runs;
}

export function renderCompressionGrid(context: ReportContext, { rows, monthsPerRow, isDense }: Overview): Markup {
  const { t } = context;
  const usesCells = monthsPerRow === 1;
  const drawRun = usesCells ? drawCell : drawBar;
  const rowHeight = isDense ? ROW_HEIGHTS.dense : ROW_HEIGHTS.regular;
  const dayWidth = (PAGE_WIDTH - LABEL_WIDTH) / (31 * monthsPerRow);
  const columnGap = usesCells ? CELL_GAP : 0;
  const top = usesCells ? DAY_AXIS_HEIGHT : 1;

  const dayAxis = DAY_AXIS_TICKS.map(
    (day) =>
      markup`<text x="${LABEL_WIDTH + (day - 0.5) * dayWidth - CELL_GAP / 2}" y="9" text-anchor="middle">${day}</text>`,
  );
  const gridRows = rows.map((row, rowIndex) => {
    const y = top + rowIndex * rowHeight;
    const height = rowHeight - CELL_GAP;
    const runs = listRuns(context, row, !usesCells).map(({ status, offset, dayCount }) =>
      drawRun(status, { x: LABEL_WIDTH + offset * dayWidth, y, width: dayCount * dayWidth - columnGap, height }),
    );
    return markup`<text y="${y + height / 2 + 3.5}">${row.label}</text>${runs}`;
  });
  const legend = LEGEND_ORDER.map(
    (status) =>
      markup`<span><svg width="11" height="10">${drawRun(status, { x: 1, y: 1, width: 9, height: 8 })}</svg>${t(`reportDocument.compression.${status}`)}</span>`,
  );

  return markup`<section>
    <div class="flex"><h2>${t('reportDocument.compression.title')}</h2><p class="legend secondary">${legend}</p></div>
    <svg width="${PAGE_WIDTH}" height="${top + rows.length * rowHeight}">${usesCells && dayAxis}${gridRows}</svg>
  </section>`;
}
