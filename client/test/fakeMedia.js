export const SAMPLE_RATE = 16_000;
const BUFFER_SECONDS = 0.1;

/** Returns 100 ms microphone buffers of a tone. `parts` are `[seconds, amplitude]` pairs. */
export function createAudioBuffers(parts, sampleRate = SAMPLE_RATE) {
  return parts.flatMap(([seconds, amplitude]) => {
    const samples = Float32Array.from(
      { length: sampleRate * BUFFER_SECONDS },
      (_, index) => amplitude * Math.sin((2 * Math.PI * 200 * index) / sampleRate),
    );
    return Array(Math.round(seconds / BUFFER_SECONDS)).fill({ samples, sampleRate });
  });
}

/** One second of sound and the pause that ends a phrase. */
export const PHRASE_BUFFERS = createAudioBuffers([
  [1, 0.3],
  [0.8, 0],
]);

function createFakePermission({ status = 'granted', requestedStatus = status }) {
  const createPermission = (value) => ({ status: value, canAskAgain: value !== 'denied' });
  return {
    getPermission: async () => createPermission(status),
    requestPermission: async () => createPermission(requestedStatus),
    openSettings: jest.fn(),
  };
}

/** A microphone that a test drives with `emitBuffers` and `interrupt`. */
export function createFakeMicrophone(permission = {}) {
  let listeners = null;
  async function startCapture(captureListeners) {
    listeners = captureListeners;
    return () => {
      listeners = null;
    };
  }
  return {
    ...createFakePermission(permission),
    startCapture,
    useCapture: () => startCapture,
    isCapturing: () => listeners !== null,
    emitBuffers: (buffers) => buffers.forEach((buffer) => listeners?.onBuffer(buffer)),
    interrupt: () => listeners.onInterruption(),
  };
}

export function createFakeCamera(permission = {}) {
  return {
    ...createFakePermission(permission),
    takePhoto: async () => 'file:///camera.jpg',
    pickPhotos: async () => ['file:///library.jpg'],
    getPendingPhoto: async () => null,
    encodePhoto: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9).buffer,
  };
}
