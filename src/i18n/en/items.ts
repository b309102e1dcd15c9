export const items = {
  title: 'Items',
  count_one: '{{count}} item',
  count_other: '{{count}} items',
  lowCount: '{{count}}\u00a0running\u00a0low',
  add: 'Add item',
  lowStock: 'Low stock',
  daysLeftUnit_one: 'day left',
  daysLeftUnit_other: 'days left',
  status: {
    paused: 'Paused',
    asNeeded: 'As needed',
    upcoming: 'Starts later',
    ended: 'Finished',
  },
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Moved to position {{position}} of {{total}}',
  empty: {
    title: 'No items yet',
    message: 'Add a medicine or supplement to see how much is left and how long it will last.',
  },
  emptyCategory: {
    title: 'Nothing in this category',
    message: 'Add an item here, or choose this category when you edit one.',
  },
  missing: {
    title: 'This item is no longer here',
    message: 'It was deleted or replaced by a restored backup.',
    action: 'See your items',
  },
} as const;
