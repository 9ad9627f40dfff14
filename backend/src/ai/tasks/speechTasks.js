import { prepareSpeechDecoder } from '../speech/transcribeSegment.js';

export { splitSpeech } from '../speech/splitSpeech.js';
export { transcribeSegment } from '../speech/transcribeSegment.js';

/** Returns nothing: the decoder cannot cross threads. */
export async function loadDecoder() {
  await prepareSpeechDecoder();
}
