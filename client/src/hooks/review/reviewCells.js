import { groupByKey } from '@tallybag/common';

function createCard(cells) {
  return cells.map((cell, index) => ({
    ...cell,
    isFirst: index === 0,
    isLast: index === cells.length - 1,
  }));
}

function createRowCells(type, rows) {
  return rows.map((row) => ({ type, key: `${type} ${row.id}`, row }));
}

/** A card for each recipe or section. The last one ends with the cell that adds a row. */
function createItemCells(rows) {
  const addCell = { type: 'add', key: 'add' };
  const groups = [...groupByKey(rows, (row) => row.recipeTitle ?? row.section ?? null)];
  if (groups.length === 0) {
    return createCard([addCell]);
  }
  return groups.flatMap(([title, groupRows], index) => [
    { type: 'heading', key: `heading ${title}`, title, count: groupRows.length },
    ...createCard([
      ...createRowCells('item', groupRows),
      ...(index === groups.length - 1 ? [addCell] : []),
    ]),
  ]);
}

/** Returns the cells of Review's list: the items, "Probably at home", then "Skipped text". */
export function createReviewCells(rows, { isSkippedExpanded }) {
  const atHomeRows = rows.filter(({ isAtHome }) => isAtHome);
  const skippedRows = rows.filter(({ isSkipped }) => isSkipped);
  const cells = createItemCells(rows.filter(({ isAtHome, isSkipped }) => !isAtHome && !isSkipped));
  if (atHomeRows.length > 0) {
    cells.push({ type: 'atHomeHeading', key: 'atHomeHeading', count: atHomeRows.length });
    cells.push(...createCard(createRowCells('item', atHomeRows)));
  }
  if (skippedRows.length > 0) {
    cells.push({ type: 'skippedHeading', key: 'skippedHeading', count: skippedRows.length });
  }
  if (isSkippedExpanded) {
    cells.push(...createCard(createRowCells('skipped', skippedRows)));
  }
  return cells;
}
