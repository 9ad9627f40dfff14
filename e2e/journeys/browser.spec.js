import { deferRequests } from '../support/accountSteps.js';
import { blockStorage } from '../support/browserSteps.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

const GROCERIES = { name: 'Groceries', items: [{ name: 'Milk' }] };
const INVITATION_PATH = '/join/7KQM-2XWD-9HTR-4BNC';
const SCRIPT_PATTERN = '**/*.js';
const COMMON_SCRIPT_PATTERN = '**/__common-*.js';
const DEFERRED_SCRIPT_PATTERN = '**/deferredComponents-*.js';

async function openCachedApp(openDevice) {
  const page = await openDevice({ hasServiceWorker: true });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  return page;
}

async function openSecondTab(page, path) {
  const secondTab = await page.context().newPage();
  await secondTab.goto(path);
  return secondTab;
}

test('an open list reloads offline', async ({ openDevice }) => {
  const page = await openCachedApp(openDevice);
  await openSeededList(page, GROCERIES);
  await getItemRow(page, 'Milk').waitFor();
  await page.context().route('**', (route) => route.abort());
  await page.context().setOffline(true);

  await page.reload();

  await expect(getItemRow(page, 'Milk')).toBeVisible();
});

test('a screen opens for the first time after an offline reload', async ({ openDevice }) => {
  const page = await openCachedApp(openDevice);
  await page.context().route('**', (route) => route.abort());
  await page.context().setOffline(true);
  await page.reload();

  await tapControl(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an open tab keeps typed text and opens screens after a deployment', async ({ page }) => {
  await openSeededList(page, GROCERIES);
  await page.getByLabel('Add an item').fill('Oat m');
  await page.route(SCRIPT_PATTERN, (route) => route.fulfill({ status: 404 }));

  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Aisle order');
  await expect(page.getByRole('heading', { name: 'Aisle order' })).toBeVisible();
  await tapControl(page, 'Back');

  await expect(page.getByLabel('Add an item')).toHaveValue('Oat m');
});

test('the database starts to open while the largest script is still downloading', async ({
  page,
}) => {
  const resumeRequests = await deferRequests(page, COMMON_SCRIPT_PATTERN);
  const workerPromise = page.waitForEvent('worker', (worker) => worker.url().includes('/worker-'));

  await page.reload({ waitUntil: 'commit' });
  await workerPromise;
  resumeRequests();

  await expect(page.getByRole('button', { name: 'New list' })).toBeVisible();
});

test('a screen shows that it is loading during a slow download', async ({ page }) => {
  const resumeRequests = await deferRequests(page, DEFERRED_SCRIPT_PATTERN);
  await page.reload({ waitUntil: 'commit' });

  await tapControl(page, 'New list');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  resumeRequests();

  await expect(page.getByRole('heading', { name: 'New list' })).toBeVisible();
});

test('the empty Home hides its illustration until the bag has loaded', async ({ page }) => {
  const resumeRequests = await deferRequests(page, DEFERRED_SCRIPT_PATTERN);
  await page.reload({ waitUntil: 'commit' });
  const illustration = page.getByTestId('illustration').first();

  await expect(illustration).toHaveCSS('opacity', '0');
  resumeRequests();

  await expect(illustration).toHaveCSS('opacity', '1');
});

test('a failed download of the screens is explained, and Reload recovers', async ({ page }) => {
  await page.route(DEFERRED_SCRIPT_PATTERN, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await expect(page.getByText('Tallybag didn’t finish loading')).toBeVisible();
  await page.unroute(DEFERRED_SCRIPT_PATTERN);

  await tapControl(page, 'Reload');
  await tapControl(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an online reload gets the newest release', async ({ openDevice }) => {
  const page = await openCachedApp(openDevice);
  await page
    .context()
    .route('/', (route) => route.fulfill({ contentType: 'text/html', body: 'Next release' }));

  await page.reload();

  await expect(page.getByText('Next release')).toBeVisible();
});

test('the service worker caches no API response', async ({ openDevice }) => {
  const page = await openCachedApp(openDevice);

  await page.goto('/health');
  await page.evaluate(() => fetch('/health'));

  expect(await page.evaluate(() => caches.match('/health'))).toBeUndefined();
});

test('the app asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (globalThis.isPersistenceRequested = true);
  });

  await page.reload();

  await expect.poll(() => page.evaluate(() => globalThis.isPersistenceRequested)).toBe(true);
});

