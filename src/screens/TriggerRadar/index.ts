export { PairedMeans } from './PairedMeans';
export { TriggerRadar } from './TriggerRadar';
export { useTriggerRadar } from './useTriggerRadar';
