import type { RegionalFormat } from '../../i18n';
import type { Cell, ExportTable } from './tables';

/** Without it, Excel reads the file in a legacy code page and garbles umlauts. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would evaluate as a formula. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const QUOTED_CHARACTERS = /[",;\t\r\n]/;
/** Excel expects semicolons wherever the decimal mark is a comma, and in these regions although it is a point. */
const SEMICOLON_REGIONS = ['CH', 'LI'];

function formatText(text: string): string {
  const inertText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTERS.test(inertText) ? `"${inertText.replace(/"/g, '""')}"` : inertText;
}

function formatCell(cell: Cell, decimalMark: string): string {
  if (typeof cell === 'string') {
    return formatText(cell);
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalMark);
  }
  // Excel recognizes ISO dates in every region.
  return cell?.date ?? '';
}

export function formatCsv({ headers, rows }: ExportTable, { decimalSeparator, region }: RegionalFormat): string {
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  const separator = decimalMark === ',' || SEMICOLON_REGIONS.includes(region) ? ';' : ',';
  const lines = [headers, ...rows].map((row) => row.map((cell) => formatCell(cell, decimalMark)).join(separator));
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
