export { MeasurementEditor } from './MeasurementEditor';
export { useDeleteMeasurement } from './useDeleteMeasurement';
export { SiteChips } from './SiteChips';
