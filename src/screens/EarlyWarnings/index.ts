export { ComparisonChart } from './ComparisonChart';
export { EarlyWarnings } from './EarlyWarnings';
export { useEarlyWarnings } from './useEarlyWarnings';
