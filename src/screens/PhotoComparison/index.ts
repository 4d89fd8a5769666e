export { PhotoComparison } from './PhotoComparison';
