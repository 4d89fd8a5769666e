export * from './linking';
export * from './status';
