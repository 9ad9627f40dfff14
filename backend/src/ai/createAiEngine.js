import { applyWordConfidences, joinTranscripts, LIMITS } from '@tallybag/common';
import sharp from 'sharp';
import { createWorkerPool } from './createWorkerPool.js';
import { validatePhoto } from './ocr/validatePhoto.js';
import { decodeWav } from './speech/decodeWav.js';
import { formatSpeakerProfile } from './speech/speakerProfile.js';

// One Vosk thread is as fast as both of SoundSwallower's, and needs as much memory.
const SOUNDSWALLOWER = { name: 'SoundSwallower', threadCount: 2 };
const VOSK = { name: 'Vosk', threadCount: 1 };

// This name is not in the catalog, so parsing it also loads the category classifier.
const WARM_UP_TEXT = '2 marimbas';
const WARM_UP_IMAGE = { width: 64, height: 64, channels: 3, background: 'white' };

/**
 * Each engine has its own threads, so that its models are loaded only there and a text request
 * is never queued behind a photo or a recording. An engine loads on first use or on `warmUp()`.
 * With `speechModelDirectory`, speech uses the Vosk model there.
 */
export function createAiEngine({ speechModelDirectory: modelDirectory } = {}) {
  const speechEngine = modelDirectory ? VOSK : SOUNDSWALLOWER;
  const textPool = createWorkerPool({
    tasksUrl: new URL('./tasks/textTasks.js', import.meta.url),
    threadCount: 1,
    maxRequestCount: 256,
  });
  const photoPool = createWorkerPool({
    tasksUrl: new URL('./tasks/photoTasks.js', import.meta.url),
    threadCount: 1,
    // Two photos alternate between inferences, so a dense page cannot use up another's timeout.
    tasksPerThread: 2,
    maxRequestCount: 8,
  });
  const speechPool = createWorkerPool({
    tasksUrl: new URL('./tasks/speechTasks.js', import.meta.url),
    threadCount: speechEngine.threadCount,
    maxRequestCount: 12,
  });

  function parseText(text, options, signal) {
    return textPool.admitRequest(() =>
      textPool.runTask('parseText', { input: text, options, signal }),
    );
  }

  function categorizeNames(names, options, signal) {
    return textPool.admitRequest(() =>
      textPool.runTask('categorizeNames', { input: names, options, signal }),
    );
  }

  function parsePhoto(bytes, { format, ...options } = {}, signal) {
    return photoPool.admitRequest(async () => {
      // Validated before it is queued, so that a rejection does not wait for other photos.
      await validatePhoto(bytes, { format });
      return photoPool.runTask('parsePhoto', { input: bytes, options, signal });
    });
  }

  function parseReceipt(bytes, options, signal) {
    return photoPool.admitRequest(async () => {
      await validatePhoto(bytes, { maxEdgePixels: LIMITS.receiptEdgePixels });
      return photoPool.runTask('parseReceipt', { input: bytes, options, signal });
    });
  }

  /** Queues one segment per thread at a time, so that concurrent recordings are interleaved. */
  async function transcribeSegments(segments, options, signal) {
    const results = [];
    const remainingSegments = segments.entries();
    async function transcribeRemainingSegments() {
      for (const [index, segment] of remainingSegments) {
        results[index] = await speechPool.runTask('transcribeSegment', {
          input: segment,
          options: { ...options, modelDirectory },
          signal,
        });
      }
    }
    await Promise.all(
      Array.from({ length: speechEngine.threadCount }, transcribeRemainingSegments),
    );
    const speakerProfile = results.at(-1)?.speakerProfile;
    return {
      transcript: joinTranscripts(results.map(({ transcript }) => transcript)),
      words: results.flatMap(({ words }) => words),
      speakerProfile: speakerProfile && formatSpeakerProfile(speakerProfile),
    };
  }

  function parseVoice(bytes, options, signal) {
    return speechPool.admitRequest(async () => {
      const segments = await speechPool.runTask('splitSpeech', { input: decodeWav(bytes), signal });
      const { transcript, words, speakerProfile } = await transcribeSegments(
        segments,
        options,
        signal,
      );
      const items = await textPool.runTask('parseText', { input: transcript, options, signal });
      return { transcript, words, items: applyWordConfidences(items, words), speakerProfile };
    });
  }

  /** Rejects with the cause if the speech engine cannot load. */
  async function loadSpeechEngine(signal) {
    await speechPool.runTask('loadRecognizer', { options: { modelDirectory }, signal });
  }

  /** Loads the engines sequentially, the most frequently used first. */
  async function warmUp(signal) {
    await parseText(WARM_UP_TEXT, {}, signal);
    await loadSpeechEngine(signal);
    await parsePhoto(await sharp({ create: WARM_UP_IMAGE }).jpeg().toBuffer(), {}, signal);
  }

  async function close() {
    await Promise.all([textPool.close(), photoPool.close(), speechPool.close()]);
  }

  return {
    speechEngineName: speechEngine.name,
    parseText,
    categorizeNames,
    parsePhoto,
    parseReceipt,
    parseVoice,
    loadSpeechEngine,
    warmUp,
    close,
  };
}
