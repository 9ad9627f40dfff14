import { encodeWav } from './encodeWav.js';

test('the header describes 16-bit mono PCM at the sample rate', () => {
  const wav = Buffer.from(encodeWav({ samples: new Float32Array(2), sampleRate: 16_000 }));

  const expectedChunks = [
    '52494646 28000000 57415645',
    '666d7420 10000000 0100 0100 803e0000 007d0000 0200 1000',
    '64617461 04000000',
  ];
  expect(wav.toString('hex', 0, 44)).toBe(expectedChunks.join('').replaceAll(' ', ''));
});

test('samples are scaled to 16 bits and clipped at full scale', () => {
  const wav = encodeWav({ samples: Float32Array.of(0, 0.5, -1, 1.5, -2), sampleRate: 16_000 });

  expect([...new Int16Array(wav, 44)]).toEqual([0, 16384, -32767, 32767, -32767]);
});
