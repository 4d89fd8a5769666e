export * from './fieldSchemas';
export * from './useSchemaForm';
