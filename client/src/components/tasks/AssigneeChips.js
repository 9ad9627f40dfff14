import { useTranslation } from 'react-i18next';
import { FilterChips } from '../common/controls/FilterChips.js';

/** `filter` is from `useAssigneeFilter`. */
export function AssigneeChips({ filter }) {
  const { t } = useTranslation('tasks', { keyPrefix: 'assignee' });
  if (!filter.isOffered) {
    return null;
  }
  return (
    <FilterChips
      label={t('filter')}
      options={[
        { value: false, label: t('all') },
        { value: true, label: t('mine'), count: filter.ownOpenCount },
      ]}
      value={filter.isMineSelected}
      onChange={filter.selectMine}
    />
  );
}
