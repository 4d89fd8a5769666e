import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { MAX_LENGTHS } from '../../constants/limits';
import { dayEntrySchema, type DayLogDraft } from '../../diary';
import { createSessionSchema, createTextField, toSessionValues } from '../../forms';
import type { Translate } from '../../i18n';

export function createDayLogSchema(t: Translate) {
  const { compressionHours, pain } = dayEntrySchema.shape;
  return dayEntrySchema.omit({ id: true, createdAt: true, updatedAt: true }).extend({
    compressionHours: compressionHours.unwrap(),
    pain: pain.nullable().pipe(z.number(t('quickLog.pain.required'))),
    menstruating: z.boolean(),
    hotDay: z.boolean(),
    note: createTextField(t, MAX_LENGTHS.dayNote),
    sessions: z.array(createSessionSchema(t)),
  });
}

type DayLogSchema = ReturnType<typeof createDayLogSchema>;
type DayLogValues = z.input<DayLogSchema>;

export interface DayLogSectionProps {
  control: Control<DayLogValues, unknown, z.output<DayLogSchema>>;
}

export function toDayLogValues(draft: DayLogDraft): DayLogValues {
  return { ...draft, sessions: draft.sessions.map(toSessionValues) };
}
