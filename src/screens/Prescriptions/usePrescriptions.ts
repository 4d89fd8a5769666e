import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '../../components';
import { findAutomaticPrescriptionId, getPrescriptionStatuses, type PrescriptionStatus } from '../../diary';
import { useDiary, useFormatter, useToday } from '../../hooks';

/** `statuses` is newest first. `finding` describes `current`: a prescription with a warning, else the one in use. */
export function usePrescriptions() {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  const statuses = useMemo(() => getPrescriptionStatuses(diary, today).reverse(), [diary, today]);
  const activeId = useMemo(() => findAutomaticPrescriptionId(diary, today), [diary, today]);
  const current =
    statuses.find(({ isFollowUpDue, isExpiring }) => isFollowUpDue || isExpiring) ??
    statuses.find(({ prescription }) => prescription.id === activeId) ??
    statuses[0];

  function describeStatus(status: PrescriptionStatus): Finding {
    const { prescription, usedUnits, remainingUnits, isExpired, isExpiring, isFollowUpDue } = status;
    const date = formatRecentDate(prescription.validUntil, today);
    const usageText = t('prescriptions.usage', { usedUnits, count: prescription.unitsPrescribed });
    const detail = `${usageText}. ${t(isExpired ? 'prescriptions.expiredOn' : 'prescriptions.validThrough', { date })}`;
    if (isFollowUpDue) {
      return { title: t('prescriptions.findings.followUpDue'), detail };
    }
    const key = isExpiring ? 'prescriptions.findings.expiring' : 'prescriptions.findings.unitsLeft';
    return { title: t(key, { count: remainingUnits }), detail };
  }

  const finding = current
    ? describeStatus(current)
    : { title: t('prescriptions.empty.title'), detail: t('prescriptions.empty.hint') };
  return { statuses, current, finding };
}
