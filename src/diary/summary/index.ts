export * from './periodSummary';
export * from './reportPeriods';
