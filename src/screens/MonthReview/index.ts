export { DayRing } from './DayRing';
export { MonthReview } from './MonthReview';
export { useMonthSummary } from './useMonthSummary';
