export { joinTranscripts } from './joinTranscripts.js';
export * from './spokenPhrases.js';
