import { LIMITS } from '@tallybag/common';
import { createStore } from 'zustand/vanilla';
import { createPhraseSegmenter } from './createPhraseSegmenter.js';
import { createTranscriber } from './createTranscriber.js';
import { encodeWav } from './encodeWav.js';
import { measureLevel } from './measureLevel.js';

const LEVEL_HISTORY_LENGTH = 24;
const METER_MIN_DB = -60;
const METER_MAX_DB = -18;
const SILENT_LEVELS = Array(LEVEL_HISTORY_LENGTH).fill(0);

const INITIAL_STATE = {
  /** 'stopped', 'starting' or 'recording'. */
  status: 'stopped',
  /** 'limit', 'interrupted' or 'unavailable' when the user did not stop the recording. */
  stopReason: null,
  elapsedSeconds: 0,
  /** The latest levels from 0 to 1, oldest first. */
  levels: SILENT_LEVELS,
  transcript: '',
  pendingCount: 0,
  failedCount: 0,
};

function getMeterLevel(samples) {
  const fraction = (measureLevel(samples) - METER_MIN_DB) / (METER_MAX_DB - METER_MIN_DB);
  return Math.max(0, Math.min(1, fraction));
}

/** One dictation, which can be stopped and continued until it reaches `LIMITS.audioSeconds`. */
export function createVoiceRecorder({ startCapture, transcribePhrase }) {
  const store = createStore(() => INITIAL_STATE);
  const transcriber = createTranscriber({ transcribePhrase, onChange: store.setState });
  const segmenter = createPhraseSegmenter((phrase) => transcriber.addPhrase(encodeWav(phrase)));
  let activeCapture = null;

  function stop(stopReason = null) {
    if (!activeCapture) {
      return;
    }
    activeCapture.stop?.();
    activeCapture = null;
    segmenter.flush();
    store.setState({ status: 'stopped', stopReason, levels: SILENT_LEVELS });
  }

  function appendBuffer(buffer, onLimit) {
    const state = store.getState();
    const elapsedSeconds = state.elapsedSeconds + buffer.samples.length / buffer.sampleRate;
    segmenter.appendBuffer(buffer);
    store.setState({
      elapsedSeconds: Math.min(elapsedSeconds, LIMITS.audioSeconds),
      levels: [...state.levels.slice(1), getMeterLevel(buffer.samples)],
    });
    if (elapsedSeconds >= LIMITS.audioSeconds) {
      stop('limit');
      onLimit();
    }
  }

  async function start({ onLimit }) {
    if (activeCapture || store.getState().stopReason === 'limit') {
      return;
    }
    // `stop` can be called while the microphone opens, and buffers can arrive after it.
    const capture = {};
    const isActive = () => activeCapture === capture;
    activeCapture = capture;
    store.setState({ status: 'starting', stopReason: null });
    try {
      capture.stop = await startCapture({
        onBuffer: (buffer) => isActive() && appendBuffer(buffer, onLimit),
        onInterruption: () => isActive() && stop('interrupted'),
      });
    } catch {
      if (isActive()) {
        stop('unavailable');
      }
      return;
    }
    if (isActive()) {
      store.setState({ status: 'recording' });
    } else {
      capture.stop();
    }
  }

  function clear() {
    stop();
    transcriber.clear();
    store.setState(INITIAL_STATE);
  }

  return { store, start, stop, clear, fetchFullTranscript: transcriber.fetchFullTranscript };
}
