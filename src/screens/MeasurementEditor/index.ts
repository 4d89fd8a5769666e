export { MeasurementEditor } from './MeasurementEditor';
