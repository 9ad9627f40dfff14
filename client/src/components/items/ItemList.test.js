import { screen } from '@testing-library/react-native';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';

test('a row shows a capitalised name and its amount as a fraction', async () => {
  await renderList({ items: [{ name: 'tomatoes', quantity: 0.5, unit: 'kg' }] });

  expect(await findControl('tomatoes', 'checkbox')).toHaveTextContent('Tomatoes ½ kg');
});

test('pressing an aisle’s heading collapses its rows', async () => {
  await renderList({ items: [{ name: 'Milk' }, { name: 'Apples' }] });

  await pressControl('Dairy & eggs');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Apples');
});

test('adding an item expands its aisle', async () => {
  await renderList({ items: [{ name: 'Milk' }] });
  await pressControl('Dairy & eggs');
  await typeText('Add an item', 'Butter');

  await pressControl('Add item');

  expect(await findControl('Butter', 'checkbox')).toBeOnTheScreen();
});

test('a row whose price no longer fits shows what was entered', async () => {
  await renderList({ items: [{ name: 'Brie', unitPriceMinor: 450, priceCurrency: 'EUR' }] });

  expect(await screen.findByText('Check the price. It was entered as €4.50.')).toBeOnTheScreen();
});
