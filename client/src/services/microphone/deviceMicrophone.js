import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

// Float samples, because iOS delivers them whatever was requested when it cannot convert.
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };
const BUFFER_TIMEOUT_MS = 3000;
const KEEP_AWAKE_TAG = 'microphone';

function readFirstChannel({ data, channels }) {
  const samples = new Float32Array(data);
  return channels === 1 ? samples : samples.filter((_, index) => index % channels === 0);
}

/**
 * Streams `{ samples, sampleRate }` to `onBuffer`, and resolves to the function that stops it.
 * The stream activates and deactivates the iOS recording session itself, so no audio mode is set.
 */
async function startCapture({ onBuffer, onInterruption }) {
  // The object behind `useAudioStream`, which a service cannot call because it is a hook.
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  try {
    await stream.start();
  } catch (error) {
    stream.release();
    throw error;
  }

  // A phone call or a route change stops the buffers without any event.
  let bufferTimer = setTimeout(onInterruption, BUFFER_TIMEOUT_MS);
  const subscriptions = [
    stream.addListener('audioStreamBuffer', (buffer) => {
      clearTimeout(bufferTimer);
      bufferTimer = setTimeout(onInterruption, BUFFER_TIMEOUT_MS);
      onBuffer({ samples: readFirstChannel(buffer), sampleRate: buffer.sampleRate });
    }),
    AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        onInterruption();
      }
    }),
  ];
  // Auto-lock would end a long dictation. If the wake lock is refused, recording still works.
  const ignoreRefusal = () => {};
  const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreRefusal);

  return function stopCapture() {
    clearTimeout(bufferTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    stream.stop();
    stream.release();
    activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(ignoreRefusal);
  };
}

export function createDeviceMicrophone() {
  return {
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
    openSettings: () => Linking.openSettings(),
    startCapture,
  };
}
