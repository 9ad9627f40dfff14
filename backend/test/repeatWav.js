import wavefile from 'wavefile';

/** Returns a mono 16-bit WAV that repeats the concatenation of `wavBuffers` for `seconds`. */
export function repeatWav(wavBuffers, seconds) {
  const recordings = wavBuffers.map((buffer) => new wavefile.WaveFile(buffer));
  const { sampleRate } = recordings[0].fmt;
  const sequence = recordings.flatMap((recording) => [...recording.getSamples(false, Int16Array)]);
  const samples = Int16Array.from(
    { length: Math.round(seconds * sampleRate) },
    (_, index) => sequence[index % sequence.length],
  );
  const output = new wavefile.WaveFile();
  output.fromScratch(1, sampleRate, '16', samples);
  return Buffer.from(output.toBuffer());
}
