import { useTranslation } from 'react-i18next';
import { OptionRow } from '../common/controls/OptionRow.js';
import { RowList } from '../common/controls/Row.js';
import { Sheet, SheetTitle } from '../common/layout/Sheet.js';

export function CategoryPickerSheet({ isOpen, onClose, categories, value, onChange }) {
  const { t } = useTranslation('items');

  function selectCategory(categoryId) {
    onClose();
    onChange(categoryId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('editor.category')}>
      <SheetTitle title={t('editor.category')} onClose={onClose} />
      <RowList role="radiogroup" aria-label={t('editor.category')}>
        {categories.map(({ id, label, icon }) => (
          <OptionRow
            key={id}
            emoji={icon}
            title={label}
            isSelected={id === value}
            onPress={() => selectCategory(id)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
