export const quickAdd = {
  title: 'Quick add',
  field: 'Task',
} as const;
