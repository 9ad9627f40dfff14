export * from './fieldGroups.js';
export * from './fieldSchemas.js';
export * from './valueSchemas.js';
