import { prepareRecognizer } from '../speech/transcribeSegment.js';

export { splitSpeech } from '../speech/splitSpeech.js';
export { transcribeSegment } from '../speech/transcribeSegment.js';

/** Returns nothing: a recognizer cannot cross threads. */
export async function loadRecognizer(_, options) {
  await prepareRecognizer(options);
}
