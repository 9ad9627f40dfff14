export * from './fieldGroups.js';
