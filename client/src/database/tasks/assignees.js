// Text has no account ids, so an assignee travels in it as a line of the note: "@Alex".

import { normalizeName } from '@tallybag/common/core';

function getMention({ displayName }) {
  return `@${displayName}`;
}

/** Returns `item` with its assignee, if that is one of `members`, as the last line of its note. */
export function addAssigneeMention(item, members) {
  const assignee = members.find(({ accountId }) => accountId === item.assigneeId);
  const noteLines = [item.note, assignee && getMention(assignee)];
  return { ...item, note: noteLines.filter(Boolean).join('\n') || null };
}

/** The reverse of `addAssigneeMention`. A name that is not exactly one member's stays in the note. */
export function resolveAssigneeMention(entry, members) {
  const noteLines = (entry.note ?? '').split('\n');
  const lastLine = noteLines.pop();
  const assignees = members.filter(
    (member) => normalizeName(getMention(member)) === normalizeName(lastLine),
  );
  if (!lastLine.startsWith('@') || assignees.length !== 1) {
    return entry;
  }
  return { ...entry, assigneeId: assignees[0].accountId, note: noteLines.join('\n') || null };
}
