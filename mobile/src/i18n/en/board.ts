export const board = {
  statuses: { todo: 'To do', doing: 'Doing', done: 'Done' },
  empty: {
    todo: 'Nothing waiting.',
    doing: 'Drag a card here when you start on it.',
    done: 'Drop a card here to complete it.',
  },
  recentDays: 'Last {{count}} days',
  addTo: 'Add to {{column}}',

  moveCard: 'Move {{title}}',
  moveTo: 'Move to',
  positions: { top: 'Top', up: 'One up', down: 'One down', bottom: 'Bottom' },
  moved: 'Moved “{{title}}”',
  movedTo: 'Moved “{{title}}” to {{column}}',
} as const;
