import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/plus-jakarta-sans/400Regular_Italic/PlusJakartaSans_400Regular_Italic.ttf',
);
const PAGE = { width: 1200, height: 1600, channels: 3, background: '#efeadc' };
const MARGIN_PIXELS = 100;
const MAX_ROW_PIXELS = 110;
const FONT_SIZE_RATIO = 0.5;
const BLUR_SIGMA = 0.5;

function renderText(text, fontSize) {
  const markup = `<span foreground="#23306b">${text.replaceAll('&', '&amp;')}</span>`;
  const font = `Plus Jakarta Sans Italic ${fontSize}`;
  return sharp({ text: { text: markup, font, fontfile: FONT_PATH, rgba: true } })
    .png()
    .toBuffer();
}

/**
 * Returns a JPEG of a page with `columns` of text rows, rotated clockwise by `degrees`.
 * `penPath` is SVG path data that is drawn over the text.
 */
export async function createListPhoto(columns, { degrees = 0, penPath } = {}) {
  const rowCount = Math.max(0, ...columns.map((rows) => rows.length));
  const rowPixels = Math.min(MAX_ROW_PIXELS, (PAGE.height - 2 * MARGIN_PIXELS) / rowCount);
  const columnPixels = (PAGE.width - MARGIN_PIXELS) / columns.length;
  const layers = [];
  for (const [columnIndex, rows] of columns.entries()) {
    for (const [rowIndex, text] of rows.entries()) {
      layers.push({
        input: await renderText(text, Math.round(rowPixels * FONT_SIZE_RATIO)),
        left: Math.round(MARGIN_PIXELS + columnIndex * columnPixels),
        top: Math.round(MARGIN_PIXELS + rowIndex * rowPixels),
      });
    }
  }
  if (penPath) {
    const path = `<path d="${penPath}" fill="none" stroke="#23306b" stroke-width="4"/>`;
    const svg = `<svg width="${PAGE.width}" height="${PAGE.height}">${path}</svg>`;
    layers.push({ input: Buffer.from(svg) });
  }
  const page = await sharp({ create: PAGE }).composite(layers).jpeg().toBuffer();
  return sharp(page)
    .rotate(degrees, { background: PAGE.background })
    .resize(PAGE.height, PAGE.height, { fit: 'inside' })
    .blur(BLUR_SIGMA)
    .jpeg()
    .toBuffer();
}
