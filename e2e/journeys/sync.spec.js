import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { getItemRow } from '../support/listSteps.js';
import { startBackendProcess } from '../support/startBackendProcess.js';
import { createEmail } from '../support/accountSteps.js';

const GROCERIES = { name: 'Groceries', items: [{ name: 'Milk' }, { name: 'Bread' }] };

test.describe('with a second backend process', () => {
  let secondBackend;

  test.beforeAll(async () => {
    secondBackend = await startBackendProcess();
  });

  test.afterAll(() => secondBackend.close());

  test('two devices receive each other’s changes without a reload', async ({ openDevice }) => {
    const email = createEmail();
    const firstPage = await openDevice();
    const secondPage = await openDevice({ apiUrl: secondBackend.url });
    await runDevAction(firstPage, 'signInPro', { email });
    await runDevAction(secondPage, 'signInPro', { email });
    await runDevAction(firstPage, 'seedLists', [GROCERIES]);
    await tapControl(firstPage, 'Groceries');
    await tapControl(secondPage, 'Groceries');

    await getItemRow(firstPage, 'Milk').tap();
    await secondPage.getByLabel('Add an item').fill('Lemons');
    await secondPage.keyboard.press('Enter');

    await expect(getItemRow(firstPage, 'Lemons')).toBeVisible();
    await expect(secondPage.getByRole('button', { name: /^Done, 1/ })).toBeVisible();
  });
});

test('the indicator shows a change made offline, moves no row, and clears on reconnection', async ({
  page,
}) => {
  await runDevAction(page, 'seedLists', [GROCERIES]);
  await runDevAction(page, 'signInPro', { email: createEmail() });
  await tapControl(page, 'Groceries');
  await page.context().setOffline(true);
  await getItemRow(page, 'Milk').tap();
  await expect(page.getByText(/^Offline · /).last()).toBeVisible();
  const offlineBox = await getItemRow(page, 'Bread').boundingBox();

  await page.context().setOffline(false);

  await expect(page.getByText(/^(Offline · |Syncing )/)).toHaveCount(0);
  expect(await getItemRow(page, 'Bread').boundingBox()).toEqual(offlineBox);
});
