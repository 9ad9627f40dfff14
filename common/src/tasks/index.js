export { formatDueDate, formatDueTime, getDueInstant, getNextDue, isOverdue } from './dueDates.js';
export { groupTasks, sortUndatedTasks } from './groupTasks.js';
export { splitDatedParts, splitDuePhrase } from './splitDuePhrase.js';
