import { z } from 'zod';
import { calculateSum } from '../statistics.js';

// A speaker profile is `{ sampleRate, frameCount, cepstralMean }`: the average spectrum of a
// recording's earlier phrases. The API carries it as comma-separated numbers in that order.

export const CEPSTRUM_LENGTH = 13;
/** Ten seconds. With this limit on the weight of earlier phrases, a profile follows a new voice. */
const MAX_FRAME_COUNT = 1000;
const MAX_COEFFICIENT = 1000;

const coefficientSchema = z.coerce.number().min(-MAX_COEFFICIENT).max(MAX_COEFFICIENT);

export const speakerProfileSchema = z
  .string()
  .transform((text) => {
    const [sampleRate, frameCount, ...cepstralMean] = text.split(',');
    return { sampleRate, frameCount, cepstralMean };
  })
  .pipe(
    z.object({
      sampleRate: z.coerce.number().int().positive(),
      frameCount: z.coerce.number().int().min(1).max(MAX_FRAME_COUNT),
      cepstralMean: z.array(coefficientSchema).length(CEPSTRUM_LENGTH),
    }),
  );

export function formatSpeakerProfile({ sampleRate, frameCount, cepstralMean }) {
  return [sampleRate, frameCount, ...cepstralMean.map((value) => value.toFixed(2))].join(',');
}

/** Returns the average of `profile` and, if there is one, `earlierProfile`. */
export function mergeSpeakerProfiles(profile, earlierProfile) {
  // The same voice has another cepstrum at another sample rate.
  const profiles =
    earlierProfile?.sampleRate === profile.sampleRate ? [profile, earlierProfile] : [profile];
  const totalFrameCount = calculateSum(profiles.map(({ frameCount }) => frameCount));
  function averageCoefficient(index) {
    const sums = profiles.map(({ frameCount, cepstralMean }) => frameCount * cepstralMean[index]);
    return calculateSum(sums) / totalFrameCount;
  }
  return {
    sampleRate: profile.sampleRate,
    frameCount: Math.min(totalFrameCount, MAX_FRAME_COUNT),
    cepstralMean: profile.cepstralMean.map((_, index) => averageCoefficient(index)),
  };
}
