import libsamplerate from '@alexanderolsen/libsamplerate-js';

const CHANNEL_COUNT = 1;

/** Returns the mono `samples` at `targetRate` as a Float32Array, on the same 16-bit scale. */
export async function resampleAudio({ samples, sampleRate }, targetRate) {
  const converter = await libsamplerate.create(CHANNEL_COUNT, sampleRate, targetRate, {
    converterType: libsamplerate.ConverterType.SRC_SINC_FASTEST,
  });
  try {
    return converter.simple(Float32Array.from(samples));
  } finally {
    converter.destroy();
  }
}
