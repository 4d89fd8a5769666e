// Text that several parts of the report share.
import { assessBmi, type CompressionClass, type GarmentType } from '../../diary';
import type { Formatter } from '../../i18n';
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

/** A weight or circumference keeps its typed decimals and has at least one, as on the screens. */
export function formatReading(value: number, format: Formatter['formatDecimal']): string {
  return format(value, Number.isInteger(value) ? 1 : undefined);
}

/** Returns null when the profile has no height. */
export function formatBmi({ diary, formatDecimal }: ReportContext, weightKg: number): string | null {
  const { heightCm, bmiThreshold } = diary.profile;
  if (heightCm === null) {
    return null;
  }
  const { displayValue, fractionDigits } = assessBmi(weightKg, heightCm, bmiThreshold);
  return formatDecimal(displayValue, fractionDigits);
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
