import { getListTraits } from '@tallybag/common';
import { useMemo, useState } from 'react';
import { useListMembers } from '../sharing/useListMembers.js';

/**
 * The state of the Mine chip, which keeps its identity until it changes. It `isOffered` once any of
 * `listItems` is assigned to a member, and narrows `items`, which the other filters have left.
 * `assigneeId` is the user's while Mine is selected, and null otherwise.
 */
export function useAssigneeFilter(list, listItems, items) {
  const members = useListMembers(list.id);
  const [isMineChosen, selectMine] = useState(false);

  return useMemo(() => {
    const memberIds = members.map(({ accountId }) => accountId);
    const ownId = members.find(({ isSelf }) => isSelf)?.accountId;
    const isOffered =
      getListTraits(list.type).hasAssignees &&
      listItems.some(({ assigneeId }) => memberIds.includes(assigneeId));
    const ownItems = items.filter(({ assigneeId }) => assigneeId === ownId);
    const isMineSelected = isOffered && isMineChosen;
    return {
      isOffered,
      isMineSelected,
      selectMine,
      assigneeId: isMineSelected ? ownId : null,
      items: isMineSelected ? ownItems : items,
      ownOpenCount: ownItems.filter((item) => !item.checked).length,
    };
  }, [isMineChosen, items, list.type, listItems, members]);
}
