import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { ZoneTrend } from '../../diary';
import { createLinearScale } from '../../utils/chartScale';

/** Not a warm colour, whose faint shades would look like bare skin. */
export const ZONE_TONE: Tone = 'purple';

export const TREND_ICONS: Record<ZoneTrend, { icon: IconName; tone: Tone }> = {
  up: { icon: 'arrow-up', tone: 'red' },
  down: { icon: 'arrow-down', tone: 'green' },
  steady: { icon: 'arrow-right', tone: 'grey' },
};

/** Maps a percentage of logged days to an opacity. A zone that was named once is still visibly shaded. */
export const getZoneOpacity = createLinearScale([0, 100], [0.18, 1]);
