import { screen } from '@testing-library/react-native';
import { parseText } from '../../../../backend/src/ai/text/parseText.js';
import { openAiEntry } from '../../../test/aiSteps.js';
import { createFakeCamera } from '../../../test/fakeMedia.js';
import { findControl, pressControl, typeText } from '../../../test/renderApp.js';

test('acceptance 6: imported text opens Review with quantities and categories', async () => {
  const routes = {
    'POST /ai/parse-text': ({ data }) => ({ data: parseText(JSON.parse(data).text) }),
  };
  await openAiEntry('Import text', { routes });

  await typeText('Text to import', '2 eggs, flour 500 g, milk');
  await pressControl('Build list');

  const rows = await screen.findAllByRole('checkbox');
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Eggs, 2, Dairy & eggs',
    'Flour, 500 g, Pantry',
    'Milk, 1, Dairy & eggs',
  ]);
});

test('acceptance 7: offline, Import is disabled with "Needs internet"', async () => {
  await openAiEntry('Import text', { isOnline: false });

  await typeText('Text to import', 'milk');

  expect(await findControl('Build list')).toBeDisabled();
  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
});

test('acceptance 10: a denied camera is explained and the library is offered', async () => {
  await openAiEntry('Scan photo', { services: { camera: createFakeCamera({ status: 'denied' }) } });

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(await findControl('Choose from library')).toBeEnabled();
});
