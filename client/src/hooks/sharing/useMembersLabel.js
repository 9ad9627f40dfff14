import { useTranslation } from 'react-i18next';
import { useListMembers } from './useListMembers.js';

/** Returns text such as "You and Alex", or null unless the list has another member. */
export function useMembersLabel(listId) {
  const { t } = useTranslation('sharing');
  const otherNames = useListMembers(listId)
    .filter(({ isSelf }) => !isSelf)
    .map(({ displayName }) => displayName);
  const [first, second] = otherNames;
  if (otherNames.length > 2) {
    return t('names.many', { first, count: otherNames.length - 1 });
  }
  return first ? t(second ? 'names.two' : 'names.one', { first, second }) : null;
}
