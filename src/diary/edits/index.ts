export * from './bodyRecords';
export * from './dayLog';
export * from './fileRecords';
export * from './profile';
export * from './therapySessions';
