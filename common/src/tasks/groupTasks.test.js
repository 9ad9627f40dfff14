import { groupTasks } from './groupTasks.js';

function getGroupedNames(items) {
  return groupTasks(items, '2027-01-12').map((group) => [
    group.id,
    ...group.items.map(({ name }) => name),
  ]);
}

test('groups by date, with overdue tasks first and timed ones before the rest of their day', () => {
  const items = [
    { name: 'Someday' },
    { name: 'Friday', dueDate: '2027-01-15' },
    { name: 'Any time', dueDate: '2027-01-12' },
    { name: 'Evening', dueDate: '2027-01-12', dueTime: '19:00' },
    { name: 'Tomorrow', dueDate: '2027-01-13' },
    { name: 'Late', dueDate: '2027-01-11' },
  ];

  expect(getGroupedNames(items)).toEqual([
    ['today', 'Late', 'Evening', 'Any time'],
    ['upcoming', 'Tomorrow', 'Friday'],
    ['undated', 'Someday'],
  ]);
});

test('puts an undated task that was added after a reordering last', () => {
  const items = [{ name: 'New' }, { name: 'Second', position: 1 }, { name: 'First', position: 0 }];

  expect(getGroupedNames(items)).toEqual([['undated', 'First', 'Second', 'New']]);
});
