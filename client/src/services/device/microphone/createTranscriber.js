import { joinTranscripts } from '@tallybag/common';

/**
 * Transcribes phrases as they arrive and joins their text in spoken order.
 * `transcribePhrase(wavBuffer, { signal, listType, speakerProfile })` resolves to a phrase's
 * `{ transcript, words, speakerProfile }` and the `listType` that it used, which is its own default
 * if none is given. `onChange` receives `{ transcript, pendingCount, failedCount }`.
 */
export function createTranscriber({ transcribePhrase, onChange }) {
  let phrases = [];

  function getTranscript() {
    return joinTranscripts(phrases.map(({ transcript }) => transcript));
  }

  function listPhrases(status) {
    return phrases.filter((phrase) => phrase.status === status);
  }

  /** The backend adapts to the voice from the profile that it returned for the earlier phrases. */
  function getSpeakerProfile() {
    return phrases.findLast(({ speakerProfile }) => speakerProfile)?.speakerProfile;
  }

  function reportChange() {
    onChange({
      transcript: getTranscript(),
      pendingCount: listPhrases('pending').length,
      failedCount: listPhrases('failed').length,
    });
  }

  /** Replaces the phrase's earlier request, if it has one. */
  function sendPhrase(phrase, listType) {
    phrase.controller?.abort();
    const controller = new AbortController();
    Object.assign(phrase, { status: 'pending', controller });

    function storeResult(result) {
      if (!controller.signal.aborted) {
        Object.assign(phrase, result);
        reportChange();
      }
    }
    const options = { signal: controller.signal, listType, speakerProfile: getSpeakerProfile() };
    phrase.request = transcribePhrase(phrase.wavBuffer, options).then(
      ({ transcript, words = [], speakerProfile, listType: usedListType }) =>
        storeResult({ status: 'done', transcript, words, speakerProfile, listType: usedListType }),
      (error) => storeResult({ status: 'failed', error }),
    );
    reportChange();
  }

  return {
    addPhrase(wavBuffer) {
      const phrase = { wavBuffer, transcript: '', words: [], wasAwaited: false };
      phrases.push(phrase);
      sendPhrase(phrase);
    },

    /**
     * Resolves to the whole `{ transcript, words }`, or rejects with the first error. It resends each
     * phrase that has failed, or that an earlier call left pending, since that request may have
     * stalled, and each that was heard for another `listType`, which decides the vocabulary.
     * `signal` stops further retries; a request in flight keeps its result.
     */
    async fetchFullTranscript(signal, listType) {
      const retryPhrases = phrases.filter(
        ({ status, wasAwaited }) => status === 'failed' || wasAwaited,
      );
      for (const phrase of phrases) {
        phrase.wasAwaited = true;
      }
      for (const phrase of phrases) {
        // One retry at a time: a backlog sent at once would fill the backend's queue.
        if (retryPhrases.includes(phrase) && phrase.status !== 'done' && !signal.aborted) {
          sendPhrase(phrase, listType);
        }
        await phrase.request;
        if (phrase.status === 'done' && phrase.listType !== listType && !signal.aborted) {
          sendPhrase(phrase, listType);
          await phrase.request;
        }
        if (phrase.status === 'failed') {
          throw phrase.error;
        }
      }
      return { transcript: getTranscript(), words: phrases.flatMap(({ words }) => words) };
    },

    clear() {
      phrases.forEach(({ controller }) => controller.abort());
      phrases = [];
      reportChange();
    },
  };
}
