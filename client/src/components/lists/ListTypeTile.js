import { LIST_EMOJIS } from '../../constants/listEmojis.js';
import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { EmojiTile } from '../common/Emoji.js';

const ICONS_BY_EMOJI = new Map(Object.values(LIST_EMOJIS).map((icon) => [icon.emoji, icon]));

/** Returns a list's own `emoji` with its tint. Without one that this version has, its type's. */
export function getListIcon({ type, emoji }) {
  return ICONS_BY_EMOJI.get(emoji) ?? LIST_TYPE_ICONS[type];
}

export function ListTypeTile({ type, emoji, size }) {
  return <EmojiTile {...getListIcon({ type, emoji })} size={size} />;
}
