import { fireEvent, screen } from '@testing-library/react-native';
import {
  findControl,
  pressControl,
  renderList,
  submitQuickAdd,
  typeText,
} from '../../../test/renderApp.js';

const TRAVEL_LIST = {
  type: 'travel',
  items: [
    { name: 'Teddy', section: 'Mia' },
    { name: 'Hat', section: 'Mia', checked: true },
    { name: 'Book', section: 'Sam' },
  ],
};

test('a chip counts the open items of its section, and shows only them', async () => {
  await renderList(TRAVEL_LIST);

  await pressControl('Mia 1', 'radio');

  expect(await findControl('Teddy, Mia', 'checkbox')).toBeOnTheScreen();
  expect(screen.queryByText('Book')).toBeNull();
});

test('an item is added to the section of the selected chip', async () => {
  await renderList(TRAVEL_LIST);
  await pressControl('Sam 1', 'radio');

  await submitQuickAdd('Kite');

  expect(await findControl('Kite, Sam', 'checkbox')).toBeOnTheScreen();
});

test('the selection follows an item that is typed for another section', async () => {
  await renderList(TRAVEL_LIST);
  await pressControl('Sam 1', 'radio');

  await submitQuickAdd('Mia: 2 swimsuits');

  expect(await findControl('Mia 2', 'radio')).toBeChecked();
});

test('the editor moves an item to another section', async () => {
  await renderList(TRAVEL_LIST);
  fireEvent(await findControl('Teddy', 'checkbox'), 'longPress');

  await typeText('Section', 'Car');
  await pressControl('Save');

  expect(await findControl('Teddy, Car', 'checkbox')).toBeOnTheScreen();
});

test('a section that the list has cannot be added again', async () => {
  await renderList(TRAVEL_LIST);
  await pressControl('Quick actions');
  await pressControl('Sections');
  await pressControl('Add section');

  await typeText('Name', 'mia');
  await pressControl('Save');

  expect(await screen.findByText('This list already has that section.')).toBeOnTheScreen();
});

test('a section that joins another takes its spelling', async () => {
  await renderList(TRAVEL_LIST);
  await pressControl('Quick actions');
  await pressControl('Sections');
  await pressControl('Edit Sam');

  await typeText('Name', 'mia');
  await pressControl('Save');

  expect(await findControl('Edit Mia')).toBeOnTheScreen();
  expect(await screen.findByText('Moved its items to “Mia”')).toBeOnTheScreen();
});
