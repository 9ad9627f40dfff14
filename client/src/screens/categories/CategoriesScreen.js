import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/common/forms/FormSheet.js';
import { BuiltInCategories } from '../../components/categories/BuiltInCategories.js';
import { CategoryForm } from '../../components/categories/CategoryForm.js';
import { Button } from '../../components/common/controls/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Row, RowGroup } from '../../components/common/controls/Row.js';
import { Screen } from '../../components/common/layout/Screen.js';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader.js';
import { SectionHeading } from '../../components/common/layout/SectionHeading.js';
import { Text } from '../../components/common/Text.js';
import { useDeleteCategory } from '../../hooks/categories/useCategoryForm.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';

export function CategoriesScreen() {
  const { t } = useTranslation('categories');
  const { categories } = useCategories();
  const deleteCategory = useDeleteCategory();
  const editorSheet = useSheet();
  const editedCategory = editorSheet.value;
  const customCategories = categories.filter(({ builtIn }) => !builtIn);
  const hasCustomCategories = customCategories.length > 0;

  function deleteEditedCategory() {
    editorSheet.close();
    deleteCategory(editedCategory);
  }

  const createButton = <Button icon="add" label={t('create')} onPress={() => editorSheet.open()} />;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={hasCustomCategories && createButton}
    >
      {!hasCustomCategories ? (
        <EmptyState emojis={['🏷️', '🎁', '🌿']} title={t('emptyTitle')} message={t('emptyMessage')}>
          {createButton}
        </EmptyState>
      ) : (
        <>
          <SectionHeading title={t('customHeading')} />
          <RowGroup>
            {customCategories.map((category) => (
              <Row
                key={category.id}
                emoji={category.icon}
                title={category.label}
                hasChevron
                onPress={() => editorSheet.open(category)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textSecondary" isCentered>
            {t('customHint')}
          </Text>
        </>
      )}
      <SectionHeading title={t('builtInHeading')} />
      <BuiltInCategories categories={categories.filter(({ builtIn }) => builtIn)} />
      <FormSheet
        isOpen={editorSheet.isOpen}
        onClose={editorSheet.close}
        title={t(editedCategory ? 'edit' : 'create')}
      >
        <CategoryForm
          category={editedCategory}
          onSaved={editorSheet.close}
          onDelete={deleteEditedCategory}
        />
      </FormSheet>
    </Screen>
  );
}
