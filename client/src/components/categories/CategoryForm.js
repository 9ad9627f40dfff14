import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useCategoryForm } from '../../hooks/categories/useCategoryForm.js';
import { Button } from '../common/controls/Button.js';
import { Emoji } from '../common/Emoji.js';
import { FormField } from '../common/forms/FormField.js';
import { IconPicker } from './IconPicker.js';

/** Edits `category`, or creates a category without one. */
export function CategoryForm({ category, onSaved, onDelete }) {
  const { t } = useTranslation('categories');
  const form = useCategoryForm({ category, onSaved });

  return (
    <>
      <FormField
        control={form.control}
        name="label"
        label={t('label')}
        leading={<Emoji emoji={form.icon} size={32} style={styles.icon} />}
        returnKeyType="done"
      />
      <IconPicker value={form.icon} onChange={form.changeIcon} />
      <Button label={t('common:save')} isLoading={form.isSaving} onPress={form.submit} />
      {category && <Button label={t('delete')} variant="dangerText" onPress={onDelete} />}
    </>
  );
}

const styles = StyleSheet.create({
  icon: { marginRight: SPACING.md },
});
