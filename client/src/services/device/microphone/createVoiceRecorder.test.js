import { createAudioBuffers, createFakeMicrophone } from '../../../../test/fakeMedia.js';
import { createVoiceRecorder } from './createVoiceRecorder.js';

const SPEECH_BUFFERS = createAudioBuffers([[1, 0.3]]);

function createRecorder(microphone = createFakeMicrophone()) {
  const recorder = createVoiceRecorder({
    startCapture: microphone.startCapture,
    transcribePhrase: async () => ({ transcript: 'milk' }),
  });
  return { recorder, microphone };
}

test('the recording stops at 2 minutes', async () => {
  const { recorder, microphone } = createRecorder();
  const onLimit = jest.fn();
  await recorder.start({ onLimit });

  microphone.emitBuffers(createAudioBuffers([[125, 0]], 1000));

  expect(recorder.store.getState()).toMatchObject({ stopReason: 'limit', elapsedSeconds: 120 });
  expect(microphone.isCapturing()).toBe(false);
  expect(onLimit).toHaveBeenCalledTimes(1);
});

test('speech from before an interruption is kept when the recording continues', async () => {
  const { recorder, microphone } = createRecorder();
  await recorder.start({});
  microphone.emitBuffers(SPEECH_BUFFERS);
  microphone.interrupt();

  await recorder.start({});
  microphone.emitBuffers(SPEECH_BUFFERS);
  recorder.stop();

  expect(await recorder.fetchFullTranscript(new AbortController().signal)).toMatchObject({
    transcript: 'milk, milk',
  });
});

test('stopping while the microphone opens releases it', async () => {
  const { recorder, microphone } = createRecorder();

  const startPromise = recorder.start({});
  recorder.stop();
  await startPromise;

  expect(microphone.isCapturing()).toBe(false);
});

test('a microphone that cannot open is reported as unavailable', async () => {
  const { recorder } = createRecorder({ startCapture: () => Promise.reject(new Error('in use')) });

  await recorder.start({});

  expect(recorder.store.getState()).toMatchObject({ status: 'stopped', stopReason: 'unavailable' });
});
