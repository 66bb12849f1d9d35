export const recentlyDeleted = {
  retention: 'Deleted tasks and projects stay here for {{count}} days.',
  emptyTitle: 'Nothing deleted',
  restoreItem: 'Restore {{name}}',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
} as const;
