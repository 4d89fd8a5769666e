const MEGABYTE = 1024 * 1024;

export interface NumberRange {
  min: number;
  max: number;
}

/** Inclusive ranges of numeric input. */
export const RANGES = {
  heightCm: { min: 100, max: 230 },
  bmiThreshold: { min: 20, max: 60 },
  weightKg: { min: 20, max: 350 },
  circumferenceCm: { min: 10, max: 250 },
  compressionHours: { min: 0, max: 24 },
  pain: { min: 0, max: 10 },
  durationMin: { min: 1, max: 600 },
  unitsPrescribed: { min: 1, max: 200 },
} as const satisfies Record<string, NumberRange>;

export const MAX_LENGTHS = {
  dayNote: 2000,
  sessionNote: 500,
  title: 120,
  fullName: 120,
} as const;

export const MAX_COUNTS = {
  sessionsPerDay: 12,
  weightEntries: 10_000,
  measurements: 10_000,
  prescriptions: 2000,
  /** Documents and progress photos together. */
  files: 2000,
  freeDocuments: 2,
} as const;

export const MAX_BYTES = {
  file: 20 * MEGABYTE,
  /** Documents and progress photos together. */
  allFiles: 2048 * MEGABYTE,
  reportAttachments: 25 * MEGABYTE,
  backupData: 64 * MEGABYTE,
} as const;
