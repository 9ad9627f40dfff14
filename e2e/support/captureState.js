import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../client/src/constants/theme.js';
import { findTextFaults } from './findTextFaults.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const SETTLE_TIME_MS = 450;
const OVERVIEW_GAP = 16;

/** The largest text that iOS offers, on the smallest phone. */
export const LARGEST_TEXT_VARIANT = {
  name: 'largest-text',
  viewport: { width: 320, height: 640 },
  colorScheme: 'light',
  textScale: 3.57,
};

const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { name: 'light', viewport: PHONE, colorScheme: 'light', textScale: 1 },
  { name: 'dark', viewport: PHONE, colorScheme: 'dark', textScale: 1 },
  { name: 'small', viewport: { width: 320, height: 640 }, colorScheme: 'light', textScale: 1 },
  { name: 'large-text', viewport: PHONE, colorScheme: 'light', textScale: 2 },
  LARGEST_TEXT_VARIANT,
  { name: 'tablet', viewport: { width: 900, height: 844 }, colorScheme: 'light', textScale: 1 },
];

// SCREENSHOT_VARIANTS is a comma-separated list of variant names, such as "light,small".
const SELECTED_VARIANTS = VARIANTS.filter(
  ({ name }) => process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true,
);

const MAX_SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.entries(MAX_FONT_SCALES).map(([variant, scale]) => [TYPOGRAPHY[variant].fontSize, scale]),
);

/** Runs in the page. The browser has no system text size, so this scales text as a phone does. */
function scaleText({ textScale, maxScales }) {
  // react-native-web leaves `maxFontSizeMultiplier` out of the DOM, so only React's tree has it.
  function getMaxFontSizeMultiplier(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  function scaleNewElements() {
    const selector = ':is([dir="auto"], span, input, textarea):not([data-scaled-text])';
    const styles = [...document.querySelectorAll(selector)].map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        isIcon: fontFamily.includes('ionicons'),
        size: parseFloat(fontSize),
        height: parseFloat(lineHeight),
      };
    });
    for (const { element, size, height } of styles.filter(({ isIcon }) => !isIcon)) {
      const scale = Math.min(
        textScale,
        maxScales[size] ?? Infinity,
        getMaxFontSizeMultiplier(element),
      );
      element.style.setProperty('--size', `${size * scale}px`);
      element.style.setProperty('--height', height ? `${height * scale}px` : 'normal');
      element.setAttribute('data-scaled-text', '');
    }
  }

  globalThis.textScaleObserver?.disconnect();
  document
    .querySelectorAll('[data-scaled-text]')
    .forEach((element) => element.removeAttribute('data-scaled-text'));
  if (textScale !== 1) {
    scaleNewElements();
    // Larger text can make the app mount other elements, such as a header that now scrolls.
    globalThis.textScaleObserver = new MutationObserver(scaleNewElements);
    globalThis.textScaleObserver.observe(document.body, { childList: true, subtree: true });
  }
}

export async function applyVariant(page, { viewport, colorScheme, textScale }) {
  await page.addStyleTag({
    content:
      '[data-scaled-text] { font-size: var(--size) !important; line-height: var(--height) !important }',
  });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((fontScale) => globalThis.tallybagDev.setFontScale(fontScale), textScale);
  if (textScale !== 1) {
    // The resize changes font sizes that `scaleText` reads, and may move a sheet.
    await page.waitForTimeout(SETTLE_TIME_MS);
  }
  await page.evaluate(scaleText, { textScale, maxScales: MAX_SCALES_BY_FONT_SIZE });
  // Reanimated's JavaScript animations expose no signal that they have finished.
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map((image) => image.decode())),
  );
}

async function findSeriousViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.evaluate(await readFile(AXE_PATH, 'utf8'));
  }
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

async function writeOverview(path, images) {
  let width = 0;
  const layers = images.map(({ input, viewport }) => {
    const layer = { input, left: width, top: 0 };
    width += viewport.width + OVERVIEW_GAP;
    return layer;
  });
  await sharp({ create: { width, height: PHONE.height, channels: 3, background: 'gray' } })
    .composite(layers)
    .toFile(path);
}

/**
 * Saves the page's current state in each selected variant as screenshots/`name`/VARIANT.png, and
 * side by side as screenshots/`name`.png. Fails the test on a split word, on text that is cut off,
 * and on a serious accessibility violation. `showToast` runs before each variant, since a toast
 * expires before all of them are captured.
 */
export async function captureState(page, name, { showToast } = {}) {
  await mkdir(join(OUTPUT_DIRECTORY, name), { recursive: true });
  const images = [];
  for (const variant of SELECTED_VARIANTS) {
    await showToast?.();
    await applyVariant(page, variant);
    const input = await page.screenshot({ scale: 'css' });
    await writeFile(join(OUTPUT_DIRECTORY, name, `${variant.name}.png`), input);
    images.push({ input, viewport: variant.viewport });
    expect.soft(await findTextFaults(page), `${name}, ${variant.name}`).toEqual([]);
  }
  await writeOverview(join(OUTPUT_DIRECTORY, `${name}.png`), images);
  await applyVariant(page, VARIANTS[0]);
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
