import type { CellObject, WorkSheet } from 'xlsx';
import { countDaysBetween } from '../../diary';
import { loadXlsx } from '../libraries';
import type { Cell, ExportTable } from './tables';

/** Excel's date serial 0. Serials, unlike `Date` cells, do not depend on the time zone. */
const EXCEL_EPOCH = '1899-12-30';
/** The built-in format that Excel displays in the reader's regional order. */
const REGIONAL_DATE_FORMAT = 'm/d/yy';

/** In characters. */
const COLUMN_WIDTH = { min: 10, max: 60, padding: 2 };

/** Excel decodes `_x0041_` in text to a character, unless its first underscore is itself encoded. */
const escapeText = (text: string) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

function toSheetCell(cell: Cell): CellObject | null {
  if (typeof cell === 'string') {
    return { t: 's', v: escapeText(cell) };
  }
  if (typeof cell === 'number') {
    return { t: 'n', v: cell };
  }
  return cell && { t: 'n', v: countDaysBetween(EXCEL_EPOCH, cell.date), z: REGIONAL_DATE_FORMAT };
}

function calculateColumnWidth(rows: Cell[][], columnIndex: number): number {
  const textLength = rows.reduce((maxLength, row) => {
    const cell = row[columnIndex];
    return typeof cell === 'string' ? Math.max(maxLength, cell.length) : maxLength;
  }, COLUMN_WIDTH.min);
  return Math.min(textLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.max);
}

function createSheet({ headers, rows }: ExportTable): WorkSheet {
  const allRows = [headers, ...rows];
  const sheet = loadXlsx().utils.aoa_to_sheet(allRows.map((row) => row.map(toSheetCell)));
  sheet['!cols'] = headers.map((_, columnIndex) => ({ wch: calculateColumnWidth(allRows, columnIndex) }));
  return sheet;
}

/** Returns an .xlsx file with one sheet for each table, as base64. */
export function createWorkbook(tables: ExportTable[]): string {
  const { utils, write } = loadXlsx();
  const workbook = utils.book_new();
  for (const table of tables) {
    utils.book_append_sheet(workbook, createSheet(table), table.name);
  }
  // Without the shared string table, text is written as the cached result of a formula.
  return write(workbook, { type: 'base64', bookType: 'xlsx', bookSST: true });
}
