import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { LocalDate } from '../../diary';
import { createPastDateField, createSessionSchema } from '../../forms';
import type { Translate } from '../../i18n';

export function createEditorSchema(t: Translate, today: LocalDate, storedDate: LocalDate | undefined) {
  return createSessionSchema(t).extend({ date: createPastDateField(t, today, storedDate) });
}

type EditorSchema = ReturnType<typeof createEditorSchema>;
export type SessionForm = UseFormReturn<z.input<EditorSchema>, unknown, z.output<EditorSchema>>;
