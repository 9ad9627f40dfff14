import { useTranslation } from 'react-i18next';
import { EmojiTile } from '../common/Emoji.js';
import { OptionRow } from '../common/controls/OptionRow.js';
import { RowList } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { ListTypeTile } from './ListTypeTile.js';

const TILE_SIZE = 40;

/** Picks one of `lists`. With `hasNewListOption`, `onSelect(null)` selects a new list. */
export function ListPickerSheet({
  isOpen,
  onClose,
  title,
  lists,
  selectedListId,
  hasNewListOption = false,
  onSelect,
}) {
  const { t } = useTranslation('lists');

  function selectList(list) {
    onClose();
    onSelect(list);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <SheetTitle title={title} onClose={onClose} />
      <RowList role="radiogroup" aria-label={title}>
        {lists.map((list) => (
          <OptionRow
            key={list.id}
            leading={<ListTypeTile type={list.type} emoji={list.emoji} size={TILE_SIZE} />}
            title={list.name}
            isSelected={list.id === selectedListId}
            onPress={() => selectList(list)}
          />
        ))}
        {hasNewListOption && (
          <OptionRow
            leading={<EmojiTile emoji="📝" size={TILE_SIZE} />}
            title={t('picker.newList')}
            isSelected={!selectedListId}
            onPress={() => selectList(null)}
          />
        )}
      </RowList>
    </Sheet>
  );
}
