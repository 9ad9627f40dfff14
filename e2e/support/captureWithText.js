import { captureState } from './captureState.js';
import { expect } from './fixtures.js';

/** Captures the state once `text` is visible on the top screen, which is last in the document. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureState(page, name);
}
