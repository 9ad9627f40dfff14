import { useTranslation } from 'react-i18next';

/** Returns text such as "You and Alex", or null unless `members` include someone else. */
export function useMembersLabel(members) {
  const { t } = useTranslation('sharing');
  const otherNames = members.filter(({ isSelf }) => !isSelf).map(({ displayName }) => displayName);
  const [first, second] = otherNames;
  if (otherNames.length > 2) {
    return t('names.many', { first, count: otherNames.length - 1 });
  }
  return first ? t(second ? 'names.two' : 'names.one', { first, second }) : null;
}
