export * from './archiver';
export * from './backingStore';
export * from './base64';
export * from './fileSystem';
export * from './keyValueStorage';
export * from './paths';
