export * from './bmi';
