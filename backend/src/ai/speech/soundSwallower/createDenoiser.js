import createRnnoise from '@echogarden/rnnoise-wasm';
import { resampleAudio } from '../resampleAudio.js';

const SAMPLE_RATE = 48_000;
/** The share of the input in the output. It masks the gaps that suppression leaves in speech. */
const DRY_RATIO = 0.2;

/** Returns a function that suppresses the noise in `{ samples, sampleRate }` with RNNoise. */
export async function createDenoiser() {
  const rnnoise = await createRnnoise();
  const frameLength = rnnoise._rnnoise_get_frame_size();
  const framePointer = rnnoise._malloc(frameLength * Float32Array.BYTES_PER_ELEMENT);
  const frameIndex = framePointer / Float32Array.BYTES_PER_ELEMENT;

  function suppressNoise(samples) {
    // The output lags by one frame, so one more frame is processed and the first is dropped.
    const output = new Float32Array((Math.ceil(samples.length / frameLength) + 1) * frameLength);
    output.set(samples);
    const state = rnnoise._rnnoise_create(0);
    for (let start = 0; start < output.length; start += frameLength) {
      rnnoise.HEAPF32.set(output.subarray(start, start + frameLength), frameIndex);
      rnnoise._rnnoise_process_frame(state, framePointer, framePointer);
      output.set(rnnoise.HEAPF32.subarray(frameIndex, frameIndex + frameLength), start);
    }
    rnnoise._rnnoise_destroy(state);
    return output.subarray(frameLength);
  }

  return async function denoiseAudio(audio) {
    const drySamples = await resampleAudio(audio, SAMPLE_RATE);
    const wetSamples = suppressNoise(drySamples);
    const samples = drySamples.map(
      (sample, index) => DRY_RATIO * sample + (1 - DRY_RATIO) * wetSamples[index],
    );
    return { samples, sampleRate: SAMPLE_RATE };
  };
}
