import { screen } from '@testing-library/react-native';
import { seedPurchases } from '../../../dev/app/seedPurchases.js';
import { findControl, pressControl, renderList } from '../../test/renderApp.js';

test('acceptance 8: Reactivate reopens milk with its last quantity and price', async () => {
  const purchases = [
    { name: 'Milk', quantity: 1, unitPriceMinor: 110, ageDays: 29 },
    { name: 'Milk', quantity: 1, unitPriceMinor: 110, ageDays: 22 },
    { name: 'Milk', quantity: 2, unitPriceMinor: 120, ageDays: 15 },
  ];
  const prepareDatabase = (database, [list]) => seedPurchases(database, list, purchases);
  await renderList({}, { isPro: true, prepareDatabase });
  await pressControl('Reactivate usual items');
  await screen.findByText('bought 3 times, last 15 days ago');

  await pressControl('Reactivate');

  expect(await findControl('Milk, 2 × $1.20', 'checkbox')).not.toBeChecked();
});
