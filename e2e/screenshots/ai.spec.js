import {
  createListPhoto,
  FAKE_MICROPHONE_LAUNCH_OPTIONS,
  openAiEntry,
  pickFile,
  signInToNewProAccount,
} from '../support/aiMedia.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';

const RECIPE = 'Pancakes for four\n\n2 eggs\nflour 500 g\n1½ cups milk\na pinch of salt';
const TRANSCRIPT = 'two litres of milk, a dozen eggs, some basil and dog treats';

test.use({ launchOptions: FAKE_MICROPHONE_LAUNCH_OPTIONS });

function stubRoute(page, path, json, status = 200) {
  return page.route(`**/ai/${path}*`, (route) => route.fulfill({ status, json }));
}

function setAiMode(page, mode) {
  return runDevAction(page, 'setAiMode', { mode });
}

async function captureOfflineState(page, name) {
  await page.context().setOffline(true);
  await captureWithText(page, 'Needs internet', name);
  await page.context().setOffline(false);
}

test('import text', async ({ page }) => {
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Import text');
  await captureState(page, 'import-empty');
  await page.getByLabel('Text to import').fill(`${RECIPE}\n`.repeat(120));
  await captureState(page, 'import-too-long');
  await page.getByLabel('Text to import').fill(RECIPE);
  await captureOfflineState(page, 'import-offline');
  await setAiMode(page, 'delay');
  await tapControl(page, 'Build list');
  await captureState(page, 'import-pending');
  await tapControl(page, 'Cancel');
  await setAiMode(page, 'empty');
  await tapControl(page, 'Build list');
  await captureWithText(page, 'Nothing recognised', 'import-nothing');
  await stubRoute(page, 'parse-text', { code: 'ai_timeout' }, 504);
  await tapControl(page, 'Try again');
  await captureWithText(page, 'That took too long', 'import-timeout');
  await stubRoute(page, 'parse-text', { code: 'pro_required' }, 403);
  await tapControl(page, 'Try again');
  await captureWithText(page, 'This needs Tallybag Pro', 'import-pro-required');
});

test('scan photo', async ({ page }) => {
  const photo = await createListPhoto(['3 apples', 'butter', 'dog food', '1 kg rice']);
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Scan photo');
  await captureState(page, 'scan');
  await captureOfflineState(page, 'scan-offline');
  await setAiMode(page, 'delay');
  await pickFile(page, photo);
  await captureWithText(page, 'Reading your photo', 'scan-pending');
  await tapControl(page, 'Cancel');
  await setAiMode(page, 'fail');
  await tapControl(page, 'Build list');
  await captureWithText(page, 'Something went wrong', 'scan-failed');
  await setAiMode(page, 'empty');
  await tapControl(page, 'Try again');
  await captureWithText(page, 'Nothing recognised', 'scan-nothing');
  await pickFile(page, { ...photo, buffer: Buffer.from('not an image') });
  await captureWithText(page, 'This photo couldn’t be opened', 'scan-unreadable');
  await tapControl(page, 'Close');
  await runDevAction(page, 'denyCamera');
  await openAiEntry(page, 'Scan photo');
  await captureWithText(page, 'Camera access is off', 'scan-denied');
});

test('camera permission hint', async ({ page }) => {
  await signInToNewProAccount(page);
  await runDevAction(page, 'setCameraPermission', { status: 'undetermined' });
  await openAiEntry(page, 'Scan photo');
  await captureWithText(page, 'You’ll be asked to allow the camera', 'scan-permission');
});

test('rejected token', async ({ page }) => {
  await signInToNewProAccount(page);
  await stubRoute(page, 'parse-text', { code: 'unauthorized' }, 401);
  await openAiEntry(page, 'Import text');
  await page.getByLabel('Text to import').fill(RECIPE);
  await tapControl(page, 'Build list');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await tapControl(page, 'Back');
  await captureWithText(page, 'Sign in again to continue', 'import-signed-out');
});

test('microphone unavailable', async ({ openDevice }) => {
  const page = await openDevice({ permissions: ['microphone'] });
  await signInToNewProAccount(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('The device is in use', 'NotReadableError'));
  });
  await openAiEntry(page, 'Voice add');
  await captureWithText(page, 'The microphone couldn’t start', 'voice-unavailable');
});

test('voice permission', async ({ page }) => {
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Voice add');
  await captureWithText(page, 'Say it, and it’s on the list', 'voice-permission');
  await tapControl(page, 'Continue');
  await captureWithText(page, 'Microphone access is off', 'voice-denied');
});

test('voice add', async ({ openDevice }) => {
  const page = await openDevice({ permissions: ['microphone'] });
  await signInToNewProAccount(page);
  await stubRoute(page, 'parse-voice', { transcript: TRANSCRIPT });
  await openAiEntry(page, 'Voice add');
  await captureWithText(page, 'Listening', 'voice-listening');
  await page.getByText('dog treats').waitFor();
  await setAiMode(page, 'delay');
  await tapControl(page, 'Stop recording');
  await captureState(page, 'voice-pending');
  await tapControl(page, 'Cancel');
  await captureWithText(page, 'Keep talking', 'voice-cancelled');
  await stubRoute(page, 'parse-voice', { code: 'ai_busy' }, 503);
  await tapControl(page, 'Keep talking');
  await page.getByText('isn’t written out yet').waitFor();
  await tapControl(page, 'Stop recording');
  await captureWithText(page, 'Tallybag is busy', 'voice-failed');
  await tapControl(page, 'Start over');
  await captureOfflineState(page, 'voice-offline');
  await stubRoute(page, 'parse-voice', { transcript: '' });
  await tapControl(page, 'Start recording');
  await tapControl(page, 'Stop recording');
  await captureWithText(page, 'Nothing recognised', 'voice-nothing');
});

test('voice add interrupted', async ({ openDevice }) => {
  const page = await openDevice({ permissions: ['microphone'] });
  await signInToNewProAccount(page);
  await stubRoute(page, 'parse-voice', { transcript: TRANSCRIPT });
  await page.evaluate(() => {
    MediaStreamTrack.prototype.addEventListener = (type, listener) => {
      globalThis.endTrack = listener;
    };
  });
  await openAiEntry(page, 'Voice add');
  await page.getByText('dog treats').waitFor();
  await page.evaluate(() => globalThis.endTrack());
  await captureWithText(page, 'Recording was interrupted', 'voice-interrupted');
});

test('voice add at the limit', async ({ openDevice }) => {
  const page = await openDevice({ permissions: ['microphone'] });
  await signInToNewProAccount(page);
  await stubRoute(page, 'parse-voice', { transcript: TRANSCRIPT });
  await setAiMode(page, 'delay');
  // At a lower reported sample rate, the same samples last 2 minutes after a few seconds.
  await page.evaluate(() =>
    Object.defineProperty(BaseAudioContext.prototype, 'sampleRate', { value: 1500 }),
  );
  await openAiEntry(page, 'Voice add');
  await captureWithText(page, '2-minute limit reached', 'voice-limit');
});
