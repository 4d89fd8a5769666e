import type { Attachment } from '../attachment';
import type { ReportContext } from '../context';
import { renderAttachmentSummary } from './attachmentIndex';
import { renderCharts } from './charts';
import { renderCompressionGrid } from './compressionGrid';
import { renderFacts } from './facts';
import { renderKeyFigures } from './keyFigures';
import { markup, type Markup } from './markup';
import { createOverview } from './overviewRows';
import { renderOverviewTable } from './overviewTable';
import { joinParts, NO_VALUE } from './phrases';
import { COLORS } from './styles';

/** Six arcs around a check. */
const APP_MARK = markup`<svg width="38" height="38" viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round">
  <circle cx="50" cy="50" r="44" stroke="${COLORS.accent}" stroke-width="11" stroke-dasharray="26.72 19.36" stroke-dashoffset="13.36"/>
  <path d="M33 52L45 64L69 38" stroke="${COLORS.worn}" stroke-width="10"/>
</svg>`;

function renderHeader({ t, summary, formatDate }: ReportContext): Markup {
  const { start, end } = summary.range;
  const details = [
    t('reportDocument.range', { start: formatDate(start, 'long'), end: formatDate(end, 'long') }),
    t('common.days', { count: summary.dayCount }),
    t('reportDocument.selfReported'),
  ];
  return markup`<header class="flex">
    <div><h1>${t('reportDocument.title')}</h1><p class="secondary">${joinParts(details, ' · ')}</p></div>
    ${APP_MARK}
  </header>`;
}

function renderPatient({ t, diary: { profile }, formatDate, formatDecimal }: ReportContext): Markup {
  const fields = [
    [t('reportDocument.patient.name'), profile.fullName],
    [t('reportDocument.patient.birthDate'), profile.birthDate && formatDate(profile.birthDate, 'medium')],
    [t('reportDocument.patient.height'), profile.heightCm && `${formatDecimal(profile.heightCm)} cm`],
    [t('reportDocument.patient.stage'), profile.stage],
    [t('reportDocument.patient.therapyStart'), formatDate(profile.therapyStartDate, 'medium')],
  ] as const;
  const items = fields.map(
    ([label, value]) => markup`<div><span class="secondary">${label}</span><b>${value ?? NO_VALUE}</b></div>`,
  );
  return markup`<section class="patient flex">${items}</section>`;
}

function renderFooter({ t, today, formatDate }: ReportContext): Markup {
  return markup`<footer class="secondary">
    <div class="signatures flex">
      <div class="half">${t('reportDocument.signature')}</div>
      <div class="half">${t('reportDocument.stamp')}</div>
    </div>
    <p>${t('reportDocument.createdOn', { date: formatDate(today, 'long') })}</p>
    <p>${t('common.disclaimer')}</p>
  </footer>`;
}

/** The first page of both layouts. Every part has a bounded height, so it is one page for any diary. */
export function renderSummaryPage(context: ReportContext, attachments: Attachment[]): Markup {
  const overview = createOverview(context);
  return markup`<div class="summary ${overview.isDense && 'dense'}">
    ${renderHeader(context)}
    ${renderPatient(context)}
    ${renderKeyFigures(context)}
    ${renderCompressionGrid(context, overview)}
    ${renderOverviewTable(context, overview)}
    ${renderCharts(context, overview)}
    <section class="facts flex">${renderFacts(context)}${renderAttachmentSummary(context, attachments)}</section>
    ${renderFooter(context)}
  </div>`;
}
