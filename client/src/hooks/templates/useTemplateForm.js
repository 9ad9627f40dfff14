import { groupByCategory } from '@tallybag/common';
import { useState } from 'react';
import { createListWithItems } from '../../database/lists/lists.js';
import { useCategories } from '../categories/useCategories.js';
import { useDefaultCurrency } from '../lists/useDefaultCurrency.js';
import { useListCreation } from '../lists/useListLimit.js';
import { useOpenList } from '../lists/useOpenList.js';

/** Selects items of `template`, and creates and opens a list with them. */
export function useTemplateForm(template) {
  const currency = useDefaultCurrency();
  const openList = useOpenList();
  const { getCategory } = useCategories();
  const [selectedItems, setSelectedItems] = useState(template.items);
  const fields = { name: template.name, type: template.type, budgetMinor: null, currency };
  const createMutation = useListCreation(
    (database, entries, options) => createListWithItems(database, fields, entries, options),
    { onSuccess: (list) => openList(list.id) },
  );
  const isAllSelected = selectedItems.length === template.items.length;

  const sections = groupByCategory(template.items, { getCategory });

  function toggleItem(item) {
    setSelectedItems((items) =>
      items.includes(item) ? items.filter((other) => other !== item) : [...items, item],
    );
  }

  return {
    sections,
    selectedItems,
    isAllSelected,
    isSaving: createMutation.isPending || createMutation.isSuccess,
    toggleItem,
    toggleAll: () => setSelectedItems(isAllSelected ? [] : template.items),
    submit: () =>
      createMutation.mutate(template.items.filter((item) => selectedItems.includes(item))),
  };
}
