import {
  countNotWornReasons,
  countPainZones,
  getSessionUnits,
  MEASUREMENT_SITES,
  selectOnDate,
  type DayCount,
} from '../../diary';
import type { ReportContext } from '../context';
import type { Content } from './markup';
import { formatBmiOfWeight, NO_VALUE } from './phrases';
import { renderRecordTable } from './recordTable';

function renderDayCounts(context: ReportContext, title: string, header: string, counts: DayCount<string>[]): Content {
  const { t, summary, formatDecimal } = context;
  return renderRecordTable(context, {
    title,
    columns: [
      { header, width: 30 },
      { header: t('reportDocument.columns.dayCount'), width: 15, isNumeric: true },
      { header: t('reportDocument.columns.shareOfLogged'), width: 30, isNumeric: true },
    ],
    rows: counts.map(({ value, dayCount }) => ({
      cells: [value, dayCount, `${formatDecimal((dayCount * 100) / summary.loggedDayCount, 1)} %`],
    })),
  });
}

export function renderReasonTable(context: ReportContext): Content {
  const { t, dayEntries } = context;
  const counts = countNotWornReasons(dayEntries).map(({ value, dayCount }) => ({
    value: value ? t(`record.notWornReason.${value}`) : t('reportDocument.noReason'),
    dayCount,
  }));
  return renderDayCounts(context, t('reportDocument.tables.reasons'), t('reportDocument.columns.reason'), counts);
}

export function renderZoneTable(context: ReportContext): Content {
  const { t, dayEntries } = context;
  const counts = countPainZones(dayEntries).map(({ value, dayCount }) => ({
    value: t(`record.bodyZone.${value}`),
    dayCount,
  }));
  return renderDayCounts(context, t('reportDocument.tables.zones'), t('reportDocument.columns.zone'), counts);
}

export function renderPrescriptionTable(context: ReportContext): Content {
  const { t, prescriptions, formatDate } = context;
  return renderRecordTable(context, {
    title: t('reportDocument.tables.prescriptions'),
    columns: [
      { header: t('reportDocument.columns.issuedDate'), width: 15 },
      { header: t('reportDocument.columns.validUntil'), width: 15 },
      { header: t('reportDocument.columns.unitsPrescribed'), width: 22, isNumeric: true },
      { header: t('reportDocument.columns.unitsDocumented'), width: 23, isNumeric: true },
    ],
    rows: prescriptions.map(({ prescription: { issuedDate, validUntil, unitsPrescribed }, usedUnits }) => ({
      cells: [formatDate(issuedDate, 'medium'), formatDate(validUntil, 'medium'), unitsPrescribed, usedUnits],
    })),
  });
}

export function renderMeasurementTable(context: ReportContext): Content {
  const { t, measurements, formatDate, formatReading } = context;
  const dates = [...new Set(measurements.map(({ date }) => date))];
  return renderRecordTable(context, {
    title: `${t('reportDocument.tables.measurements')} (cm)`,
    columns: [
      { header: t('common.date'), width: 12 },
      ...MEASUREMENT_SITES.map((site) => ({
        header: t(`record.measurementSite.${site}`),
        width: site.endsWith('Thigh') ? 12.5 : 10.5,
        isNumeric: true,
      })),
    ],
    rows: dates.map((date) => {
      const measurementsOnDate = selectOnDate(measurements, date);
      const values = MEASUREMENT_SITES.map((site) => {
        const measurement = measurementsOnDate.find((candidate) => candidate.site === site);
        return measurement ? formatReading(measurement.circumferenceCm) : NO_VALUE;
      });
      return { cells: [formatDate(date, 'medium'), ...values] };
    }),
  });
}

export function renderWeightTable(context: ReportContext): Content {
  const { t, weightEntries, formatDate, formatReading } = context;
  return renderRecordTable(context, {
    title: t('reportDocument.tables.weights'),
    columns: [
      { header: t('common.date'), width: 30 },
      { header: t('reportDocument.columns.weightKg'), width: 15, isNumeric: true },
      { header: t('reportDocument.columns.bmi'), width: 30, isNumeric: true },
    ],
    rows: weightEntries.map(({ date, weightKg }) => ({
      cells: [formatDate(date, 'medium'), formatReading(weightKg), formatBmiOfWeight(context, weightKg) ?? NO_VALUE],
    })),
  });
}

export function renderSessionTable(context: ReportContext): Content {
  const { t, diary, options, therapySessions, formatDate, formatDuration } = context;
  const unitsBySessionId = getSessionUnits(diary);
  return renderRecordTable(context, {
    title: t('reportDocument.tables.sessions'),
    columns: [
      { header: t('common.date'), width: 13 },
      { header: t('reportDocument.columns.kind'), width: 18 },
      { header: t('reportDocument.columns.duration'), width: 14, isNumeric: true },
      { header: t('reportDocument.columns.unit'), width: 16 },
      { header: options.includesNotes ? t('common.note') : '', width: 39 },
    ],
    rows: therapySessions.map(({ id, date, kind, durationMin, note }) => {
      const unit = unitsBySessionId.get(id);
      return {
        cells: [
          formatDate(date, 'medium'),
          t(`record.therapyKind.${kind}`),
          formatDuration(durationMin),
          unit ? t('reportDocument.countOfTotal', { value: unit.unitNumber, total: unit.unitsPrescribed }) : null,
          options.includesNotes && note,
        ],
      };
    }),
  });
}
