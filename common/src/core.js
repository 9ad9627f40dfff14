// The part of index.js that the app needs before Home. It omits the text parsers, receipts, restock,
// templates and the calculator, with their libraries, so that a launch does not load them.
export { parseBackup } from './backup/backupFormat.js';
export { flatMapBatches } from './backup/batches.js';
export { deriveRecordId } from './backup/deriveRecordId.js';
export { matchCategory } from './catalog/matchCategory.js';
export { prepareCatalogIndex } from './catalog/prepareCatalogIndex.js';
export { getDayRange } from './spending/getDayRange.js';
export * from './entitlement/entitlement.js';
export * from './itemText/units.js';
export * from './lists/index.js';
export * from './money/index.js';
export * from './records/index.js';
export * from './spending/selectCountedPurchases.js';
export * from './sync/invitationCode.js';
export * from './sync/mergeRecords.js';
export * from './sync/protocol.js';
export * from './tasks/dueDates.js';
export * from './trips/index.js';
export * from './enums.js';
export * from './limits.js';
export * from './listTraits.js';
export * from './normalizeName.js';
