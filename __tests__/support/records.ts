// Record builders with valid defaults, so that a test states only the values that it depends on.
import { createDefaultProfile, createEmptyDiary, getWindowEndingAt, listDates } from '../../src/diary';

let idCounter = 0;
const createTestId = (prefix) => `${prefix}-${++idCounter}`;

export function createProfile(overrides = {}) {
  const profile = createDefaultProfile('2027-01-01', '2027-01-01T09:00:00+01:00');
  return { ...profile, heightCm: 165, birthDate: '1988-03-04', ...overrides };
}

export function createDiary({ profile = {}, ...tables } = {}) {
  return { ...createEmptyDiary(createProfile(profile)), ...tables };
}

export function createDayEntry(date, overrides = {}) {
  const wornFields = { compressionWorn: true, compressionHours: 10, compressionClass: 2, garmentType: 'flat' };
  const notWornFields = { compressionHours: null, compressionClass: null, garmentType: null };
  return {
    id: createTestId('entry'),
    date,
    ...(overrides.compressionWorn === false ? notWornFields : wornFields),
    notWornReason: null,
    pain: 3,
    swelling: 'none',
    painZones: [],
    menstruating: null,
    hotDay: null,
    note: '',
    createdAt: `${date}T20:00:00+01:00`,
    updatedAt: `${date}T20:00:00+01:00`,
    ...overrides,
  };
}

/** Returns entries for `dayCount` consecutive days, the last of them on `endDate`. */
export function createDayEntries(endDate, dayCount, overrides = {}) {
  return listDates(getWindowEndingAt(endDate, dayCount)).map((date) => createDayEntry(date, overrides));
}

export function createSession(date, overrides = {}) {
  const defaults = { dayEntryId: null, kind: 'mld', durationMin: 45, note: '', prescriptionId: null };
  return { id: createTestId('session'), date, ...defaults, ...overrides };
}

export function createWeightEntry(date, weightKg) {
  return { id: createTestId('weight'), date, weightKg };
}

export function createMeasurement(date, site, circumferenceCm) {
  return { id: createTestId('measurement'), date, site, circumferenceCm };
}

export function createDocument(documentDate, overrides = {}) {
  const id = createTestId('document');
  return {
    id,
    title: 'Diagnosis',
    category: 'doctor_letter',
    documentDate,
    addedAt: `${documentDate}T12:00:00+01:00`,
    filePath: `files/${id}.pdf`,
    mimeType: 'application/pdf',
    sizeBytes: 1000,
    ...overrides,
  };
}

export function createPrescription(issuedDate, validUntil, overrides = {}) {
  return {
    id: createTestId('prescription'),
    documentId: null,
    issuedDate,
    unitsPrescribed: 10,
    validUntil,
    ...overrides,
  };
}

export function createProgressPhoto(date, overrides = {}) {
  const id = createTestId('photo');
  return { id, date, filePath: `files/${id}.jpg`, zone: null, sizeBytes: 1000, ...overrides };
}
