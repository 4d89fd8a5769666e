export * from './monthSummary';
export * from './breakdowns';
export * from './intervals';
export * from './periodSummary';
export * from './reportPeriods';
