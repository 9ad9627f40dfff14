import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioStream,
} from 'expo-audio';
import { useLayoutEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { appState } from '../appState.js';
import { keepAwake } from '../keepAwake.js';

// Float samples, because iOS delivers them whatever was requested when it cannot convert.
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };
const BUFFER_TIMEOUT_MS = 3000;

function readFirstChannel({ data, channels }) {
  const samples = new Float32Array(data);
  return channels === 1 ? samples : samples.filter((_, index) => index % channels === 0);
}

/** Keeps the screen on, and calls `onInterruption` when the app or the audio input is suspended. */
function startWatchdog(onInterruption) {
  // A phone call or a route change stops the buffers without any event.
  let bufferTimer = setTimeout(onInterruption, BUFFER_TIMEOUT_MS);
  const unsubscribeAppState = appState.subscribe((state) => {
    if (state === 'background') {
      onInterruption();
    }
  });
  // Auto-lock would end a long dictation.
  const releaseWakeLock = keepAwake.acquireWakeLock();

  return {
    resetTimeout() {
      clearTimeout(bufferTimer);
      bufferTimer = setTimeout(onInterruption, BUFFER_TIMEOUT_MS);
    },
    stop() {
      clearTimeout(bufferTimer);
      unsubscribeAppState();
      releaseWakeLock();
    },
  };
}

/**
 * Returns `startCapture`, which streams `{ samples, sampleRate }` to `onBuffer` and resolves to the
 * function that stops it. The stream activates and deactivates the iOS recording session itself,
 * so no audio mode is set.
 */
function useCapture() {
  const activeCapture = useRef(null);
  const { stream } = useAudioStream({
    ...STREAM_OPTIONS,
    onBuffer(buffer) {
      const capture = activeCapture.current;
      capture?.watchdog?.resetTimeout();
      capture?.onBuffer({ samples: readFirstChannel(buffer), sampleRate: buffer.sampleRate });
    },
  });

  // A layout effect is cleaned up before `useAudioStream` releases the stream, which then throws.
  useLayoutEffect(
    () => () => {
      activeCapture.current = null;
      stream.stop();
    },
    [stream],
  );

  return async function startCapture({ onBuffer, onInterruption }) {
    const capture = { onBuffer, watchdog: null };
    activeCapture.current = capture;
    await stream.start();
    capture.watchdog = startWatchdog(onInterruption);

    return function stopCapture() {
      capture.watchdog.stop();
      // A later capture may already be using the same stream.
      if (activeCapture.current === capture) {
        activeCapture.current = null;
        stream.stop();
      }
    };
  };
}

export function createDeviceMicrophone() {
  return {
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
    openSettings: () => Linking.openSettings(),
    useCapture,
  };
}
