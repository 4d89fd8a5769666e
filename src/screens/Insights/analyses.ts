import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { PremiumScreenParams } from '../../navigation/routes';

/** An analysis has the name of its screen. */
export type Analysis = Exclude<keyof PremiumScreenParams, 'Report'>;

export const ANALYSIS_ICONS: Record<Analysis, { icon: IconName; tone: Tone }> = {
  EarlyWarnings: { icon: 'pulse', tone: 'amber' },
  BodyMap: { icon: 'human', tone: 'purple' },
  TriggerRadar: { icon: 'radar', tone: 'orange' },
  Gaps: { icon: 'flag-checkered', tone: 'teal' },
  Prescriptions: { icon: 'clipboard-text-outline', tone: 'accent' },
  Photos: { icon: 'compare', tone: 'purple' },
  MonthReview: { icon: 'calendar-star', tone: 'green' },
};

export const ANALYSES = Object.keys(ANALYSIS_ICONS) as Analysis[];
