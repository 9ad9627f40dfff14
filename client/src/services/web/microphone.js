const PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  prompt: { status: 'undetermined', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: false },
};

const PROCESSOR_NAME = 'pcm-capture';

// Runs on the audio thread, and posts its 128-sample blocks in buffers of about 100 ms.
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    samples = [];

    process([[block = []]]) {
      this.samples.push(...block);
      if (this.samples.length >= sampleRate / 10) {
        this.port.postMessage(Float32Array.from(this.samples));
        this.samples = [];
      }
      return true;
    }
  });
`;

function openMediaStream() {
  return navigator.mediaDevices.getUserMedia({ audio: { echoCancellation: false } });
}

function closeMediaStream(mediaStream) {
  mediaStream.getTracks().forEach((track) => track.stop());
}

async function createCaptureNode(context) {
  const url = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(url).finally(() => URL.revokeObjectURL(url));
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
}

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return PERMISSIONS[state];
}

async function requestPermission() {
  try {
    closeMediaStream(await openMediaStream());
    return PERMISSIONS.granted;
  } catch (error) {
    // Any other error, such as a missing microphone, is reported when the capture starts.
    return error.name === 'NotAllowedError' ? PERMISSIONS.denied : PERMISSIONS.granted;
  }
}

async function startCapture({ onBuffer, onInterruption }) {
  const mediaStream = await openMediaStream();
  // Firefox connects a microphone only to a context that has the default sample rate.
  const context = new AudioContext();

  function stopCapture() {
    closeMediaStream(mediaStream);
    context.close();
  }

  try {
    const captureNode = await createCaptureNode(context);
    captureNode.port.onmessage = ({ data }) =>
      onBuffer({ samples: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(mediaStream).connect(captureNode);
  } catch (error) {
    stopCapture();
    throw error;
  }
  mediaStream.getAudioTracks()[0].addEventListener('ended', onInterruption);
  return stopCapture;
}

/** The microphone in a browser. A page cannot open the browser's settings. */
export function createBrowserMicrophone() {
  return { getPermission, requestPermission, openSettings: null, useCapture: () => startCapture };
}
