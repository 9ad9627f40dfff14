import { readFileSync } from 'node:fs';
import { createRandom } from '../createRandom.js';
import { decodeWav } from '../decodeWav.js';
import { measureSignalToNoise } from '../detectSpeech.js';
import { createDenoiser } from './createDenoiser.js';

const SPOKEN_LIST_URL = new URL('../../../../test/fixtures/spokenList.wav', import.meta.url);

test('speech over noise gains at least 10 dB of signal-to-noise ratio', async () => {
  const { samples, sampleRate } = decodeWav(readFileSync(SPOKEN_LIST_URL));
  const getRandom = createRandom();
  const audio = {
    sampleRate,
    samples: samples.map((sample) => sample + 1000 * (getRandom() - 0.5)),
  };
  const denoiseAudio = await createDenoiser();

  const denoisedAudio = await denoiseAudio(audio);

  expect(measureSignalToNoise(denoisedAudio) - measureSignalToNoise(audio)).toBeGreaterThan(10);
});
