import { randomUUID } from 'node:crypto';
import { expect, tapControl } from './fixtures.js';

/** Tests share one backend, so each needs its own account. */
export function createEmail() {
  return `sam.${randomUUID().slice(0, 6)}@example.com`;
}

export function openTab(page, name) {
  return page.getByRole('navigation').getByLabel(name, { exact: true }).tap();
}

export async function requestCode(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await tapControl(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** Returns the code in the latest mail that the backend's SMTP server received for `email`. */
export async function readMailedCode(email) {
  const query = new URLSearchParams({ email });
  const response = await fetch(`${process.env.E2E_API_URL}/dev/codes?${query}`);
  return (await response.json()).code;
}

export async function signInByMail(page, email) {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readMailedCode(email));
}

/** Fulfils the requests that match `pattern` with `status` and `json`. */
export function stubResponse(page, pattern, status, json) {
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(pattern, (route) => route.fulfill({ status, json, headers }));
}

/** Suspends the requests that match `pattern`. Returns the function that resumes them. */
export async function deferRequests(page, pattern) {
  let resumeRequests;
  const resumePromise = new Promise((resolve) => {
    resumeRequests = resolve;
  });
  await page.route(pattern, async (route) => {
    await resumePromise;
    await route.continue();
  });
  return resumeRequests;
}
