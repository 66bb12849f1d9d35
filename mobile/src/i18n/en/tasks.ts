export const tasks = {
  completeTask: 'Complete {{title}}',
  focusOnTask: 'Focus on {{title}}',
  due: 'Due {{date}}',
  overdue: 'Overdue',
  repeats: 'Repeats',
  subtaskProgress: '{{doneCount}} of {{totalCount}} subtasks done',
  assignedTo: 'Assigned to {{name}}',
  priority: { low: 'Low priority', medium: 'Medium priority', high: 'High priority' },
  showMore: '{{count}} more',
  showFewer: 'Show fewer',

  completed: 'Completed “{{title}}”',
  completedWithNext: 'Completed “{{title}}”. Next: {{date}}',
  reopened: 'Reopened “{{title}}”',
} as const;
