export { MeasurementEditor } from './MeasurementEditor';
export { SiteChips } from './SiteChips';
