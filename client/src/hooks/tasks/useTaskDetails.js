import { getListTraits } from '@tallybag/common';
import { useListMembers } from '../sharing/useListMembers.js';
import { useDueLabels } from './useDueLabels.js';

/** Returns `getTaskDetails(item)`, the props of an item's row that its date and assignee give. */
export function useTaskDetails(list) {
  const { describeDue, isItemOverdue } = useDueLabels();
  const members = useListMembers(list.id);
  const { hasAisles, hasAssignees, hasDueDates } = getListTraits(list.type);

  return (item) => ({
    // Without aisles, the rows stand under Today and Upcoming.
    dueText: hasDueDates ? describeDue(item, { isTodayImplied: !hasAisles }) : '',
    isOverdue: isItemOverdue(item),
    assignee: hasAssignees
      ? members.find(({ accountId }) => accountId === item.assigneeId)
      : undefined,
  });
}
