import { LIST_TYPES } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useAiTarget } from '../../hooks/ai/useAiOptions.js';
import { FilterChips } from '../common/controls/FilterChips.js';

/** Chooses the type that the input of `request` is read for. An existing list has its own. */
export function NewListTypeChips({ request }) {
  const { t } = useTranslation('ai');
  const { listId, listType, changeListType } = useAiTarget();

  function selectType(type) {
    if (type !== listType) {
      request.reset();
      changeListType(type);
    }
  }

  if (listId) {
    return null;
  }
  return (
    <FilterChips
      label={t('newListType')}
      options={LIST_TYPES.map((type) => ({ value: type, label: t(`lists:types.${type}`) }))}
      value={listType}
      onChange={selectType}
    />
  );
}
