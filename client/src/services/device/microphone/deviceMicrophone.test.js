import { renderHook } from '@testing-library/react-native';
import { useAudioStream } from 'expo-audio';
import { createDeviceMicrophone } from './deviceMicrophone.js';

jest.mock('expo-audio', () => ({ useAudioStream: jest.fn() }));

function renderCapture() {
  const stream = { start: async () => {}, stop: jest.fn() };
  useAudioStream.mockReturnValue({ stream });
  const { result, unmount } = renderHook(createDeviceMicrophone().useCapture);
  const listeners = { onBuffer: jest.fn(), onInterruption: jest.fn() };
  return { stream, listeners, unmount, startCapture: () => result.current(listeners) };
}

test('a stereo buffer is reduced to its first channel', async () => {
  const { listeners, startCapture } = renderCapture();
  await startCapture();

  const [{ onBuffer }] = useAudioStream.mock.lastCall;
  onBuffer({ data: Float32Array.of(1, 0, -1, 0).buffer, channels: 2, sampleRate: 48_000 });

  expect(listeners.onBuffer).toHaveBeenCalledWith({
    samples: Float32Array.of(1, -1),
    sampleRate: 48_000,
  });
});

test('3 seconds without a buffer are an interruption', async () => {
  const { listeners, startCapture } = renderCapture();
  await startCapture();

  jest.advanceTimersByTime(3000);

  expect(listeners.onInterruption).toHaveBeenCalledTimes(1);
});

test('stopping an earlier capture leaves the stream running for a later one', async () => {
  const { stream, startCapture } = renderCapture();
  const [stopEarlierCapture] = await Promise.all([startCapture(), startCapture()]);

  stopEarlierCapture();

  expect(stream.stop).not.toHaveBeenCalled();
});

test('the stream is stopped on unmount and not called after its release', async () => {
  const { stream, startCapture, unmount } = renderCapture();
  const stopCapture = await startCapture();

  unmount();
  stopCapture();

  expect(stream.stop).toHaveBeenCalledTimes(1);
});
