import { getDueInstant } from '@tallybag/common/core';

import { selectMembersByList } from '../sharing/listMembers.js';
import { selectDueRows } from './dueItems.js';

/** iOS keeps no more pending notifications than this. */
const MAX_REMINDER_COUNT = 64;

export const REMINDER_TABLES = ['items', 'lists', 'shared_lists', 'settings'];

/** An item whose assignee is not a member of its list is everyone's. */
function isForOtherMember(row, members = []) {
  return members.some(({ accountId, isSelf }) => accountId === row.assigneeId && !isSelf);
}

/** Returns `{ list, item }` for the nearest due times that this device announces, soonest first. */
export function listReminders(database) {
  return database.read(async (reader) => {
    const membersByList = await selectMembersByList(reader);
    const reminders = (await selectDueRows(reader)).flatMap(({ list, rows }) =>
      rows
        .filter((row) => row.dueTime && !isForOtherMember(row, membersByList[list.id]))
        .map((item) => ({ list, item, time: getDueInstant(item).getTime() })),
    );
    return reminders
      .filter(({ time }) => time > database.getNow())
      .sort((first, second) => first.time - second.time)
      .slice(0, MAX_REMINDER_COUNT);
  });
}
