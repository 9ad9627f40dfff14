import { act, screen } from '@testing-library/react-native';
import {
  AI_ENTRIES,
  chooseNewTasksList,
  openAiEntry,
  respondWithEntries,
  respondWithSkippedText,
} from '../../../test/aiSteps.js';
import { createFakeMicrophone, PHRASE_BUFFERS } from '../../../test/fakeMedia.js';
import { findControl, pressControl } from '../../../test/renderApp.js';
import { recordTouch } from '../../store/useDoubleTapStore.js';

async function dictatePhrase(routes) {
  const microphone = createFakeMicrophone();
  await openAiEntry('Voice add', { routes, services: { microphone } });
  await screen.findByText('Listening');
  act(() => microphone.emitBuffers(PHRASE_BUFFERS));
  await pressControl('Stop recording');
}

test('parses the joined transcript of its phrases on stop', async () => {
  const microphone = createFakeMicrophone();
  const transcripts = ['two eggs', 'flour'];
  const parseText = jest.fn(respondWithEntries);
  const routes = {
    'POST /ai/parse-voice': () => ({ data: { transcript: transcripts.shift() } }),
    'POST /ai/parse-text': parseText,
  };
  await openAiEntry('Voice add', { routes, services: { microphone } });
  await screen.findByText('Listening');
  act(() => microphone.emitBuffers([...PHRASE_BUFFERS, ...PHRASE_BUFFERS]));
  await screen.findByText('Two eggs, flour…');

  await pressControl('Stop recording');

  await findControl('Add selected');
  expect(parseText.mock.lastCall[0].data).toBe('{"text":"two eggs, flour"}');
});

test('marks the row of an unsure word in Review', async () => {
  const words = [{ text: 'eggs', confidence: 0.3 }];

  await dictatePhrase({
    'POST /ai/parse-voice': () => ({ data: { transcript: 'eggs', words } }),
    'POST /ai/parse-text': () => ({ data: [AI_ENTRIES[0]] }),
  });

  expect(await screen.findByText('May be misread')).toBeOnTheScreen();
});

test('sends the audio again when Review changes the list type', async () => {
  await dictatePhrase({
    'POST /ai/parse-voice': ({ params }) => ({
      data: { transcript: params.listType === 'tasks' ? 'book a haircut' : 'tater tot' },
    }),
    'POST /ai/parse-text': ({ data }) => ({ data: [{ name: JSON.parse(data).text }] }),
  });

  await chooseNewTasksList();

  expect(await findControl('Book a haircut', 'checkbox')).toBeChecked();
});

test('offers a declined item as skipped text', async () => {
  await dictatePhrase({
    'POST /ai/parse-voice': () => ({ data: { transcript: 'eggs, we still have milk' } }),
    'POST /ai/parse-text': respondWithSkippedText,
  });

  await pressControl('Skipped text');

  expect(await findControl('Make an item: Milk')).toBeEnabled();
});

test('guards Cancel against the second tap on the stop button', async () => {
  const microphone = createFakeMicrophone();
  const routes = { 'POST /ai/parse-voice': () => new Promise(() => {}) };
  await openAiEntry('Voice add', { routes, services: { microphone } });
  await screen.findByText('Listening');
  act(() => microphone.emitBuffers(PHRASE_BUFFERS));

  act(() => recordTouch({ pageX: 195, pageY: 740 }));
  await pressControl('Stop recording');

  expect(await screen.findByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('keeps the transcript after Cancel', async () => {
  await dictatePhrase({
    'POST /ai/parse-voice': () => ({ data: { transcript: 'two eggs' } }),
    'POST /ai/parse-text': ({ signal }) =>
      new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  });

  await pressControl('Cancel');

  await findControl('Build list');
  expect(screen.getByText('Two eggs')).toBeOnTheScreen();
});

test('links to the system settings after a denial', async () => {
  const microphone = createFakeMicrophone({ status: 'undetermined', requestedStatus: 'denied' });
  await openAiEntry('Voice add', { services: { microphone } });
  await pressControl('Continue');

  await pressControl('Open settings');

  expect(microphone.openSettings).toHaveBeenCalledTimes(1);
});
