import { calculateWaistToHeightRatio, findLatest } from '../../diary';
import type { ReportContext } from '../context';
import { markup, type Markup } from './markup';
import { formatGarment, joinParts } from './phrases';

function describeLongestGap({ t, entrySummary: { longestGap }, formatDate }: ReportContext): string {
  if (!longestGap) {
    return t('reportDocument.facts.noGap');
  }
  return t('reportDocument.facts.longestGap', {
    days: t('common.days', { count: longestGap.dayCount }),
    date: formatDate(longestGap.start, 'medium'),
  });
}

function describeWaist(context: ReportContext): string | null {
  const { t, diary, measurements, formatDate, formatDecimal, formatReading } = context;
  const waist = findLatest(measurements, ({ site }) => site === 'waist');
  if (!waist) {
    return null;
  }
  const { heightCm } = diary.profile;
  const ratio = heightCm && formatDecimal(calculateWaistToHeightRatio(waist.circumferenceCm, heightCm), 2);
  const values = { waist: formatReading(waist.circumferenceCm), date: formatDate(waist.date, 'medium') };
  return joinParts(
    [t('reportDocument.facts.waist', values), !!ratio && t('reportDocument.facts.waistRatio', { ratio })],
    ' ',
  );
}

/** How the record was kept, and the values that clinics ask for, without their limits. */
export function renderFacts(context: ReportContext): Markup {
  const { t, summary, entrySummary, sixMonthWeightChange, formatDate, formatReadingDifference } = context;
  const { loggedDayCount, lateEntryCount } = summary;
  const garment = formatGarment(context, summary.usualGarmentType, summary.usualCompressionClass);
  const entriesStart = entrySummary.range.start;
  const facts = [
    entriesStart > summary.range.start &&
      t('reportDocument.facts.entriesStart', { date: formatDate(entriesStart, 'medium') }),
    t('reportDocument.facts.timeliness', { timelyCount: loggedDayCount - lateEntryCount, lateCount: lateEntryCount }),
    describeLongestGap(context),
    garment && t('reportDocument.facts.garment', { garment }),
    sixMonthWeightChange &&
      t('reportDocument.facts.sixMonthWeight', {
        difference: formatReadingDifference(sixMonthWeightChange.differenceKg),
      }),
    describeWaist(context),
  ];
  return markup`<div class="half"><h2>${t('reportDocument.facts.title')}</h2>${facts.map((fact) => fact && markup`<p>${fact}</p>`)}</div>`;
}
