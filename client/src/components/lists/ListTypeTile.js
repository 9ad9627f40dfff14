import { LIST_EMOJIS } from '../../constants/listEmojis.js';
import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { EmojiTile } from '../common/Emoji.js';

const ICONS_BY_EMOJI = new Map(Object.values(LIST_EMOJIS).map((icon) => [icon.emoji, icon]));

/** A list's own `emoji` on its tint. Without one that this version has, the icon of its `type`. */
export function ListTypeTile({ type, emoji, size }) {
  return <EmojiTile {...(ICONS_BY_EMOJI.get(emoji) ?? LIST_TYPE_ICONS[type])} size={size} />;
}
