import { arrangeRows } from './arrangeRows.js';

const ROW_PIXELS = 36;
const ROW_INDEXES = [0, 1, 2, 3, 4, 5];

/** Returns a name and a price for each row, on paper that `getOffset(x)` moves down at `x`. */
function createBoxes(getOffset) {
  const createBox = (id, centerX, width, rowIndex) => ({
    id: `${id} ${rowIndex}`,
    centerX,
    centerY: rowIndex * ROW_PIXELS + getOffset(centerX),
    width,
    height: 32,
    angle: Math.atan(getOffset(centerX + 1) - getOffset(centerX)),
  });
  return ROW_INDEXES.flatMap((rowIndex) => [
    createBox('price', 700, 100, rowIndex),
    createBox('name', 150, 240, rowIndex),
  ]);
}

test.each([
  ['flat', () => 0],
  ['tilted', (x) => x * 0.06],
  ['curled', (x) => (x / 700) ** 2 * 40],
])('each price on %s paper is in the row of its name', (_, getOffset) => {
  const rows = arrangeRows(createBoxes(getOffset));

  expect(rows.map((row) => row.map(({ id }) => id))).toEqual(
    ROW_INDEXES.map((rowIndex) => [`name ${rowIndex}`, `price ${rowIndex}`]),
  );
});
