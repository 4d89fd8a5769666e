// One schema per record. These check the shape of stored data and backups; forms add the rules that depend on `today`.
import { z } from 'zod';
import { MAX_BYTES, MAX_LENGTHS, RANGES, type NumberRange } from '../constants/limits';

export const STAGES = ['I', 'II', 'III'] as const;
export const COMPRESSION_CLASSES = [1, 2, 3, 4] as const;
export const GARMENT_TYPES = ['flat', 'round', 'other'] as const;
export const NOT_WORN_REASONS = ['illness', 'heat', 'skin', 'awaitingGarment', 'other'] as const;
/** The index of a level is its swelling score. */
export const SWELLING_LEVELS = ['none', 'mild', 'moderate', 'severe'] as const;
export const BODY_ZONES = ['hips', 'buttocks', 'thighs', 'knees', 'lowerLegs', 'upperArms', 'forearms'] as const;
export const THERAPY_KINDS = ['mld', 'manual', 'exercise', 'nutrition'] as const;
export const DOCUMENT_CATEGORIES = ['prescription', 'doctor_letter', 'certificate', 'photo', 'other'] as const;
export const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export const MEASUREMENT_SITES = [
  'waist',
  'hips',
  'leftThigh',
  'rightThigh',
  'leftCalf',
  'rightCalf',
  'leftUpperArm',
  'rightUpperArm',
] as const;

/** Holds documents and progress photos, relative to the app's documents directory. */
export const FILES_DIRECTORY = 'files';

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const filePathSchema = z.string().regex(new RegExp(`^${FILES_DIRECTORY}/[\\w-]{1,64}\\.(pdf|jpg|png)$`));
const fileSizeSchema = z.int().min(0).max(MAX_BYTES.file);
const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });

const createDecimalSchema = ({ min, max }: NumberRange) => z.number().min(min).max(max);
const createIntegerSchema = ({ min, max }: NumberRange) => z.int().min(min).max(max);

export const profileSchema = z.object({
  fullName: z.string().max(MAX_LENGTHS.fullName).nullable(),
  heightCm: createDecimalSchema(RANGES.heightCm).nullable(),
  birthDate: localDateSchema.nullable(),
  stage: z.enum(STAGES).nullable(),
  therapyStartDate: localDateSchema,
  bmiThreshold: createDecimalSchema(RANGES.bmiThreshold),
  disclaimerAcceptedAt: timestampSchema,
});

export const dayEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  compressionWorn: z.boolean(),
  compressionHours: createDecimalSchema(RANGES.compressionHours).nullable(),
  compressionClass: z.literal(COMPRESSION_CLASSES).nullable(),
  garmentType: z.enum(GARMENT_TYPES).nullable(),
  notWornReason: z.enum(NOT_WORN_REASONS).nullable(),
  pain: createIntegerSchema(RANGES.pain),
  swelling: z.enum(SWELLING_LEVELS),
  painZones: z.array(z.enum(BODY_ZONES)).max(BODY_ZONES.length),
  menstruating: z.boolean().nullable(),
  hotDay: z.boolean().nullable(),
  note: z.string().max(MAX_LENGTHS.dayNote),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const therapySessionSchema = z.object({
  id: idSchema,
  dayEntryId: idSchema.nullable(),
  date: localDateSchema,
  kind: z.enum(THERAPY_KINDS),
  durationMin: createIntegerSchema(RANGES.durationMin),
  note: z.string().max(MAX_LENGTHS.sessionNote),
  prescriptionId: idSchema.nullable(),
});

export const weightEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  weightKg: createDecimalSchema(RANGES.weightKg),
});

export const measurementSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  site: z.enum(MEASUREMENT_SITES),
  circumferenceCm: createDecimalSchema(RANGES.circumferenceCm),
});

export const documentSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_LENGTHS.title),
  category: z.enum(DOCUMENT_CATEGORIES),
  documentDate: localDateSchema,
  addedAt: timestampSchema,
  filePath: filePathSchema,
  mimeType: z.enum(MIME_TYPES),
  sizeBytes: fileSizeSchema,
});

export const prescriptionSchema = z.object({
  id: idSchema,
  documentId: idSchema.nullable(),
  issuedDate: localDateSchema,
  unitsPrescribed: createIntegerSchema(RANGES.unitsPrescribed),
  validUntil: localDateSchema,
});

export const progressPhotoSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  filePath: filePathSchema,
  zone: z.enum(BODY_ZONES).nullable(),
  /** Counts toward `MAX_BYTES.allFiles`. */
  sizeBytes: fileSizeSchema,
});

export type Stage = (typeof STAGES)[number];
export type CompressionClass = (typeof COMPRESSION_CLASSES)[number];
export type GarmentType = (typeof GARMENT_TYPES)[number];
export type NotWornReason = (typeof NOT_WORN_REASONS)[number];
export type SwellingLevel = (typeof SWELLING_LEVELS)[number];
export type BodyZone = (typeof BODY_ZONES)[number];
export type TherapyKind = (typeof THERAPY_KINDS)[number];
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];
export type MimeType = (typeof MIME_TYPES)[number];
export type MeasurementSite = (typeof MEASUREMENT_SITES)[number];

export type Profile = z.infer<typeof profileSchema>;
export type DayEntry = z.infer<typeof dayEntrySchema>;
export type TherapySession = z.infer<typeof therapySessionSchema>;
export type WeightEntry = z.infer<typeof weightEntrySchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type DiaryDocument = z.infer<typeof documentSchema>;
export type Prescription = z.infer<typeof prescriptionSchema>;
export type ProgressPhoto = z.infer<typeof progressPhotoSchema>;
