/** The emoji and tile colour token of each list type. */
export const LIST_TYPE_ICONS = {
  shopping: { emoji: '🛒', color: 'primaryContainer' },
  travel: { emoji: '🧳', color: 'aiContainer' },
  event: { emoji: '🎉', color: 'warningContainer' },
  tasks: { emoji: '✅', color: 'primaryContainer' },
};
