export { applyWordConfidences } from './applyWordConfidences.js';
export { joinTranscripts } from './joinTranscripts.js';
export * from './spokenPhrases.js';
