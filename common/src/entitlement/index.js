export * from './entitlement.js';
export * from './signInSchemas.js';
