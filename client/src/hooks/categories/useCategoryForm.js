import { zodResolver } from '@hookform/resolvers/zod';
import { categoryIconSchema, categoryLabelSchema, normalizeName } from '@tallybag/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CUSTOM_CATEGORY_ICONS } from '../../constants/customCategoryIcons.js';
import {
  createCategory,
  deleteCategory,
  updateCategory,
} from '../../database/categories/categories.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useCategories } from './useCategories.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useUndoToast } from '../common/useUndoToast.js';
import { createTextSchema, pickChangedValues } from '../common/forms/fieldSchemas.js';

function createCategoryFormSchema({ t, otherCategories }) {
  const usedLabels = otherCategories.map(({ label }) => normalizeName(label));
  const isUnused = (label) => !usedLabels.includes(normalizeName(label));
  return z.object({
    label: createTextSchema(categoryLabelSchema, { t }).pipe(
      z.string().refine(isUnused, t('categories:duplicate')),
    ),
    icon: categoryIconSchema,
  });
}

/** The category editor's form: edits `category`, or creates a category without one. */
export function useCategoryForm({ category, onSaved }) {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const otherCategories = categories.filter(({ id }) => id !== category?.id);
  const { control, handleSubmit, setValue, formState } = useSheetForm({
    resolver: zodResolver(createCategoryFormSchema({ t, otherCategories })),
    defaultValues: {
      label: category?.label ?? '',
      icon: category?.icon ?? CUSTOM_CATEGORY_ICONS.tag,
    },
  });
  const saveMutation = useDatabaseMutation(
    (database, values) =>
      category
        ? updateCategory(database, category.id, pickChangedValues(values, category))
        : createCategory(database, values),
    { onSuccess: onSaved },
  );

  return {
    control,
    icon: useWatch({ control, name: 'icon' }),
    isSaving: formState.isSubmitting || saveMutation.isPending || saveMutation.isSuccess,
    changeIcon: (icon) => setValue('icon', icon, { shouldDirty: true }),
    submit: handleSubmit((values) => saveMutation.mutate(values)),
  };
}

/** Returns `deleteCategory(category)`, which offers Undo. */
export function useDeleteCategory() {
  const { t } = useTranslation('categories');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation((database, category) => deleteCategory(database, category.id), {
    onSuccess: ({ undoToken }, { label }) =>
      showUndoToast(t('deleted', { label }), undoToken, { isDeletion: true }),
  }).mutate;
}
