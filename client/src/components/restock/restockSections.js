/** Returns the sections that have suggestions. `key` names a section's text in the locale file. */
export function createRestockSections({ dueNow, dueThisWeek }) {
  const sections = [
    { key: 'dueNow', emoji: '⏰', values: dueNow },
    { key: 'dueThisWeek', emoji: '📅', values: dueThisWeek },
  ];
  return sections.filter((section) => section.values.length > 0);
}
