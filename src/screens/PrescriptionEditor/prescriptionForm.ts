import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { RANGES } from '../../constants/limits';
import { findById, type Diary, type LocalDate, type Prescription } from '../../diary';
import { createIntegerField, createPastDateField } from '../../forms';
import type { Translate } from '../../i18n';

export function createPrescriptionSchema(t: Translate, today: LocalDate, storedIssuedDate: LocalDate) {
  return z
    .object({
      unitsPrescribed: createIntegerField(t, RANGES.unitsPrescribed),
      issuedDate: createPastDateField(t, today, storedIssuedDate),
      validUntil: z
        .string()
        .nullable()
        .pipe(z.string(t('common.validation.required'))),
      documentId: z.string().nullable(),
      linkSessions: z.boolean(),
    })
    .refine(({ issuedDate, validUntil }) => !validUntil || issuedDate <= validUntil, {
      path: ['validUntil'],
      error: t('prescriptions.editor.validUntilTooEarly'),
      // By default, zod skips this check while another field is invalid.
      when: () => true,
    });
}

export type PrescriptionSchema = ReturnType<typeof createPrescriptionSchema>;
type PrescriptionValues = z.input<PrescriptionSchema>;
export type PrescriptionControl = Control<PrescriptionValues, unknown, z.output<PrescriptionSchema>>;

/** The offer to link sessions starts off, because the user may have unlinked them on purpose. */
export function toFormValues({
  unitsPrescribed,
  issuedDate,
  validUntil,
  documentId,
}: Prescription): PrescriptionValues {
  return { unitsPrescribed: String(unitsPrescribed), issuedDate, validUntil, documentId, linkSessions: false };
}

/** `validUntil` has no default: a guessed date would produce a wrong expiry warning. */
export function createNewValues(diary: Diary, today: LocalDate, documentId: string | null): PrescriptionValues {
  const linkedDocument = findById(diary.documents, documentId);
  const latestPrescription = diary.prescriptions[diary.prescriptions.length - 1];
  return {
    unitsPrescribed: String(latestPrescription?.unitsPrescribed ?? ''),
    issuedDate: linkedDocument?.documentDate ?? today,
    validUntil: null,
    documentId: linkedDocument?.id ?? null,
    linkSessions: true,
  };
}
