import type { ReportContext } from '../context';
import { markup, type Markup } from './markup';
import { formatBmiOfWeight, formatMean, NO_VALUE } from './phrases';

function renderTile(value: string, captions: (string | null | false)[]): Markup {
  const lines = captions.map((caption) => caption && markup`<p class="secondary">${caption}</p>`);
  return markup`<div class="tile"><b>${value}</b>${lines}</div>`;
}

function renderWeightTile(context: ReportContext): Markup {
  const { t, summary, formatDate, formatReading, formatReadingDifference } = context;
  if (!summary.weight) {
    return renderTile(NO_VALUE, [t('reportDocument.keyFigures.noWeight')]);
  }
  const { changeKg } = summary.weight;
  const first = formatReading(summary.weight.first.weightKg);
  const last = formatReading(summary.weight.last.weightKg);
  const bmi = formatBmiOfWeight(context, summary.weight.last.weightKg);
  const bmiCaption = bmi && t('reportDocument.keyFigures.latestBmi', { bmi });
  if (changeKg === null) {
    const date = formatDate(summary.weight.last.date, 'medium');
    return renderTile(`${last} kg`, [t('reportDocument.keyFigures.singleWeight', { date }), bmiCaption]);
  }
  return renderTile(`${formatReadingDifference(changeKg)} kg`, [
    t('reportDocument.keyFigures.weightRange', { first, last }),
    bmiCaption,
  ]);
}

export function renderKeyFigures(context: ReportContext): Markup {
  const { t, summary, entrySummary } = context;
  const { meanHours, sessionTotals, therapyWeekCount } = summary;
  const tiles = [
    renderTile(t('reportDocument.countOfTotal', { value: summary.loggedDayCount, total: entrySummary.dayCount }), [
      t('reportDocument.keyFigures.documented'),
    ]),
    renderTile(t('common.days', { count: summary.wornDayCount }), [
      t('reportDocument.keyFigures.worn'),
      meanHours !== null && t('reportDocument.keyFigures.meanHours', { hours: formatMean(context, meanHours) }),
    ]),
    renderTile(t('common.sessions', { count: sessionTotals.mld.count + sessionTotals.manual.count }), [
      t('reportDocument.keyFigures.therapy'),
      therapyWeekCount > 0 && t('reportDocument.keyFigures.therapyWeeks', { count: therapyWeekCount }),
    ]),
    renderWeightTile(context),
  ];
  return markup`<section class="flex">${tiles}</section>`;
}
