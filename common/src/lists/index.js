export * from './groupItems.js';
