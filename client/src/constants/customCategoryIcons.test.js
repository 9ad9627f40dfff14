import { CUSTOM_CATEGORY_ICONS } from './customCategoryIcons.js';
import { EMOJI_IMAGES } from './emojiImages.js';

test('every custom category icon has an image', () => {
  const emojis = Object.values(CUSTOM_CATEGORY_ICONS);

  expect(emojis.filter((emoji) => !(emoji in EMOJI_IMAGES))).toEqual([]);
});
