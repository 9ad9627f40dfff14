import { waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { renderApp } from '../../../test/renderApp.js';
import { setSetting } from '../../database/core/settings.js';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['dark', 'light', 'light'],
  ['light', 'dark', 'dark'],
  ['dark', 'system', 'unspecified'],
])('changing from %s to %s sets the native scheme to %s', async (previous, next, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { database } = await renderApp({
    prepareDatabase: (database) => setSetting(database, 'appearance', previous),
  });

  await setSetting(database, 'appearance', next);

  await waitFor(() => expect(setColorScheme.mock.calls).toEqual([[previous], [expected]]));
});
