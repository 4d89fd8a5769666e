import type { MissingProfileField } from '../../diary';
import type { Translate } from '../../i18n';

/** `missingFields` must not be empty. */
export function describeMissingFields(missingFields: readonly MissingProfileField[], t: Translate): string {
  const [field] = missingFields;
  return t(`checklist.profile.missing.${field && missingFields.length === 1 ? field : 'both'}`);
}
