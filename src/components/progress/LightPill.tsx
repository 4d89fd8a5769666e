import type { IconName } from '../../constants/icons';
import type { LightStatus } from '../../diary';
import { Pill } from '../display/Pill';

const STATUS_ICONS: Record<LightStatus, IconName | undefined> = {
  green: 'check',
  amber: 'minus',
  red: 'exclamation-thick',
  grey: undefined,
};

/** A traffic light. Its icon repeats the status, so that the colour is not the only signal. */
export function LightPill({ status, label }: { status: LightStatus; label: string }) {
  return <Pill tone={status} icon={STATUS_ICONS[status]} label={label} />;
}
