import { zodResolver } from '@hookform/resolvers/zod';
import { createTemplateEntries, groupByCategory, parseTravelers } from '@tallybag/common';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createListWithItems } from '../../database/lists/lists.js';
import { useCategories } from '../categories/useCategories.js';
import { useLocale } from '../common/useLocale.js';
import { useDefaultCurrency } from '../lists/useDefaultCurrency.js';
import { useListCreation } from '../lists/useListLimit.js';
import { useOpenList } from '../lists/useOpenList.js';
import {
  createNightCountTextSchema,
  createTravelersTextSchema,
  parseNightCount,
} from './travelSchemas.js';

function createQuestionsSchema(context) {
  return z.object({
    travelers: createTravelersTextSchema(context),
    nightCount: createNightCountTextSchema(context),
  });
}

/**
 * Selects items of `template`, and creates and opens a list with them. If it `hasQuestions`,
 * `control` holds the text fields `travelers` and `nightCount`. `groups` are the items to show.
 */
export function useTemplateForm(template) {
  const { t } = useTranslation('templates');
  const context = { t, locale: useLocale() };
  const currency = useDefaultCurrency();
  const openList = useOpenList();
  const { getCategory } = useCategories();
  const [selectedItems, setSelectedItems] = useState(template.items);
  const hasQuestions = template.nightCount !== null;
  const { control, handleSubmit } = useForm({
    resolver: hasQuestions ? zodResolver(createQuestionsSchema(context)) : undefined,
    defaultValues: { travelers: '', nightCount: String(template.nightCount ?? '') },
  });
  const answerTexts = useWatch({ control });
  const travelers = parseTravelers(answerTexts.travelers);
  const nightCount = parseNightCount(answerTexts.nightCount, context) ?? template.nightCount;

  const entries = createTemplateEntries(
    template.items.filter((item) => selectedItems.includes(item)),
    { travelers, nightCount, sharedSection: t('sharedSection') },
  );
  const { name, type, emoji } = template;
  const fields = { name, type, emoji, currency, nightCount };
  const createMutation = useListCreation(
    (database, values, options) =>
      createListWithItems(database, values.fields, values.entries, options),
    { onSuccess: (list) => openList(list.id) },
  );
  const isAllSelected = selectedItems.length === template.items.length;

  const personalGroup = {
    id: 'personal',
    icon: '🧳',
    label: t('personalGroup', { count: travelers.length, name: travelers[0] }),
    items: template.items.filter((item) => item.isPersonal),
  };
  const sharedItems = template.items.filter((item) => !item.isPersonal);
  const groups = [personalGroup, ...groupByCategory(sharedItems, { getCategory })];

  function toggleItem(item) {
    setSelectedItems((items) =>
      items.includes(item) ? items.filter((other) => other !== item) : [...items, item],
    );
  }

  return {
    hasQuestions,
    control,
    nightCount,
    groups: groups.filter((group) => group.items.length > 0),
    selectedItems,
    entryCount: entries.length,
    isAllSelected,
    isSaving: createMutation.isPending || createMutation.isSuccess,
    toggleItem,
    toggleAll: () => setSelectedItems(isAllSelected ? [] : template.items),
    submit: handleSubmit(() => createMutation.mutate({ fields, entries })),
  };
}
