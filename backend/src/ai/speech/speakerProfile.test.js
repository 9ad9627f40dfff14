import {
  formatSpeakerProfile,
  mergeSpeakerProfiles,
  speakerProfileSchema,
} from './speakerProfile.js';

function createProfile({ sampleRate = 16_000, frameCount = 100, coefficient = 1 } = {}) {
  return { sampleRate, frameCount, cepstralMean: Array(13).fill(coefficient) };
}

test('a formatted profile parses to the same profile', () => {
  const profile = createProfile({ coefficient: -4.25 });

  expect(speakerProfileSchema.parse(formatSpeakerProfile(profile))).toEqual(profile);
});

test.each([
  ['no numbers', ''],
  ['too few coefficients', '16000,100,1,2,3'],
  ['a word as a coefficient', `16000,100,${Array(13).fill('one')}`],
  ['a coefficient out of range', formatSpeakerProfile(createProfile({ coefficient: 1e6 }))],
  ['no frames', formatSpeakerProfile(createProfile({ frameCount: 0 }))],
])('a profile with %s is invalid', (_, text) => {
  expect(speakerProfileSchema.safeParse(text).success).toBe(false);
});

test('profiles are averaged by their frame counts', () => {
  const earlierProfile = createProfile({ frameCount: 300, coefficient: 5 });

  expect(mergeSpeakerProfiles(createProfile(), earlierProfile)).toEqual(
    createProfile({ frameCount: 400, coefficient: 4 }),
  );
});

test('a merged profile counts at most 1,000 frames', () => {
  const earlierProfile = createProfile({ frameCount: 1000 });

  expect(mergeSpeakerProfiles(createProfile(), earlierProfile).frameCount).toBe(1000);
});

test('an earlier profile at another sample rate is ignored', () => {
  const earlierProfile = createProfile({ sampleRate: 48_000, coefficient: 5 });

  expect(mergeSpeakerProfiles(createProfile(), earlierProfile)).toEqual(createProfile());
});
