import { useTranslation } from 'react-i18next';
import { CUSTOM_CATEGORY_ICONS } from '../../constants/customCategoryIcons.js';
import { EmojiPicker } from '../common/controls/EmojiPicker.js';

export function IconPicker({ value, onChange }) {
  const { t } = useTranslation('categories');
  const options = Object.entries(CUSTOM_CATEGORY_ICONS).map(([name, emoji]) => ({
    value: emoji,
    emoji,
    label: t(`icons.${name}`),
  }));
  return <EmojiPicker label={t('icon')} options={options} value={value} onChange={onChange} />;
}
