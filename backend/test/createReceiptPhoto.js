import { createRequire } from 'node:module';
import sharp from 'sharp';

const DEFAULT_FONT = {
  family: 'Plus Jakarta Sans Medium',
  space: '\u2002',
  path: createRequire(import.meta.url).resolve(
    '@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  ),
};
const PAPER = { width: 800, channels: 3, background: '#f6f5f0' };
const MARGIN_PIXELS = 50;
const ROW_PIXELS = 44;
const FONT_SIZE = 30;

async function renderText(text, font) {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  // A till prints a space as wide as a letter.
  const spacedText = escapedText.replaceAll(' ', font.space ?? ' ');
  // The transparent bar gives every text the same height and baseline.
  const markup = `<span foreground="#26262b">${spacedText}</span><span alpha="1%">|</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: `${font.family} ${FONT_SIZE}`, fontfile: font.path, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width };
}

/**
 * Returns a JPEG scan of a receipt. Each of `rows` is `[leftText, rightText]`, or a string that is
 * centered. `formatReceiptRows` makes such rows.
 */
export async function createReceiptPhoto(rows, { font = DEFAULT_FONT } = {}) {
  const layers = [];
  async function addText(text, rowIndex, getLeft) {
    if (text) {
      const { input, width } = await renderText(text, font);
      const top = MARGIN_PIXELS + rowIndex * ROW_PIXELS;
      layers.push({ input, left: Math.round(getLeft(width)), top });
    }
  }
  for (const [rowIndex, row] of rows.entries()) {
    if (typeof row === 'string') {
      await addText(row, rowIndex, (width) => (PAPER.width - width) / 2);
    } else {
      await addText(row[0], rowIndex, () => MARGIN_PIXELS);
      await addText(row[1], rowIndex, (width) => PAPER.width - MARGIN_PIXELS - width);
    }
  }
  const height = 2 * MARGIN_PIXELS + rows.length * ROW_PIXELS;
  return sharp({ create: { ...PAPER, height } })
    .composite(layers)
    .jpeg()
    .toBuffer();
}
