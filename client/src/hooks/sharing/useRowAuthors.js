import { getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { getBuyerIds } from '../../database/sharing/listMembers.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useListMembers } from './useListMembers.js';
import { useNewItemIds } from './useNewItems.js';

/**
 * Returns `getAuthorProps(item)`, the props of a row that tell which other member added or checked
 * it. Where an avatar stands for the assignee, the row has the `authorLabel` and no `author`.
 */
export function useRowAuthors(list) {
  const { t } = useTranslation('sharing');
  const { hasAssignees, tracksSpending } = getListTraits(list.type);
  const members = useListMembers(list.id);
  const newItemIds = useNewItemIds(list.id);
  const { data: buyerIds } = useDatabaseQuery({
    queryKey: ['buyerIds', list.id],
    tables: ['items', 'purchases'],
    read: (database) => getBuyerIds(database, list.id),
    enabled: members.length > 0,
  });
  const checkedKey = tracksSpending ? 'row.boughtBy' : 'row.checkedBy';

  return function getAuthorProps(item) {
    const authorId = item.checked ? buyerIds?.[item.id] : item.addedBy;
    const author = members.find(({ accountId, isSelf }) => accountId === authorId && !isSelf);
    return {
      author: hasAssignees ? undefined : author,
      authorLabel:
        author && t(item.checked ? checkedKey : 'row.addedBy', { name: author.displayName }),
      isNew: !item.checked && item.recordIds.some((id) => newItemIds.has(id)),
    };
  };
}
