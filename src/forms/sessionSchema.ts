import type { z } from 'zod';
import { MAX_LENGTHS, RANGES } from '../constants/limits';
import { therapySessionSchema, type DayLogSession } from '../diary';
import type { Translate } from '../i18n';
import { createIntegerField, createTextField } from './fieldSchemas';

/** The fields of a session that the Quick Log's rows and the session editor share. */
export function createSessionSchema(t: Translate) {
  return therapySessionSchema.pick({ id: true, kind: true, prescriptionId: true }).extend({
    durationMin: createIntegerField(t, RANGES.durationMin),
    note: createTextField(t, MAX_LENGTHS.sessionNote),
  });
}

type SessionValues = z.input<ReturnType<typeof createSessionSchema>>;

export function toSessionValues({ id, kind, durationMin, note, prescriptionId }: DayLogSession): SessionValues {
  return { id, kind, durationMin: String(durationMin), note, prescriptionId };
}
