export * from './invitationCode.js';
export * from './mergeRecords.js';
export * from './parseRecord.js';
export * from './protocol.js';
