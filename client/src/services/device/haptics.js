import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
