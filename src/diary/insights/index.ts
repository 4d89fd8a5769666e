export * from './bodyMap';
export * from './earlyWarnings';
export * from './forecast';
export * from './gaps';
export * from './triggerRadar';
