import { fireEvent, screen } from '@testing-library/react-native';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';

async function openEditor(itemName) {
  fireEvent(await findControl(itemName, 'checkbox'), 'longPress');
  await screen.findByLabelText('Note');
}

test('the editor of a task has no amount, price or category', async () => {
  await renderList({ type: 'tasks', items: [{ name: 'Buy milk' }] });

  await openEditor('Buy milk');

  expect(screen.queryAllByLabelText(/^(Quantity|Unit|Price|Category)/)).toHaveLength(0);
});

test('a task that has an amount can still have it changed', async () => {
  await renderList({ type: 'tasks', items: [{ name: 'Pay bills', quantity: 2 }] });

  await openEditor('Pay bills');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

test('the quick actions of a tasks list have the lightbulb and no aisle order', async () => {
  await renderList({ type: 'tasks', items: [{ name: 'Pay bills' }] });

  await pressControl('Quick actions');

  expect(await screen.findByText('Reactivate')).toBeOnTheScreen();
  expect(screen.queryByText('Aisle order')).toBeNull();
});

test('a packing list without money has no calculator', async () => {
  await renderList({ type: 'travel', items: [{ name: 'Socks' }] });

  expect(screen.queryByLabelText('Calculator')).toBeNull();
});

test('the first price on a packing list shows money beside the progress', async () => {
  await renderList({ type: 'travel', items: [{ name: 'Sunscreen' }] });
  await openEditor('Sunscreen');

  await pressControl('Add a price');
  await typeText('Price each', '12');
  await pressControl('Save');

  expect(await screen.findByText('Planned $12.00')).toBeOnTheScreen();
  expect(screen.getByText('of 1 packed')).toBeOnTheScreen();
});
