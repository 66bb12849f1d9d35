export const search = {
  placeholder: 'Search your tasks',
  promptTitle: 'Find any task',
  promptMessage: 'Search titles, notes, subtasks and tags. Completed tasks are included.',
  noMatchTitle: 'Nothing found',
  noMatchMessage: 'Try fewer words, or only the start of a word.',
  recent: 'Recent searches',
  open: 'Open',
  completed: 'Completed',
} as const;
