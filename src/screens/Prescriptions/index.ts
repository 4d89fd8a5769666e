export { Prescriptions } from './Prescriptions';
export { usePrescriptions } from './usePrescriptions';
