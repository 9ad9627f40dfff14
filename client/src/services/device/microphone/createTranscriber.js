import { joinTranscripts } from '@tallybag/common';

/**
 * Transcribes phrases as they arrive and joins their text in spoken order.
 * `transcribePhrase(wavBuffer, signal)` resolves to a phrase's text. `onChange` receives
 * `{ transcript, pendingCount, failedCount }`.
 */
export function createTranscriber({ transcribePhrase, onChange }) {
  let phrases = [];
  let controller = new AbortController();

  function getTranscript() {
    return joinTranscripts(phrases.map(({ text }) => text));
  }

  function listPhrases(status) {
    return phrases.filter((phrase) => phrase.status === status);
  }

  function reportChange() {
    onChange({
      transcript: getTranscript(),
      pendingCount: listPhrases('pending').length,
      failedCount: listPhrases('failed').length,
    });
  }

  function sendPhrase(phrase) {
    phrase.status = 'pending';
    phrase.request = transcribePhrase(phrase.wavBuffer, controller.signal)
      .then((text) => Object.assign(phrase, { status: 'done', text, wavBuffer: null }))
      .catch((error) => Object.assign(phrase, { status: 'failed', error }))
      .then(reportChange);
    reportChange();
  }

  return {
    addPhrase(wavBuffer) {
      const phrase = { wavBuffer, text: '' };
      phrases.push(phrase);
      sendPhrase(phrase);
    },

    /**
     * Resolves to the whole transcript, after resending each phrase that had failed. Rejects with
     * the first error. `signal` stops further retries; a request in flight keeps its result.
     */
    async fetchFullTranscript(signal) {
      const failedPhrases = listPhrases('failed');
      for (const phrase of phrases) {
        // One retry at a time: a backlog sent at once would fill the backend's queue.
        if (failedPhrases.includes(phrase) && phrase.status === 'failed' && !signal.aborted) {
          sendPhrase(phrase);
        }
        await phrase.request;
        if (phrase.status === 'failed') {
          throw phrase.error;
        }
      }
      return getTranscript();
    },

    clear() {
      controller.abort();
      controller = new AbortController();
      phrases = [];
      reportChange();
    },
  };
}
