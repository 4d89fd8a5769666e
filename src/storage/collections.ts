// A uniform view of `StoredData`: every table and every single record is a named array with one schema.
import { z } from 'zod';
import {
  dayEntrySchema,
  documentSchema,
  entitlementSchema,
  measurementSchema,
  preferencesSchema,
  prescriptionSchema,
  profileSchema,
  progressPhotoSchema,
  reminderSchema,
  therapySessionSchema,
  weightEntrySchema,
} from '../diary';
import { INITIAL_DATA, type StoredData } from './storedData';

/** Compiling a schema takes milliseconds and makes it faster, which pays off for the two long tables. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  dayEntries: z.compile(dayEntrySchema),
  therapySessions: z.compile(therapySessionSchema),
  weightEntries: weightEntrySchema,
  measurements: measurementSchema,
  documents: documentSchema,
  prescriptions: prescriptionSchema,
  progressPhotos: progressPhotoSchema,
  preferences: preferencesSchema,
  reminders: reminderSchema,
  entitlement: entitlementSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type Collections = { [Name in CollectionName]: readonly RecordOf<Name>[] };

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export function isMonthlyCollection(name: CollectionName): name is 'dayEntries' | 'therapySessions' {
  return name === 'dayEntries' || name === 'therapySessions';
}

/** `getRecords` must return records that passed the schema of the collection `name`. */
export function createCollections(getRecords: (name: CollectionName) => readonly unknown[]): Collections {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getRecords(name)])) as Collections;
}

export function toCollections({ diary, preferences, reminders, entitlement }: StoredData): Collections {
  const tables = diary ? { ...diary, profile: [diary.profile] } : createCollections(() => []);
  return { ...tables, preferences: [preferences], reminders, entitlement: [entitlement] };
}

/** Without a profile there is no diary. Absent settings take their defaults. */
export function toStoredData(collections: Collections): StoredData {
  const { profile, preferences, reminders, entitlement, ...tables } = collections;
  return {
    diary: profile[0] ? { profile: profile[0], ...tables } : null,
    preferences: preferences[0] ?? INITIAL_DATA.preferences,
    reminders: reminders.length > 0 ? reminders : INITIAL_DATA.reminders,
    entitlement: entitlement[0] ?? INITIAL_DATA.entitlement,
  };
}
