import {
  findOnDate,
  isLateEntry,
  listDates,
  selectInRange,
  splitIntoMonths,
  type DateRange,
  type DayEntry,
  type LocalDate,
} from '../../diary';
import type { ReportContext } from '../context';
import { markup, type Content } from './markup';
import { formatGarment, joinParts } from './phrases';
import { renderRecordTable, type RecordRow } from './recordTable';

function describeCompression(context: ReportContext, entry: DayEntry): Content {
  const { t, formatDecimal } = context;
  const { compressionHours, notWornReason } = entry;
  if (!entry.compressionWorn) {
    const reason = notWornReason && t(`record.notWornReason.${notWornReason}`);
    return markup`<b>${joinParts([t('reportDocument.compression.notWorn'), reason], ': ')}</b>`;
  }
  const duration =
    compressionHours === null
      ? t('reportDocument.compression.worn')
      : t('reportDocument.hours', { hours: formatDecimal(compressionHours) });
  return joinParts([duration, formatGarment(context, entry.garmentType, entry.compressionClass)]);
}

function describeRemarks({ t, options }: ReportContext, entry: DayEntry): string {
  return joinParts([
    entry.hotDay && t('reportDocument.columns.hotDay'),
    options.includesCycle && entry.menstruating && t('reportDocument.columns.menstruating'),
    isLateEntry(entry) && t('reportDocument.columns.late'),
  ]);
}

function createDayRow(context: ReportContext, date: LocalDate): RecordRow {
  const { t, dayEntries, formatDate } = context;
  const dateText = formatDate(date, 'weekdayShort');
  const entry = findOnDate(dayEntries, date);
  if (!entry) {
    return { cells: [dateText, markup`<span class="secondary">${t('reportDocument.compression.notLogged')}</span>`] };
  }
  return {
    cells: [
      dateText,
      describeCompression(context, entry),
      entry.pain,
      t(`record.swelling.${entry.swelling}`),
      joinParts(entry.painZones.map((zone) => t(`record.bodyZone.${zone}`))),
      describeRemarks(context, entry),
    ],
    note: entry.note,
  };
}

function renderMonthTable(context: ReportContext, month: DateRange): Content {
  const { t, dayEntries, formatDate } = context;
  const hasEntries = selectInRange(dayEntries, month).length > 0;
  return renderRecordTable(context, {
    title: formatDate(month.start, 'monthYear'),
    columns: [
      { header: t('common.date'), width: 12 },
      { header: t('reportDocument.columns.compression'), width: 25 },
      { header: t('reportDocument.columns.painOnTwoLines'), width: 9, isNumeric: true },
      { header: t('reportDocument.columns.swelling'), width: 10 },
      { header: t('reportDocument.columns.zones'), width: 31 },
      { header: t('reportDocument.columns.remarks'), width: 13 },
    ],
    rows: hasEntries
      ? listDates(month).map((date) => createDayRow(context, date))
      : [{ cells: [null, t('reportDocument.noEntries')] }],
  });
}

/** One table for each month, with a row for every day, logged or not. A month without any entry has one row. */
export function renderDayTables(context: ReportContext): Content {
  return splitIntoMonths(context.entrySummary.range).map((month) => renderMonthTable(context, month));
}
