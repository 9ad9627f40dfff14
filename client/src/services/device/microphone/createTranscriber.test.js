import { createTranscriber } from './createTranscriber.js';

const { signal } = new AbortController();

/** In these tests a phrase's audio is a string, which is also its transcript. */
function startTranscriber(phrases, transcribeAudio = async (audio) => audio) {
  const transcribePhrase = jest.fn(transcribeAudio);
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

  expect(await transcriber.fetchFullTranscript(signal)).toBe(expected);
});

test('a late response keeps its index in the transcript', async () => {
  const resolvers = [];
  const { transcriber } = startTranscriber(
    ['milk', 'eggs'],
    (audio) => new Promise((resolve) => resolvers.push(() => resolve(audio))),
  );

  resolvers.reverse().forEach((resolve) => resolve());

  expect(await transcriber.fetchFullTranscript(signal)).toBe('milk, eggs');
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

  expect(await transcriber.fetchFullTranscript(signal)).toBe('milk, eggs, jam');
  expect(getSentAudio()).toEqual(['milk', 'eggs', 'jam', 'eggs']);
});
