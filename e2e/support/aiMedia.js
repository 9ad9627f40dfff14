import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';
import { findChromium } from './findChromium.js';
import { runDevAction, tapControl } from './fixtures.js';

const SPEECH_PATH = join(import.meta.dirname, '../../backend/test/fixtures/spokenList.wav');
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/plus-jakarta-sans/500Medium_Italic/PlusJakartaSans_500Medium_Italic.ttf',
);

/** Chromium's microphone says "Two bananas, milk, bread, and a dozen eggs" each time it opens. */
export const FAKE_MICROPHONE_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SPEECH_PATH}%noloop`,
    '--deny-permission-prompts',
  ],
};

/** Returns an image of `lines`, as a PNG file that is larger than the 1600 px upload limit. */
export async function createListPhoto(lines) {
  const text = {
    text: `<span foreground="#1c2c6b">${lines.join('\n')}</span>`,
    font: 'Plus Jakarta Sans Medium Italic 130',
    fontfile: FONT_PATH,
    spacing: 110,
    rgba: true,
  };
  const canvas = { width: 1500, height: 2000, channels: 3, background: '#f4efe2' };
  const buffer = await sharp({ create: canvas })
    .composite([{ input: { text }, left: 220, top: 300 }])
    .png()
    .toBuffer();
  return { name: 'list.png', mimeType: 'image/png', buffer };
}

export async function pickFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose from library');
  await (await fileChooser).setFiles(file);
}

/** Signs in to a new Pro account, so that no other test's lists sync to this page. */
export function signInToNewProAccount(page) {
  return runDevAction(page, 'signInPro', { email: `${randomUUID()}@example.com` });
}

/** Opens an AI entry from the centre tab button. */
export async function openAiEntry(page, title) {
  await tapControl(page, 'Start a list');
  await tapControl(page, title);
}
