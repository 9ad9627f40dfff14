import { render, screen } from '@testing-library/react-native';
import { createTestDatabase } from '../../../test/createTestDatabase.js';
import { createTestServices } from '../../../test/createTestServices.js';
import { pressControl } from '../../../test/renderApp.js';
import { App } from '../../App.js';
import { RepositoryError } from '../../database/core/errors.js';

function launchApp(openDatabase) {
  const overrides = { openDatabase };
  render(<App services={createTestServices({ isOnline: true, routes: {}, overrides })} />);
}

test.each([
  ['Tallybag needs an update', new RepositoryError('newer_database', 'version 99')],
  ['This device is out of space', new Error('Error code 13: database or disk is full')],
  ['Your lists couldn’t be opened', new Error('file is not a database')],
])('a failed launch shows "%s"', async (title, error) => {
  launchApp(() => Promise.reject(error));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('Try again opens the lists once the database opens', async () => {
  const database = await createTestDatabase();
  launchApp(jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(database));

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Your lists' })).toBeOnTheScreen();
});
