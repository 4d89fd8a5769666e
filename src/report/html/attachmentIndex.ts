import { countMatches } from '../../diary';
import type { Attachment } from '../attachment';
import type { ReportContext } from '../context';
import { markup, type Content, type Markup } from './markup';
import { renderRecordTable } from './recordTable';

/** The summary page has this many lines for attachments. */
const MAX_SUMMARY_LINE_COUNT = 5;

const countProblems = (attachments: Attachment[]) => countMatches(attachments, ({ problem }) => problem !== null);

/** An attachment with a problem takes a second line. */
function fitsSummary(attachments: Attachment[]): boolean {
  return attachments.length + countProblems(attachments) <= MAX_SUMMARY_LINE_COUNT;
}

function renderSummaryLines({ t, formatDate }: ReportContext, attachments: Attachment[]): Content {
  if (attachments.length === 0) {
    return markup`<p class="secondary">${t('reportDocument.attachments.none')}</p>`;
  }
  if (!fitsSummary(attachments)) {
    const problemCount = countProblems(attachments);
    return markup`<p>${t('reportDocument.attachments.seeIndex', { total: attachments.length })}</p>
      ${problemCount > 0 && markup`<p><b>${t('reportDocument.attachments.problemCount', { total: problemCount })}</b></p>`}`;
  }
  return attachments.map(
    ({ number, document, problem }) => markup`
      <p class="attachment"><span class="title">${number}. ${document.title}</span>, ${formatDate(document.documentDate, 'medium')}</p>
      ${problem && markup`<p class="problem">${t(`reportDocument.attachments.problem.${problem}`)}</p>`}`,
  );
}

export function renderAttachmentSummary(context: ReportContext, attachments: Attachment[]): Markup {
  return markup`<div class="half"><h2>${context.t('reportDocument.attachments.title')}</h2>${renderSummaryLines(context, attachments)}</div>`;
}

/** A page of its own, for more attachments than the summary page can list. */
export function renderAttachmentIndex(context: ReportContext, attachments: Attachment[]): Content {
  if (fitsSummary(attachments)) {
    return null;
  }
  const { t, formatDate } = context;
  const table = renderRecordTable(context, {
    title: t('reportDocument.attachments.title'),
    columns: [
      { header: t('reportDocument.columns.number'), width: 6 },
      { header: t('reportDocument.columns.document'), width: 38 },
      { header: t('reportDocument.columns.category'), width: 15 },
      { header: t('common.date'), width: 15 },
      { header: t('reportDocument.columns.extent'), width: 26 },
    ],
    rows: attachments.map(({ number, document, pageCount, problem }) => ({
      cells: [
        number,
        document.title,
        t(`record.documentCategory.${document.category}`),
        formatDate(document.documentDate, 'medium'),
        problem
          ? markup`<b>${t(`reportDocument.attachments.problem.${problem}`)}</b>`
          : t('reportDocument.attachments.pages', { count: pageCount }),
      ],
    })),
  });
  return markup`<div class="page">${table}</div>`;
}
