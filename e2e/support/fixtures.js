import { test as baseTest, expect } from '@playwright/test';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

/** A route handler that is still fetching would throw when its context closes. */
async function closeContext(context) {
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  await context.close();
}

export const test = baseTest.extend({
  /** `openDevice(options)` opens the app in a new browser profile and returns its page. */
  async openDevice({ browser }, provide) {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({
        apiUrl = process.env.E2E_API_URL,
        path = '/',
        hasServiceWorker = false,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          ...PHONE_OPTIONS,
          baseURL: process.env.E2E_APP_URL ?? apiUrl,
          ...contextOptions,
        });
        contexts.push(context);
        await context.addInitScript(
          (options) => {
            globalThis.tallybagDevOptions = options;
          },
          { apiUrl, hasControls: false, hasServiceWorker },
        );
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        await page.goto(path);
        await page.getByRole('main').waitFor({ timeout: 90_000 });
        return page;
      },
    );

    await Promise.all(contexts.map(closeContext));
    expect(pageErrors).toEqual([]);
  },

  async page({ openDevice }, provide) {
    await provide(await openDevice());
  },
});

export { expect };

/** Runs one of the actions in dev/app/actions inside the page. */
export async function runDevAction(page, name, argument) {
  // After a navigation, dev/main.js runs later than the page's load event.
  await page.waitForFunction(() => 'tallybagDev' in globalThis);
  return page.evaluate(
    ([actionName, value]) => globalThis.tallybagDev.actions[actionName].run(value),
    [name, argument],
  );
}

/** Taps the visible control whose label is, or starts with, `name`. */
export function tapControl(page, name, role = 'button') {
  const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
  return page.getByRole(role, { name: pattern }).tap();
}
