// Sorts after every time of day.
const NO_TIME = '24:00';

function compareByDue(first, second) {
  const [firstKey, secondKey] = [first, second].map(
    ({ dueDate, dueTime }) => `${dueDate} ${dueTime ?? NO_TIME}`,
  );
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Returns those of `items` without a date in the user's order. Tasks added since then are last. */
export function sortUndatedTasks(items) {
  const getPosition = (item) => item.position ?? Number.MAX_SAFE_INTEGER;
  return items
    .filter((item) => !item.dueDate)
    .sort((first, second) => getPosition(first) - getPosition(second));
}

/**
 * Returns `{ id, items }` for each of 'today', 'upcoming' and 'undated' that has any of `items`.
 * `today` is a due date. Its group includes the earlier ones, which come first.
 */
export function groupTasks(items, today) {
  const datedItems = items.filter((item) => item.dueDate).sort(compareByDue);
  const groups = [
    { id: 'today', items: datedItems.filter(({ dueDate }) => dueDate <= today) },
    { id: 'upcoming', items: datedItems.filter(({ dueDate }) => dueDate > today) },
    { id: 'undated', items: sortUndatedTasks(items) },
  ];
  return groups.filter((group) => group.items.length > 0);
}
