import { getDistinctStores } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useRememberedStores } from '../../hooks/stores/useRememberedStores.js';
import { SuggestionField } from '../common/forms/SuggestionField.js';

/** The store of `form`, which is from `useItemForm`. It offers those of `listItems` and the user's. */
export function StoreField({ form, listItems }) {
  const { t } = useTranslation('stores');
  const rememberedNames = useRememberedStores();
  return (
    <SuggestionField
      form={form}
      name="store"
      label={t('store')}
      placeholder={t('any')}
      suggestionsLabel={t('title')}
      suggestions={getDistinctStores([...listItems.map(({ store }) => store), ...rememberedNames])}
    />
  );
}
