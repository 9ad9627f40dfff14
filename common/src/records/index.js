export { RECORD_DEFINITIONS } from './definitions/index.js';
export { PURCHASE_ITEM_FIELDS } from './definitions/purchaseDefinition.js';
export * from './fieldSchemas.js';
export * from './fieldValues.js';
export * from './itemEntrySchema.js';
export * from './recordTypes.js';
