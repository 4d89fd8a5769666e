import type { Attachment } from '../attachment';
import type { ReportContext } from '../context';
import { renderAttachmentIndex } from './attachmentIndex';
import { renderDayTables } from './dayTables';
import {
  renderMeasurementTable,
  renderPrescriptionTable,
  renderReasonTable,
  renderSessionTable,
  renderWeightTable,
  renderZoneTable,
} from './detailTables';
import { markup, type Markup } from './markup';
import { STYLES } from './styles';
import { renderSummaryPage } from './summaryPage';

/** Short tables come first, so that the second page still reads as an overview. */
const DETAIL_RENDERERS = [
  renderReasonTable,
  renderZoneTable,
  renderPrescriptionTable,
  renderMeasurementTable,
  renderWeightTable,
  renderSessionTable,
  renderDayTables,
];

function renderDetails(context: ReportContext): Markup {
  return markup`<div class="page">${DETAIL_RENDERERS.map((render) => render(context))}</div>`;
}

/** The phones' web views run scripts, so the policy blocks scripts and requests in addition to the escaping. */
export function renderReportHtml(context: ReportContext, attachments: Attachment[]): string {
  const { t, options } = context;
  return markup`<!DOCTYPE html>
<html lang="${options.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${t('reportDocument.title')}</title>
  <style>${STYLES}</style>
</head>
<body>
  ${renderSummaryPage(context, attachments)}
  ${options.layout === 'detailed' && renderDetails(context)}
  ${renderAttachmentIndex(context, attachments)}
</body>
</html>`.html;
}
