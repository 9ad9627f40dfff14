import { screen } from '@testing-library/react-native';
import { findControl, pressControl, renderList } from '../../../test/renderApp.js';
import { removeRecords } from '../../database/core/recordTables.js';
import { listItems, updateItem } from '../../database/items/items.js';
import { keepEditedItems } from '../../database/sync/removedItems.js';

/** Edits the items of `list`, and removes them as a pull of their tombstones does. */
async function loseEdits(database, [list]) {
  const ids = (await listItems(database, list.id)).map(({ id }) => id);
  for (const id of ids) {
    await updateItem(database, id, { note: 'Large' });
  }
  const tombstones = ids.map((id) => ({ id, scopeId: list.id }));
  await database.write(async (transaction) => {
    await keepEditedItems(transaction, tombstones);
    await removeRecords(transaction, 'item', ids);
  });
}

function renderOffer(names) {
  return renderList({ items: names.map((name) => ({ name })) }, { prepareDatabase: loseEdits });
}

test('Restore puts the item back and ends the offer', async () => {
  await renderOffer(['Yogurt']);
  await screen.findByText('Yogurt was removed on another device. Restore?');

  await pressControl('Restore');

  expect(await findControl('Yogurt', 'checkbox')).toBeOnTheScreen();
  expect(screen.queryByText(/removed on another device/)).toBeNull();
});

test('several items share one offer', async () => {
  await renderOffer(['Yogurt', 'Bread']);
  await screen.findByText('2 items were removed on another device. Restore?');

  await pressControl('Restore all');

  expect(await findControl('Yogurt', 'checkbox')).toBeOnTheScreen();
  expect(await findControl('Bread', 'checkbox')).toBeOnTheScreen();
});
