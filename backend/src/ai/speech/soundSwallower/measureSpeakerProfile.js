import { calculateMean, calculateSum } from '../../statistics.js';
import { CEPSTRUM_LENGTH } from '../speakerProfile.js';

/** Returns the mean over time of each mel band's log energy. */
function calculateMeanSpectrum({ data, nfr: frameCount, nfeat: bandCount }) {
  return Array.from({ length: bandCount }, (_, band) =>
    calculateMean(
      Array.from({ length: frameCount }, (__, frame) => data[frame * bandCount + band]),
    ),
  );
}

/** The decoder's own transform: an orthonormal DCT-II, then a sinusoidal lifter. */
function calculateCepstrum(spectrum, lifterLength) {
  return Array.from({ length: CEPSTRUM_LENGTH }, (_, index) => {
    const terms = spectrum.map(
      (energy, band) => energy * Math.cos((Math.PI * index * (band + 0.5)) / spectrum.length),
    );
    const scale = Math.sqrt((index === 0 ? 1 : 2) / spectrum.length);
    const lifterWeight = 1 + (lifterLength / 2) * Math.sin((Math.PI * index) / lifterLength);
    return calculateSum(terms) * scale * lifterWeight;
  });
}

/** Returns the speaker profile of the audio. SoundSwallower takes a cepstral mean, but gives none. */
export async function measureSpeakerProfile(decoder, { samples, sampleRate }) {
  decoder.set_config('samprate', sampleRate);
  await decoder.reinitialize_audio();
  const spectrogram = decoder.spectrogram(samples);
  const spectrum = calculateMeanSpectrum(spectrogram);
  return {
    sampleRate,
    frameCount: spectrogram.nfr,
    cepstralMean: calculateCepstrum(spectrum, decoder.get_config('lifter')),
  };
}
