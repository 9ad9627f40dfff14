import sharp from 'sharp';
import { createListPhoto } from '../../../test/createListPhoto.js';
import { parsePhoto } from './parsePhoto.js';

const NAMES = ['Bananas', 'Olive oil', 'Coffee'];

async function parseNames(photo) {
  const entries = await parsePhoto(photo);
  return entries.map(({ name }) => name);
}

test('reads each row as an entry with its amount and category', async () => {
  const photo = await createListPhoto([['2 lemons', 'flour 500 g', 'milk x3']]);

  expect(await parsePhoto(photo)).toMatchObject([
    { name: 'Lemons', quantity: 2, unit: null, categoryId: 'produce' },
    { name: 'Flour', quantity: 500, unit: 'g', categoryId: 'pantry' },
    { name: 'Milk', quantity: 3, unit: null, categoryId: 'dairy' },
  ]);
});

test('gives a printed catalog word a confidence above the threshold of Review', async () => {
  const [entry] = await parsePhoto(await createListPhoto([['bananas']]));

  expect(entry.confidence).toBeGreaterThan(0.6);
});

test.each(['srgb', 'b-w'])('reads black text on a transparent PNG in %s', async (colorSpace) => {
  const photo = await createListPhoto([NAMES]);
  const opacity = await sharp(photo).threshold().negate().toColourspace('b-w').png().toBuffer();
  const { width, height } = await sharp(photo).metadata();
  const create = { width, height, channels: 3, background: 'black' };
  const ink = await sharp({ create }).joinChannel(opacity).png().toBuffer();
  const png = await sharp(ink).toColourspace(colorSpace).toBuffer();

  expect(await parseNames(png)).toEqual(NAMES);
});

test('omits the title and the row numbers', async () => {
  const photo = await createListPhoto([
    ['Shopping list', '1. Bananas', '2. Olive oil', '3. Coffee'],
  ]);

  expect(await parsePhoto(photo)).toMatchObject([
    { name: 'Bananas', quantity: 1 },
    { name: 'Olive oil', quantity: 1 },
    { name: 'Coffee', quantity: 1 },
  ]);
});

test('returns the title as skipped text with includeSkipped', async () => {
  const photo = await createListPhoto([['Shopping list', 'Bananas']]);

  expect(await parsePhoto(photo, { includeSkipped: true })).toMatchObject([
    { name: 'Shopping list', isSkipped: true, skipReason: 'heading' },
    expect.not.objectContaining({ isSkipped: true }),
  ]);
});

// These paths mark "Olive oil", the second of NAMES.
test.each([
  ['a wavy line through it', 'M92 238 Q200 226 320 234'],
  ['a tick before it', 'M40 235 l12 16 l26 -40'],
  ['a tick after it', 'M335 235 l12 16 l26 -40'],
  ['a crossed box', 'M45 214 h38 v38 h-38 z l38 38 m0 -38 l-38 38'],
])('a row with %s is skipped', async (_, penPath) => {
  const photo = await createListPhoto([NAMES], { penPath });

  const entries = await parsePhoto(photo, { includeSkipped: true });

  expect(entries.map(({ skipReason }) => skipReason)).toEqual([undefined, 'checked', undefined]);
});

test.each([
  ['an underline', 'M95 262 h220'],
  ['a ruled line through it', 'M0 236 h1200'],
  ['an empty box', 'M45 214 h38 v38 h-38 z'],
  [
    'the tick that every row has',
    'M40 125 l12 16 l26 -40 M40 235 l12 16 l26 -40 M40 345 l12 16 l26 -40',
  ],
])('a row with %s is an item', async (_, penPath) => {
  expect(await parseNames(await createListPhoto([NAMES], { penPath }))).toHaveLength(3);
});

test('reads two columns one after the other', async () => {
  const photo = await createListPhoto([
    ['Rice', 'Butter'],
    ['Soap', 'Candles'],
  ]);

  expect(await parseNames(photo)).toEqual(['Rice', 'Butter', 'Soap', 'Candles']);
});

test.each([15, 90, 180, 270])('reads a page rotated by %i degrees', async (degrees) => {
  const photo = await createListPhoto([NAMES], { degrees });

  expect(await parseNames(photo)).toEqual(['Bananas', 'Olive oil', 'Coffee']);
});

test('applies a mirrored EXIF orientation', async () => {
  const page = await createListPhoto([NAMES]);
  const photo = await sharp(page).flop().withMetadata({ orientation: 2 }).toBuffer();

  expect(await parseNames(photo)).toEqual(['Bananas', 'Olive oil', 'Coffee']);
});

test.each(['b-w', 'cmyk'])('reads a JPEG in the %s color space', async (colorSpace) => {
  const page = await createListPhoto([['Coffee']]);
  const photo = await sharp(page).toColourspace(colorSpace).toBuffer();

  expect(await parseNames(photo)).toEqual(['Coffee']);
});

test('keeps high-confidence unknown words that are similar to catalog words', async () => {
  const photo = await createListPhoto([['Carrats', 'Brend', 'Zorvexa']]);

  expect(await parseNames(photo)).toEqual(['Carrats', 'Brend', 'Zorvexa']);
});

test('does not split the rows of a tasks list', async () => {
  const photo = await createListPhoto([['To do', 'Call Anna, then pay rent', '2 letters to post']]);

  expect(await parsePhoto(photo, { listType: 'tasks' })).toMatchObject([
    { name: 'Call Anna, then pay rent', quantity: 1 },
    { name: '2 letters to post', quantity: 1 },
  ]);
});

test('returns no entries for a blank page', async () => {
  expect(await parsePhoto(await createListPhoto([]))).toEqual([]);
});

test('returns no entries for a photo without text', async () => {
  const shapes = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="skyblue"/><circle cx="620" cy="120" r="60" fill="gold"/>
    <path d="M0 600 L250 220 L430 470 L560 330 L800 600 Z" fill="darkgreen"/></svg>`;

  expect(await parsePhoto(await sharp(Buffer.from(shapes)).jpeg().toBuffer())).toEqual([]);
});

test('returns no entries for a photo of one pixel', async () => {
  const photo = await sharp(await createListPhoto([]))
    .resize(1, 1)
    .toBuffer();

  expect(await parsePhoto(photo)).toEqual([]);
});

test('stops when the signal is aborted', async () => {
  const signal = AbortSignal.abort(new Error('cancelled'));

  await expect(parsePhoto(await createListPhoto([NAMES]), { signal })).rejects.toThrow('cancelled');
});
