import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { pressControl, renderList } from '../../../test/renderApp.js';
import { setSetting } from '../../database/core/settings.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const GROCERIES = { items: [{ name: 'Apples' }, { name: 'Bread' }] };

describe('keeping the screen on', () => {
  const prepareDatabase = (database) => setSetting(database, 'isKeepAwakeEnabled', true);

  beforeEach(() => {
    activateKeepAwakeAsync.mockClear();
    deactivateKeepAwake.mockClear();
  });

  test('is off by default', async () => {
    await renderList(GROCERIES);

    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  });

  test('starts when a list opens', async () => {
    await renderList(GROCERIES, { prepareDatabase });

    await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1));
  });

  test('ends when the list closes', async () => {
    await renderList(GROCERIES, { prepareDatabase });
    deactivateKeepAwake.mockClear();

    await pressControl('Back');

    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });
});
