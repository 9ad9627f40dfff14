import { listItems } from '../src/database/items/items.js';

/** Due on the day of START_TIME. */
export const WEEKLY_TASK = {
  name: 'Bins',
  dueDate: '2027-01-11',
  dueTime: '19:00',
  repeat: { unit: 'week', interval: 1 },
};

export async function listOpenItems(database, listId) {
  return (await listItems(database, listId)).filter((item) => !item.checked);
}
