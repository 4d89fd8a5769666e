import { z } from 'zod';
import { MAX_LENGTHS, RANGES } from '../../constants/limits';
import { STAGES, type LocalDate, type Profile } from '../../diary';
import type { Formatter, Translate } from '../../i18n';
import { parseDecimal } from '../../utils/parseDecimal';
import { createDecimalField, createOptionalField, createPastDateField, createTextField } from '../../forms';

export type ProfileDetails = Omit<Profile, 'disclaimerAcceptedAt'>;
type ProfileFormValues = z.input<ReturnType<typeof createProfileSchema>>;

function isHeightInMetres(text: string): boolean {
  const value = parseDecimal(text);
  return value !== null && value * 100 >= RANGES.heightCm.min && value * 100 <= RANGES.heightCm.max;
}

export function createProfileSchema(t: Translate, today: LocalDate, storedProfile: ProfileDetails) {
  const heightField = z
    .string()
    .refine((text) => !isHeightInMetres(text), t('common.validation.heightInCentimetres'))
    .pipe(createDecimalField(t, RANGES.heightCm));

  return z.object({
    fullName: createOptionalField(createTextField(t, MAX_LENGTHS.fullName)),
    heightCm: createOptionalField(heightField),
    birthDate: createPastDateField(t, today, storedProfile.birthDate).nullable(),
    stage: z.enum(STAGES).nullable(),
    therapyStartDate: createPastDateField(t, today, storedProfile.therapyStartDate),
    bmiThreshold: createDecimalField(t, RANGES.bmiThreshold),
  });
}

export function toProfileFormValues(profile: ProfileDetails, { formatDecimal }: Formatter): ProfileFormValues {
  return {
    fullName: profile.fullName ?? '',
    heightCm: profile.heightCm === null ? '' : formatDecimal(profile.heightCm),
    birthDate: profile.birthDate,
    stage: profile.stage,
    therapyStartDate: profile.therapyStartDate,
    bmiThreshold: formatDecimal(profile.bmiThreshold),
  };
}
