export { DayDetail } from './DayDetail';
