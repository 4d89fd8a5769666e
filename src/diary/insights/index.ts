export * from './gaps';
