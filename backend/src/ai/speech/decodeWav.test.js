import wavefile from 'wavefile';
import { decodeWav } from './decodeWav.js';

function createWav({ channelCount = 1, sampleRate = 16_000, bitDepth = '16', samples = [1, 2] }) {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(channelCount, sampleRate, bitDepth, samples);
  return Buffer.from(wav.toBuffer());
}

/** Inserts `chunk` between the RIFF header and the format chunk. */
function insertChunk(wav, chunk) {
  return Buffer.concat([wav.subarray(0, 12), Buffer.from(chunk, 'latin1'), wav.subarray(12)]);
}

test('returns the format and the interleaved samples', () => {
  const wav = createWav({ channelCount: 2, sampleRate: 44_100, samples: [1, -2, 3, -32_768] });

  expect(decodeWav(wav)).toEqual({
    sampleRate: 44_100,
    channelCount: 2,
    samples: Int16Array.of(1, -2, 3, -32_768),
  });
});

test('skips a metadata chunk of odd size', () => {
  const wav = insertChunk(createWav({}), 'LIST\x05\0\0\0INFOx\0');

  expect(decodeWav(wav).samples).toEqual(Int16Array.of(1, 2));
});

test('reads a Uint8Array that starts at an odd byte offset', () => {
  const bytes = Uint8Array.of(0, ...createWav({})).subarray(1);

  expect(decodeWav(bytes).samples).toEqual(Int16Array.of(1, 2));
});

test('accepts exactly 120 seconds', () => {
  const wav = createWav({ sampleRate: 8000, samples: new Int16Array(960_000) });

  expect(decodeWav(wav).samples).toHaveLength(960_000);
});

test.each([
  ['an empty body', () => Buffer.alloc(0), 'empty_media', 'is empty'],
  ['a file without samples', () => createWav({ samples: [] }), 'empty_media', 'no samples'],
  ['another format', () => Buffer.from('ID3 is an MP3 tag'), 'invalid_media', 'not a WAV'],
  ['a truncated header', () => createWav({}).subarray(0, 30), 'invalid_media', 'truncated'],
  ['truncated samples', () => createWav({}).subarray(0, -1), 'invalid_media', 'truncated'],
  ['a missing data chunk', () => createWav({}).subarray(0, 36), 'invalid_media', '"data"'],
  ['float samples', () => createWav({ bitDepth: '32f' }), 'invalid_media', '16-bit PCM'],
  ['8-bit samples', () => createWav({ bitDepth: '8' }), 'invalid_media', '16-bit PCM'],
  [
    'three channels',
    () => createWav({ channelCount: 3, samples: [1, 2, 3] }),
    'invalid_media',
    'mono or stereo',
  ],
  ['a 4 kHz sample rate', () => createWav({ sampleRate: 4000 }), 'invalid_media', 'sample rate'],
  [
    'a hundred LIST chunks',
    () => insertChunk(createWav({}), 'LIST\x04\0\0\0INFO'.repeat(100)),
    'invalid_media',
    '"fmt "',
  ],
  ['more than 12 MB', () => Buffer.alloc(12_582_913), 'media_too_large', '12582912 bytes'],
  [
    'more than 120 seconds',
    () => createWav({ sampleRate: 8000, samples: new Int16Array(968_000) }),
    'audio_too_long',
    '120 seconds',
  ],
])('rejects %s', (_, createBytes, code, cause) => {
  expect(() => decodeWav(createBytes())).toThrow(
    expect.objectContaining({ name: 'MediaError', code, message: expect.stringContaining(cause) }),
  );
});
