import { screen } from '@testing-library/react-native';
import {
  chooseNewTasksList,
  openAiEntry,
  respondWithEntries,
  respondWithSkippedText,
} from '../../../test/aiSteps.js';
import { createFakeCamera } from '../../../test/fakeMedia.js';
import { findControl, pressControl } from '../../../test/renderApp.js';

test('reads a library photo while the camera is denied', async () => {
  await openAiEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondWithEntries },
    services: { camera: createFakeCamera({ status: 'denied' }) },
  });

  await pressControl('Choose from library');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('offers the rows that it skipped', async () => {
  await openAiEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondWithSkippedText },
    services: { camera: createFakeCamera() },
  });
  await pressControl('Choose from library');

  await pressControl('Skipped text');

  expect(await findControl('Make an item: Milk')).toBeEnabled();
});

test('sends the photo again when Review changes the list type', async () => {
  const respondByType = ({ params }) => ({
    data: [{ name: params.listType === 'tasks' ? 'call mum' : 'calamari' }],
  });
  await openAiEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondByType },
    services: { camera: createFakeCamera() },
  });
  await pressControl('Choose from library');

  await chooseNewTasksList();

  expect(await findControl('Call mum', 'checkbox')).toBeChecked();
});

test('offers the photo that was taken while the process was terminated', async () => {
  const camera = { ...createFakeCamera(), getPendingPhoto: async () => 'file:///pending.jpg' };
  await openAiEntry('Scan photo', {
    routes: { 'POST /ai/parse-photo': respondWithEntries },
    services: { camera },
  });

  await pressControl('Build list');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});
