export const taskFields = {
  project: 'Project',
  sharedProject: 'Shared',
  noProjects: 'You have no projects. A new task goes to a new “Personal” project.',

  priority: 'Priority',
  priorityLevel: { none: 'No priority', low: 'Low', medium: 'Medium', high: 'High' },

  status: 'Status',

  tags: 'Tags',
  tagField: 'Find or add a tag',
  addTag: 'Add “{{tag}}”',
  noTags: 'No tags yet. Type one above, such as “errands” or “calls”.',
  tagLimit: 'A task can have up to {{count}} tags. Remove one to add another.',

  assignee: 'Assign to',
  unassigned: 'No one',
  currentUser: '{{name}} (you)',
  unsharedProject: 'Invite people to this project to assign tasks to them.',
} as const;
