export { Checklist } from './Checklist';
export { describeMissingFields } from './describeMissingFields';
