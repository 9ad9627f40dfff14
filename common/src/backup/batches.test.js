import { flatMapBatches } from './batches.js';

const VALUES = Array.from({ length: 1200 }, (_, index) => index);

test('the results keep the order of the values', async () => {
  expect(await flatMapBatches(VALUES, (batch) => batch)).toEqual(VALUES);
});

test('a timer runs between two batches', async () => {
  let hasTimerRun = false;
  setTimeout(() => {
    hasTimerRun = true;
  }, 0);

  expect(await flatMapBatches(VALUES, () => [hasTimerRun])).toEqual([false, true, true]);
});
