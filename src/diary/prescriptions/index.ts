export * from './edits';
export * from './linking';
export * from './status';
