import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { Ring } from '../display/Ring';

const ADVANCED_PERCENT = 50;
const MIN_SIZE_FOR_TITLE = 104;

type ReadinessStage = 'starting' | 'advanced' | 'complete';

/** An early record is blue, never amber or red: it is short, not wrong. */
export const READINESS_TONES: Record<ReadinessStage, Tone> = {
  starting: 'accent',
  advanced: 'green',
  complete: 'green',
};

export function getReadinessStage(percent: number): ReadinessStage {
  if (percent === 100) {
    return 'complete';
  }
  return percent >= ADVANCED_PERCENT ? 'advanced' : 'starting';
}

export function ReadinessRing({ percent, size }: { percent: number; size: number }) {
  const { t } = useTranslation();
  return (
    <Ring fraction={percent / 100} size={size} tone={READINESS_TONES[getReadinessStage(percent)]}>
      <AppText variant={size >= MIN_SIZE_FOR_TITLE ? 'figure' : 'section'} maxFontSizeMultiplier={1.15}>
        {t('checklist.percent', { percent })}
      </AppText>
    </Ring>
  );
}
