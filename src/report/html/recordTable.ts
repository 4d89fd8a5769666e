import type { ReportContext } from '../context';
import { markup, type Content, type Markup } from './markup';
import { joinParts } from './phrases';

/** A table with more rows than this may start low on a page, because it cannot stay on one page anyway. */
const MAX_UNBROKEN_ROW_COUNT = 35;

interface RecordColumn {
  header: string;
  /** In percent of the page width. */
  width: number;
  isNumeric?: boolean;
}

export interface RecordRow {
  cells: Content[];
  /** Printed below the cells, unless the report's options exclude notes. */
  note?: string;
}

interface RecordTable {
  title: string;
  columns: RecordColumn[];
  rows: RecordRow[];
}

function describePatient({ t, diary: { profile }, formatDate }: ReportContext): string {
  const { fullName, birthDate } = profile;
  return joinParts([
    fullName,
    birthDate && t('reportDocument.patient.born', { date: formatDate(birthDate, 'medium') }),
  ]);
}

/**
 * Renders a table headed with the patient's name, or nothing without rows.
 * Each record is a block inside a one-column table: WebKit keeps a block on one page but splits a table row,
 * and Chromium repeats a table's head on every page.
 */
export function renderRecordTable(context: ReportContext, { title, columns, rows }: RecordTable): Content {
  if (rows.length === 0) {
    return null;
  }
  const cellTags = columns.map(
    ({ width, isNumeric }) => markup`<div style="width:${width}%"${!!isNumeric && markup` class="number"`}>`,
  );
  const noteIndent = columns[0]?.width ?? 0;

  function renderRecord({ cells, note }: RecordRow): Markup {
    const cellBlocks = cells.map((cell, index) => markup`${cellTags[index] ?? null}${cell}</div>`);
    const noteBlock =
      context.options.includesNotes && !!note && markup`<p class="note" style="margin-left:${noteIndent}%">${note}</p>`;
    return markup`<div class="record"><div class="cells">${cellBlocks}</div>${noteBlock}</div>`;
  }

  return markup`<table class="records ${rows.length > MAX_UNBROKEN_ROW_COUNT && 'long'}">
    <thead><tr><th>
      <div class="heading flex"><h2>${title}</h2><p>${describePatient(context)}</p></div>
      <div class="secondary">${renderRecord({ cells: columns.map(({ header }) => header) })}</div>
    </th></tr></thead>
    <tbody>${rows.map((row) => markup`<tr><td>${renderRecord(row)}</td></tr>`)}</tbody>
  </table>`;
}
