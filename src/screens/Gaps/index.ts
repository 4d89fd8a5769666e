export { Completeness } from './Completeness';
export { Gaps } from './Gaps';
export { useGaps } from './useGaps';
