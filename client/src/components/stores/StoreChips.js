import { filterItemsByStore } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../common/controls/FilterChips.js';

/** All, and each store with the number of open `items` under it. `filter` is from `useStoreFilter`. */
export function StoreChips({ filter, items }) {
  const { t } = useTranslation('stores');
  if (filter.storeNames.length === 0) {
    return null;
  }
  const openItems = items.filter((item) => !item.checked);
  const options = [null, ...filter.storeNames].map((name) => ({
    value: name,
    label: name ?? t('all'),
    count: filterItemsByStore(openItems, name).length,
  }));
  return (
    <FilterChips
      label={t('title')}
      options={options}
      value={filter.list.selectedStore}
      onChange={filter.selectStore}
    />
  );
}
