import { screen } from '@testing-library/react-native';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { Sheet } from '../../components/common/layout/Sheet.js';
import * as swipeableRowModule from '../../components/items/SwipeableRow.js';
import * as listSubtitleModule from '../../components/lists/ListSubtitle.js';
import * as itemsModule from '../../database/items/items.js';

const ITEMS = [{ name: 'Butter' }];

afterEach(() => jest.restoreAllMocks());

test('a sheet of a list is not mounted before it first opens', async () => {
  await renderList({ items: ITEMS });
  await findControl('Butter', 'checkbox');

  const sheetLabels = screen.UNSAFE_queryAllByType(Sheet).map(({ props }) => props.label);

  expect(sheetLabels).not.toContain('Quick actions');
});

test.each([
  ['the header', listSubtitleModule, 'ListSubtitle'],
  ['a row', swipeableRowModule, 'SwipeableRow'],
])('a keystroke in quick add does not render %s', async (_, componentModule, componentName) => {
  await renderList({ items: ITEMS });
  await findControl('Butter', 'checkbox');
  const renderSpy = jest.spyOn(componentModule, componentName);

  await typeText('Add an item', 'mil');
  await screen.findAllByLabelText(/^Add Milk/);

  expect(renderSpy).not.toHaveBeenCalled();
});

test('an added item shows before the list has been read again', async () => {
  await renderList({ items: ITEMS });
  const readSpy = jest.spyOn(itemsModule, 'listItems').mockReturnValue(new Promise(() => {}));

  await typeText('Add an item', 'Milk');
  await pressControl('Add item');

  expect(await findControl('Milk', 'checkbox')).toBeOnTheScreen();
  expect(readSpy).toHaveBeenCalled();
});
