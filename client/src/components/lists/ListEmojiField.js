import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_EMOJIS } from '../../constants/listEmojis.js';
import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { EmojiPicker } from '../common/controls/EmojiPicker.js';
import { PickerField } from '../common/forms/PickerField.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';
import { ListTypeTile } from './ListTypeTile.js';

/** Picks the emoji of a list of `type`. A null `value` is the type's own icon. */
export const ListEmojiField = memo(function ListEmojiField({ type, value, onChange }) {
  const { t } = useTranslation('lists');
  const sheet = useSheet();
  const typeOption = { value: null, emoji: LIST_TYPE_ICONS[type].emoji, label: t('emojis.type') };
  const options = Object.entries(LIST_EMOJIS).map(([name, { emoji }]) => ({
    value: emoji,
    emoji,
    label: t(`emojis.${name}`),
  }));
  const selectedOption = options.find((option) => option.value === value) ?? typeOption;

  function selectEmoji(emoji) {
    onChange(emoji);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label={t('editor.emoji')}
        value={selectedOption.label}
        leading={<ListTypeTile type={type} emoji={value} size={40} />}
        onPress={() => sheet.open()}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} label={t('editor.emoji')}>
        <SheetTitle title={t('editor.emoji')} onClose={sheet.close} />
        <EmojiPicker
          label={t('editor.emoji')}
          options={[typeOption, ...options]}
          value={selectedOption.value}
          onChange={selectEmoji}
        />
      </Sheet>
    </>
  );
});
