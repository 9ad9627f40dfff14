import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { repeatWav } from '../../test/repeatWav.js';
import { createAiEngine } from './createAiEngine.js';
import { speakerProfileSchema } from './speech/speakerProfile.js';

// "Two bananas, milk, bread, and a dozen eggs."
const SPOKEN_LIST = readFileSync(new URL('../../test/fixtures/spokenList.wav', import.meta.url));
const SPOKEN_LIST_SECONDS = 4.65;

const engine = createAiEngine();
afterAll(() => engine.close());

function createBlankPhoto({ height = 240 } = {}) {
  const create = { width: 320, height, channels: 3, background: 'white' };
  return sharp({ create }).jpeg().toBuffer();
}

test('text is parsed with the given locale', async () => {
  const entries = await engine.parseText('1,500 kg potatoes', { locale: 'de-DE' });

  expect(entries).toMatchObject([{ quantity: 1.5, unit: 'kg', categoryId: 'produce' }]);
});

test('categorizeNames returns one entry per name, in order', async () => {
  const entries = await engine.categorizeNames(['milk', 'passport', 'milk'], {});

  expect(entries).toEqual([
    { name: 'milk', quantity: 1, unit: null, categoryId: 'dairy' },
    { name: 'passport', quantity: 1, unit: null, categoryId: 'travel' },
    { name: 'milk', quantity: 1, unit: null, categoryId: 'dairy' },
  ]);
});

test('a recording gives items with a confidence', async () => {
  const { items } = await engine.parseVoice(SPOKEN_LIST, {});

  expect(items[0]).toMatchObject({
    quantity: 2,
    categoryId: 'produce',
    confidence: expect.any(Number),
  });
});

test("a recording's speaker profile is added to the one that was sent", async () => {
  const firstResult = await engine.parseVoice(SPOKEN_LIST, {});
  const speakerProfile = speakerProfileSchema.parse(firstResult.speakerProfile);

  const secondResult = await engine.parseVoice(SPOKEN_LIST, { speakerProfile });

  const { frameCount } = speakerProfileSchema.parse(secondResult.speakerProfile);
  expect(frameCount).toBe(2 * speakerProfile.frameCount);
});

test('every segment of a long recording is transcribed once', async () => {
  const recording = repeatWav([SPOKEN_LIST], 4 * SPOKEN_LIST_SECONDS);

  const { transcript } = await engine.parseVoice(recording, {});

  expect(transcript.match(/bananas/g)).toHaveLength(4);
});

test('text does not wait for a long recording', async () => {
  const controller = new AbortController();
  const voicePromise = engine.parseVoice(repeatWav([SPOKEN_LIST], 120), {}, controller.signal);

  const firstResult = await Promise.race([voicePromise, engine.parseText('milk', {})]);
  controller.abort();

  expect(firstResult).toMatchObject([{ categoryId: 'dairy' }]);
});

test('a blank photo gives no items', async () => {
  expect(await engine.parsePhoto(await createBlankPhoto(), {})).toEqual([]);
});

test('a photo is validated against the given format', async () => {
  const png = await sharp(await createBlankPhoto())
    .png()
    .toBuffer();

  expect(await engine.parsePhoto(png, { format: 'PNG' })).toEqual([]);
});

test('a receipt can be 4,096 px long', async () => {
  const receipt = await engine.parseReceipt(await createBlankPhoto({ height: 4096 }), {});

  expect(receipt.problem).toBe('no_receipt');
});

test.each([
  ['parsePhoto', 1601],
  ['parseReceipt', 4097],
])('%s rejects a photo that is %i px long', async (methodName, height) => {
  const promise = engine[methodName](await createBlankPhoto({ height }), {});

  await expect(promise).rejects.toMatchObject({ code: 'media_too_large' });
});

test.each(['parsePhoto', 'parseReceipt', 'parseVoice'])(
  '%s rejects a body of another media type',
  async (methodName) => {
    const promise = engine[methodName](Buffer.from('This is plain text, not media.'), {});

    await expect(promise).rejects.toMatchObject({ name: 'MediaError', code: 'invalid_media' });
  },
);
