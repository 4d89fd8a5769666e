import { THERAPY_KIND_ICONS, type IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { LocalDate, PrescriptionStatus, Recommendation, SymptomComparison } from '../../diary';
import type { Formatter, Translate } from '../../i18n';
import { describeMissingFields } from '../Checklist';

export const RECOMMENDATION_ICONS: Record<Recommendation['kind'], { icon: IconName; tone: Tone }> = {
  followUpPrescription: { icon: 'file-alert-outline', tone: 'amber' },
  prescriptionExpiring: { icon: 'clock-alert-outline', tone: 'amber' },
  earlyWarning: { icon: 'chart-line-variant', tone: 'amber' },
  logYesterday: { icon: 'calendar-edit', tone: 'accent' },
  backup: { icon: 'content-save-outline', tone: 'accent' },
  createReport: { icon: 'check-decagram-outline', tone: 'green' },
  compression: { icon: 'shield-check-outline', tone: 'green' },
  therapy: THERAPY_KIND_ICONS.mld,
  firstWeight: { icon: 'scale-bathroom', tone: 'accent' },
  nextWeight: { icon: 'scale-bathroom', tone: 'accent' },
  completeProfile: { icon: 'account-outline', tone: 'purple' },
  exercise: THERAPY_KIND_ICONS.exercise,
};

interface TextContext {
  t: Translate;
  formatter: Formatter;
  today: LocalDate;
}

function describePrescription(status: PrescriptionStatus, { t, formatter, today }: TextContext): string {
  const date = formatter.formatRecentDate(status.prescription.validUntil, today);
  if (status.remainingUnits === 0) {
    return t('dashboard.recommendations.prescription.usedUp');
  }
  return status.isExpired
    ? t('dashboard.recommendations.prescription.expired', { date })
    : t('dashboard.recommendations.prescription.unitsLeft', { count: status.remainingUnits, date });
}

function describeWarning({ kind, recentValue, baselineValue }: SymptomComparison, { t, formatter }: TextContext) {
  const fractionDigits = kind === 'compression' ? 0 : 1;
  return {
    title: t(`dashboard.recommendations.earlyWarning.${kind}.title`),
    subtitle: t(`dashboard.recommendations.earlyWarning.${kind}.hint`, {
      recent: formatter.formatDecimal(recentValue, fractionDigits),
      baseline: formatter.formatDecimal(baselineValue, fractionDigits),
    }),
  };
}

function getHint(recommendation: Exclude<Recommendation, { kind: 'earlyWarning' }>, context: TextContext): string {
  const { t } = context;
  switch (recommendation.kind) {
    case 'followUpPrescription':
    case 'prescriptionExpiring':
      return describePrescription(recommendation.status, context);
    case 'backup':
      return recommendation.daysSinceBackup === null
        ? t('dashboard.recommendations.backup.firstHint')
        : t('dashboard.recommendations.backup.hint', { dayCount: recommendation.daysSinceBackup });
    case 'compression': {
      const { wornDayCount, dayCount } = recommendation.light;
      return t('dashboard.recommendations.compression.hint', { wornDayCount, count: dayCount });
    }
    case 'completeProfile':
      return describeMissingFields(recommendation.missingFields, t);
    default:
      return t(`dashboard.recommendations.${recommendation.kind}.hint`);
  }
}

export function describeRecommendation(recommendation: Recommendation, context: TextContext) {
  if (recommendation.kind === 'earlyWarning') {
    return describeWarning(recommendation.warning, context);
  }
  return {
    title: context.t(`dashboard.recommendations.${recommendation.kind}.title`),
    subtitle: getHint(recommendation, context),
  };
}
