import { getCatalogEntries } from '@tallybag/common';

import { EMOJI_IMAGES } from './emojiImages.js';

test('every catalog emoji has an image', () => {
  const emojis = getCatalogEntries().flatMap((entry) => entry.emoji ?? []);

  expect(emojis.filter((emoji) => !(emoji in EMOJI_IMAGES))).toEqual([]);
});
