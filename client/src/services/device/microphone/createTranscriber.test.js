import { createTranscriber } from './createTranscriber.js';

const { signal } = new AbortController();

/** In these tests a phrase's audio is a string, which is also its transcript. */
function startTranscriber(phrases, transcribeAudio = async (audio) => audio) {
  const transcribePhrase = jest.fn(async (audio) => ({
    transcript: await transcribeAudio(audio),
    words: [{ text: audio, confidence: 0.5 }],
  }));
  const transcriber = createTranscriber({ transcribePhrase, onChange: () => {} });
  phrases.forEach(transcriber.addPhrase);
  return { transcriber, getSentAudio: () => transcribePhrase.mock.calls.map(([audio]) => audio) };
}

test.each([
  [['milk', 'eggs'], 'milk, eggs'],
  [['milk', '', 'eggs'], 'milk, eggs'],
  [['a bag of', 'rice'], 'a bag of rice'],
  [['milk', 'two', 'bananas'], 'milk, two bananas'],
  [['milk', 'fifteen', 'balloons'], 'milk, fifteen balloons'],
  [['call ana at two', 'pay rent'], 'call ana at two, pay rent'],
])('the phrases %j join as "%s"', async (phrases, expected) => {
  const { transcriber } = startTranscriber(phrases);

  expect(await transcriber.fetchFullTranscript(signal)).toMatchObject({ transcript: expected });
});

test('a late response keeps its index in the transcript', async () => {
  const resolvers = [];
  const { transcriber } = startTranscriber(
    ['milk', 'eggs'],
    (audio) => new Promise((resolve) => resolvers.push(() => resolve(audio))),
  );

  resolvers.reverse().forEach((resolve) => resolve());

  expect(await transcriber.fetchFullTranscript(signal)).toMatchObject({ transcript: 'milk, eggs' });
});

test('only the failed phrase is sent again', async () => {
  const failingAudio = new Set(['eggs']);
  const { transcriber, getSentAudio } = startTranscriber(['milk', 'eggs', 'jam'], async (audio) => {
    if (failingAudio.delete(audio)) {
      throw new Error('request failed');
    }
    return audio;
  });
  await expect(transcriber.fetchFullTranscript(signal)).rejects.toThrow('request failed');

  expect(await transcriber.fetchFullTranscript(signal)).toMatchObject({
    transcript: 'milk, eggs, jam',
  });
  expect(getSentAudio()).toEqual(['milk', 'eggs', 'jam', 'eggs']);
});

test('a phrase that is still pending at the second attempt is sent again', async () => {
  const stalledAudio = new Set(['eggs']);
  const { transcriber, getSentAudio } = startTranscriber(['milk', 'eggs'], async (audio) =>
    stalledAudio.delete(audio) ? new Promise(() => {}) : audio,
  );
  const controller = new AbortController();
  transcriber.fetchFullTranscript(controller.signal);
  controller.abort();
  await new Promise(setImmediate);

  expect(await transcriber.fetchFullTranscript(signal)).toMatchObject({ transcript: 'milk, eggs' });
  expect(getSentAudio()).toEqual(['milk', 'eggs', 'eggs']);
});

test('the words of all phrases are returned in order', async () => {
  const { transcriber } = startTranscriber(['milk', 'eggs']);

  const { words } = await transcriber.fetchFullTranscript(signal);

  expect(words.map(({ text }) => text)).toEqual(['milk', 'eggs']);
});

test('a phrase that was heard for another list type is heard again', async () => {
  const transcriber = createTranscriber({
    transcribePhrase: async (audio, { listType = 'shopping' }) => ({
      transcript: listType === 'tasks' ? 'book a haircut' : 'tater tot',
      listType,
    }),
    onChange: () => {},
  });
  transcriber.addPhrase('audio');

  expect(await transcriber.fetchFullTranscript(signal, 'tasks')).toMatchObject({
    transcript: 'book a haircut',
  });
});

/** In these tests a phrase's speaker profile is named after its audio. Silence has none. */
async function startProfiledTranscriber(phrases) {
  const transcribePhrase = jest.fn(async (audio) => ({
    transcript: audio,
    speakerProfile: audio ? `${audio} profile` : undefined,
  }));
  const transcriber = createTranscriber({ transcribePhrase, onChange: () => {} });
  for (const phrase of phrases) {
    transcriber.addPhrase(phrase);
    await transcriber.fetchFullTranscript(signal);
  }
  return { transcriber, getSentProfile: () => transcribePhrase.mock.lastCall[1].speakerProfile };
}

test('a phrase is sent with the latest speaker profile', async () => {
  const { transcriber, getSentProfile } = await startProfiledTranscriber(['milk', 'eggs', '']);

  transcriber.addPhrase('jam');

  expect(getSentProfile()).toBe('eggs profile');
});

test('the first phrase after clearing is sent without a speaker profile', async () => {
  const { transcriber, getSentProfile } = await startProfiledTranscriber(['milk']);
  transcriber.clear();

  transcriber.addPhrase('jam');

  expect(getSentProfile()).toBeUndefined();
});
