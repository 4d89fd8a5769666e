// Text that several parts of the report share.
import { assessBmi, type CompressionClass, type GarmentType } from '../../diary';
import type { ReportContext } from '../context';

/** Stands for a value that was not recorded. */
export const NO_VALUE = '–';

/** Joins the parts that are present. */
export function joinParts(parts: (string | null | false)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

export function formatMean({ formatDecimal }: ReportContext, mean: number | null): string {
  return mean === null ? NO_VALUE : formatDecimal(mean, 1);
}

/** Returns null when the profile has no height. */
export function formatBmiOfWeight({ diary, formatBmi }: ReportContext, weightKg: number): string | null {
  const { heightCm, bmiThreshold } = diary.profile;
  return heightCm === null ? null : formatBmi(assessBmi(weightKg, heightCm, bmiThreshold));
}

export function formatGarment(
  { t }: ReportContext,
  garmentType: GarmentType | null,
  compressionClass: CompressionClass | null,
): string {
  return joinParts([
    garmentType && t(`record.garmentType.${garmentType}`),
    compressionClass && t('reportDocument.compressionClass', { value: compressionClass }),
  ]);
}
