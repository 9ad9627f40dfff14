const SWIPE_DISTANCE = 170;
const SWIPE_STEP_COUNT = 10;
const RELEASE_DELAY_MS = 150;

// Playwright's touchscreen only taps, so longer gestures use the DevTools protocol.
async function startTouch(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const point = { x: x + width * 0.8, y: y + height / 2 };
  const session = await locator.page().context().newCDPSession(locator.page());
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [point]);
  return {
    moveByOffset: (deltaX) => dispatchTouch('touchMove', [{ ...point, x: point.x + deltaX }]),
    end: () => dispatchTouch('touchEnd', []),
  };
}

export async function swipeLeft(locator) {
  const touch = await startTouch(locator);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await touch.moveByOffset((-SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT);
  }
  // Releasing a moving touch starts a fling, and Chromium drops the tap that ends a fling.
  await locator.page().waitForTimeout(RELEASE_DELAY_MS);
  await touch.end();
}

/** Holds a touch on `locator` until a sheet opens. */
export async function longPress(locator) {
  const touch = await startTouch(locator);
  await locator.page().getByRole('dialog').waitFor();
  await touch.end();
}
