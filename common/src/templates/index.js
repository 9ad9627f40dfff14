export { LIST_TEMPLATES } from './listTemplates.js';
export { rescaleQuantity } from './nightlyQuantities.js';
export * from './templateEntries.js';
