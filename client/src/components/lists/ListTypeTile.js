import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { EmojiTile } from '../common/Emoji.js';

export function ListTypeTile({ type, size }) {
  return <EmojiTile {...LIST_TYPE_ICONS[type]} size={size} />;
}
