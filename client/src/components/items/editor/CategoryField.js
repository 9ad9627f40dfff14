import { groupCategories } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../../hooks/categories/useCategories.js';
import { useSheet } from '../../../hooks/common/sheets/useSheet.js';
import { CategoryPickerSheet } from '../../categories/CategoryPickerSheet.js';
import { Emoji } from '../../common/Emoji.js';
import { PickerField } from '../../common/forms/PickerField.js';

/** Offers the categories of `items` too, since they may be another member's custom ones. */
export function CategoryField({ form, items }) {
  const { t } = useTranslation('items');
  const { draft, changeField } = form;
  const { categories: ownCategories, getCategory } = useCategories();
  const categorySheet = useSheet();
  const categories = groupCategories([...ownCategories, ...items.map(getCategory)]);
  const category =
    categories.find(({ ids }) => ids.includes(draft.categoryId)) ?? getCategory(draft);

  return (
    <>
      <PickerField
        label={t('editor.category')}
        value={category.label}
        leading={<Emoji emoji={category.icon} />}
        onPress={() => categorySheet.open()}
      />
      <CategoryPickerSheet
        isOpen={categorySheet.isOpen}
        onClose={categorySheet.close}
        categories={categories}
        value={category.id}
        onChange={(categoryId) => changeField('categoryId', categoryId)}
      />
    </>
  );
}
