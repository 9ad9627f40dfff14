import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseText } from '../../../../backend/src/ai/text/parseText.js';
import { createFakeNotifications } from '../../../../dev/app/createFakeNotifications.js';
import {
  findControl,
  performAction,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { setClock } from '../../../test/setClock.js';
import { listItems } from '../../database/items/items.js';
import { IosDatePicker } from '../../services/device/datePickers.js';

const HOUSE = { name: 'House', type: 'tasks' };

// A Tuesday.
beforeEach(() => setClock('2027-01-12T13:00'));

function expectItems({ database, list }, expected) {
  return waitFor(async () => expect(await listItems(database, list.id)).toMatchObject(expected));
}

async function addTypedText(text) {
  await typeText('Add an item', text);
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
}

test('quick add stores a typed date and repeat', async () => {
  await renderList(HOUSE);

  await addTypedText('Bins every Tuesday 7pm');

  expect(await screen.findByText(/^7:00\sPM · every Tuesday/)).toBeTruthy();
});

test('the chip keeps the phrase as text', async () => {
  const app = await renderList(HOUSE);
  await typeText('Add an item', 'Read Gone Tomorrow');

  await pressControl('Tomorrow. Keep as text');
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');

  await expectItems(app, [{ name: 'Read Gone Tomorrow', dueDate: null }]);
});

test('Review shows the date and the repeat of an imported task', async () => {
  const readText = ({ data, params }) => ({ data: parseText(JSON.parse(data).text, params) });
  await renderList(HOUSE, { isPro: true, routes: { 'POST /ai/parse-text': readText } });
  await pressControl('Quick actions');
  await pressControl('Import text');
  await typeText('Text to import', 'Pay rent tomorrow 9am every month');

  await pressControl('Build list');

  expect(await screen.findByText(/Tomorrow, 9:00\sAM · every month/)).toBeOnTheScreen();
});

test('the editor sets a date, a time and a repeat', async () => {
  const services = { DatePicker: IosDatePicker };
  const app = await renderList({ ...HOUSE, items: [{ name: 'Rent' }] }, { services });
  await performAction('Rent', 'checkbox', 'edit');

  await pressControl('Tomorrow');
  await pressControl('Time');
  const nativeEvent = { timestamp: new Date(2025, 0, 15, 8, 30).getTime() };
  fireEvent(await screen.findByLabelText('Choose the time'), 'change', { nativeEvent });
  fireEvent.press(await findControl('Monthly', 'radio'));
  fireEvent.press(await findControl('Save'));

  const repeat = { unit: 'month', interval: 1 };
  await expectItems(app, [{ dueDate: '2027-01-13', dueTime: '08:30', repeat }]);
});

test('removing the date removes its time and repeat', async () => {
  const due = { dueDate: '2027-01-13', dueTime: '08:30', repeat: { unit: 'day', interval: 1 } };
  const app = await renderList({ ...HOUSE, items: [{ name: 'Rent', ...due }] });
  await performAction('Rent', 'checkbox', 'edit');

  await pressControl('Remove the date');
  await pressControl('Save');

  await expectItems(app, [{ dueDate: null, dueTime: null, repeat: null }]);
});

test('an undated task moves without a drag', async () => {
  const app = await renderList({ ...HOUSE, items: [{ name: 'Paint' }, { name: 'Sand' }] });
  await pressControl('Reorder');

  await performAction('Sand', 'listitem', 'moveUp');

  await expectItems(app, [{ position: 1 }, { position: 0 }]);
});

test('Home shows what is due today', async () => {
  await renderApp({ lists: [{ ...HOUSE, items: [{ name: 'Bins', dueDate: '2027-01-12' }] }] });

  expect(await screen.findByText('1 due today')).toBeTruthy();
});

/** Once Home is rendered, a read of `database` never resolves. */
function blockReadsAfterLaunch(database) {
  const { read } = database;
  const isHomeRendered = () => screen.queryByText('Your lists') !== null;
  database.read = (...args) => (isHomeRendered() ? new Promise(() => {}) : read(...args));
}

test('a card has its due badge from its first frame', async () => {
  await renderApp({
    lists: [{ ...HOUSE, items: [{ name: 'Bins', dueDate: '2027-01-12' }] }],
    prepareDatabase: blockReadsAfterLaunch,
  });

  expect(await screen.findByText('1 due today')).toBeTruthy();
});

test('a tapped reminder opens its list', async () => {
  const notifications = createFakeNotifications();
  const { lists } = await renderApp({ lists: [HOUSE], services: { notifications } });

  act(() => notifications.tapReminder({ listId: lists[0].id }));

  expect(await screen.findByLabelText('Add an item')).toBeTruthy();
});

describe("a reminder tapped over another list's unsaved editor", () => {
  beforeEach(async () => {
    const notifications = createFakeNotifications();
    const { lists } = await renderApp({
      lists: [
        { ...HOUSE, items: [{ name: 'Bins' }] },
        { name: 'Groceries', items: [{ name: 'Milk' }] },
      ],
      services: { notifications },
    });
    await pressControl('Groceries');
    await performAction('Milk', 'checkbox', 'edit');
    await typeText('Note', 'the blue one');
    act(() => notifications.tapReminder({ listId: lists[0].id }));
  });

  test('keeps the input if the user keeps editing', async () => {
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('the blue one')).toBeTruthy();
  });

  test('opens its list if the user discards the input', async () => {
    await pressControl('Discard');

    expect(await findControl('Bins', 'checkbox')).toBeTruthy();
  });
});

test('a refused permission is explained, and the date is kept', async () => {
  const notifications = createFakeNotifications({ willAllow: false });
  const app = await renderList(HOUSE, { services: { notifications } });

  await addTypedText('Dentist tomorrow 3pm');

  expect(await findControl('Open settings')).toBeTruthy();
  await expectItems(app, [{ dueDate: '2027-01-13', dueTime: '15:00' }]);
});
