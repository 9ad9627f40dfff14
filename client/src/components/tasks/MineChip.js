import { useTranslation } from 'react-i18next';
import { FilterChip } from '../common/controls/FilterChips.js';

/** Switches between everyone's items and the user's own. `filter` is from `useAssigneeFilter`. */
export function MineChip({ filter }) {
  const { t } = useTranslation('tasks');
  return (
    <FilterChip
      role="switch"
      icon={filter.isMineSelected ? 'person' : 'person-outline'}
      label={t('assignee.mine')}
      count={filter.ownOpenCount}
      isSelected={filter.isMineSelected}
      onPress={() => filter.selectMine(!filter.isMineSelected)}
    />
  );
}
