import { assessBmi, getTimestampDate, isLateEntry, type DayEntry, type LocalDate } from '../../diary';
import type { ReportContext } from '../context';

/** A string is always text. Null is an empty cell. */
export type Cell = string | number | { date: LocalDate } | null;

export interface ExportTable {
  name: string;
  headers: string[];
  rows: Cell[][];
}

/** False omits the column. */
type Column<T> = [header: string, getCell: (record: T) => Cell] | false;

function createTable<T>(name: string, records: readonly T[], optionalColumns: Column<T>[]): ExportTable {
  const columns = optionalColumns.filter((column) => column !== false);
  return {
    name,
    headers: columns.map(([header]) => header),
    rows: records.map((record) => columns.map(([, getCell]) => getCell(record))),
  };
}

function createDayTable({ t, dayEntries, options }: ReportContext): ExportTable {
  const formatFlag = (flag: boolean | null) => (flag === null ? null : t(`reportDocument.${flag ? 'yes' : 'no'}`));
  const formatZones = ({ painZones }: DayEntry) => painZones.map((zone) => t(`record.bodyZone.${zone}`)).join(', ');
  return createTable(t('reportDocument.tables.days'), dayEntries, [
    [t('common.date'), ({ date }) => ({ date })],
    [t('reportDocument.columns.worn'), (entry) => formatFlag(entry.compressionWorn)],
    [t('reportDocument.columns.hours'), (entry) => entry.compressionHours],
    [t('reportDocument.columns.compressionClass'), (entry) => entry.compressionClass],
    [t('reportDocument.columns.garment'), ({ garmentType }) => garmentType && t(`record.garmentType.${garmentType}`)],
    [t('reportDocument.columns.reason'), ({ notWornReason: reason }) => reason && t(`record.notWornReason.${reason}`)],
    [t('reportDocument.columns.pain'), (entry) => entry.pain],
    [t('reportDocument.columns.swelling'), (entry) => t(`record.swelling.${entry.swelling}`)],
    [t('reportDocument.columns.zones'), (entry) => formatZones(entry) || null],
    [t('reportDocument.columns.hotDay'), (entry) => formatFlag(entry.hotDay)],
    options.includesCycle && [t('reportDocument.columns.menstruating'), (entry) => formatFlag(entry.menstruating)],
    [t('reportDocument.columns.enteredOn'), (entry) => ({ date: getTimestampDate(entry.createdAt) })],
    [t('reportDocument.columns.late'), (entry) => formatFlag(isLateEntry(entry))],
    options.includesNotes && [t('common.note'), (entry) => entry.note || null],
  ]);
}

function createSessionTable({ t, diary, therapySessions, options }: ReportContext): ExportTable {
  const issuedDates = new Map<string | null, Cell>(
    diary.prescriptions.map(({ id, issuedDate }) => [id, { date: issuedDate }]),
  );
  return createTable(t('reportDocument.tables.sessions'), therapySessions, [
    [t('common.date'), ({ date }) => ({ date })],
    [t('reportDocument.columns.kind'), (session) => t(`record.therapyKind.${session.kind}`)],
    [t('reportDocument.columns.durationMin'), (session) => session.durationMin],
    [t('reportDocument.columns.prescriptionDate'), (session) => issuedDates.get(session.prescriptionId) ?? null],
    options.includesNotes && [t('common.note'), (session) => session.note || null],
  ]);
}

function createWeightTable({ t, diary, weightEntries }: ReportContext): ExportTable {
  const { heightCm, bmiThreshold } = diary.profile;
  return createTable(t('reportDocument.tables.weights'), weightEntries, [
    [t('common.date'), ({ date }) => ({ date })],
    [t('reportDocument.columns.weightKg'), (entry) => entry.weightKg],
    heightCm !== null && [
      t('reportDocument.columns.bmi'),
      (entry) => assessBmi(entry.weightKg, heightCm, bmiThreshold).displayValue,
    ],
  ]);
}

function createMeasurementTable({ t, measurements }: ReportContext): ExportTable {
  return createTable(t('reportDocument.tables.measurements'), measurements, [
    [t('common.date'), ({ date }) => ({ date })],
    [t('reportDocument.columns.site'), ({ site }) => t(`record.measurementSite.${site}`)],
    [t('reportDocument.columns.circumferenceCm'), ({ circumferenceCm }) => circumferenceCm],
  ]);
}

function createPrescriptionTable({ t, prescriptions }: ReportContext): ExportTable {
  return createTable(t('reportDocument.tables.prescriptions'), prescriptions, [
    [t('reportDocument.columns.issuedDate'), ({ prescription }) => ({ date: prescription.issuedDate })],
    [t('reportDocument.columns.validUntil'), ({ prescription }) => ({ date: prescription.validUntil })],
    [t('reportDocument.columns.unitsPrescribed'), ({ prescription }) => prescription.unitsPrescribed],
    [t('reportDocument.columns.unitsDocumented'), ({ usedUnits }) => usedUnits],
  ]);
}

/** One function for each CSV file or sheet, in the order of the sheets. */
export const TABLE_FACTORIES = [
  createDayTable,
  createSessionTable,
  createWeightTable,
  createMeasurementTable,
  createPrescriptionTable,
];