test('a second tab takes the lists over, and the first can take them back', async ({ page }) => {
  await runDevAction(page, 'seedLists', [GROCERIES]);
  const secondTab = await openSecondTab(page, '/');

  await tapControl(secondTab, 'Use it here');
  await expect(secondTab.getByText('Groceries', { exact: true })).toBeVisible();
  await tapControl(page, 'Use it here');

  await expect(page.getByText('Groceries', { exact: true })).toBeVisible();
  await expect(secondTab.getByText('Tallybag is open in another tab')).toBeVisible();
});

test('a second tab takes over from a tab with an unsaved form', async ({ page }) => {
  await tapControl(page, 'New list');
  await page.getByLabel('Name', { exact: true }).fill('Party');
  page.on('dialog', (dialog) => dialog.dismiss());
  const secondTab = await openSecondTab(page, '/');

  await tapControl(secondTab, 'Use it here');

  await expect(secondTab.getByText('No lists yet')).toBeVisible();
});

test('a second tab takes over from a tab that rejected a newer database', async ({ page }) => {
  await page.evaluate(async () => {
    const database = await globalThis.tallybagDev.services.openDatabase();
    await database.write((transaction) => transaction.getAll('PRAGMA user_version = 999'));
  });
  await page.reload();
  await page.getByText('Tallybag needs an update').waitFor();
  const secondTab = await openSecondTab(page, '/');

  await tapControl(secondTab, 'Use it here');

  await expect(secondTab.getByText('Tallybag needs an update')).toBeVisible();
});

test('an invitation opens while another tab has the lists', async ({ page }) => {
  const secondTab = await openSecondTab(page, INVITATION_PATH);

  await tapControl(secondTab, 'Use it here');

  await expect(secondTab.getByRole('textbox')).toHaveValue('7KQM-2XWD-9HTR-4BNC');
});

test('plain HTTP is explained, and an invitation still offers the phone app', async ({ page }) => {
  // Loopback addresses are secure contexts, so the backend is served under an intercepted name.
  await page.route('http://tallybag.test/**', async (route) => {
    const url = new URL(new URL(route.request().url()).pathname, process.env.E2E_API_URL).href;
    await route.fulfill({ response: await route.fetch({ url }) });
  });

  await page.goto(`http://tallybag.test${INVITATION_PATH}`);

  await expect(page.getByText('This address isn’t secure')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open in the/ })).toBeVisible();
});

test('a private window is explained', async ({ page }) => {
  await blockStorage(page);

  await expect(page.getByText('This window can’t keep lists')).toBeVisible();
});

test('a change that does not fit on the disk is explained', async ({
  playwright,
  launchOptions,
}) => {
  // Only a profile on disk enforces its quota with QuotaExceededError.
  const context = await playwright.chromium.launchPersistentContext('', {
    ...launchOptions,
    hasTouch: true,
    viewport: { width: 390, height: 844 },
  });
  await context.addInitScript((apiUrl) => {
    globalThis.tallybagDevOptions = { apiUrl, hasControls: false };
  }, process.env.E2E_API_URL);
  const page = await context.newPage();
  await page.goto(process.env.E2E_API_URL);
  await openSeededList(page, GROCERIES);
  await getItemRow(page, 'Milk').waitFor();
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: process.env.E2E_API_URL,
    quotaSize: 1,
  });
  await page.reload();

  await getItemRow(page, 'Milk').tap();

  await expect(page.getByText(/This device is out of space/)).toBeVisible();
  await context.close();
});

test('a mouse wheel scrolls Home to its last list', async ({ page }) => {
  const lists = Array.from({ length: 40 }, (_, index) => ({ name: `List ${index + 1}` }));
  await runDevAction(page, 'seedLists', lists);
  await page.reload();
  await page.getByRole('button', { name: /^List 2,/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText('List 40')).toBeInViewport({ timeout: 400 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});
