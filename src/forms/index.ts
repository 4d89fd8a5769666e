export * from './fieldSchemas';
export * from './sessionSchema';
export * from './useSchemaForm';
