export const today = {
  allProjects: 'All',

  progress: {
    tasks: 'Tasks',
    focus: 'Focus',
    habits: 'Habits',
    fraction: '{{doneCount}}/{{totalCount}}',
  },

  now: {
    title: 'Now',
    upNext: 'Up next',
    startsIn: 'Starts in {{duration}}',
    timeUntil: '{{duration}} until {{title}}',
    eventUntil: '{{title}} until {{time}}',
    nextSubtask: 'Next: {{title}}',
    startFocusOn: 'Start focus on {{title}}',
    skip: 'Not now',
  },

  sections: {
    later: 'Later today',
    overdue: 'Overdue',
    carriedOver: 'Left over',
    replanned: 'Replanned',
    assigned: 'Assigned to you',
    completed: 'Completed',
    undated: 'No date',
  },
  doneBy: 'Done by {{time}}',
  timeLeft: '{{duration}} left',
  nothingLater: 'Nothing else today.',
  sortOut: 'Sort them out',
  hideUndated: 'Hide',
  undatedCount_one: '{{count}} task without a date',
  undatedCount_other: '{{count}} tasks without a date',
  showAll: 'Show the whole day',
  showNowOnly: 'Show only Now',

  late: {
    title: 'Running late?',
    action: 'Replan the rest',
    replanned: 'The rest of your day is replanned',
    overflowTitle_one: '{{count}} task no longer fits',
    overflowTitle_other: '{{count}} tasks no longer fit',
    overflowHint: 'Everything else has a new time.',
    keep: 'Keep on Today, without a time',
  },

  evening: { title: 'Done for today?' },

  empty: {
    title: 'Nothing planned — add a task',
    message: 'Type it the way you would say it.',
    examples: {
      call: 'Call Mum tomorrow at 6pm',
      stretch: 'Stretch every weekday for 10m',
      rent: 'Pay rent monthly on the 1st',
    },
    checklist: 'Start from a checklist',
  },
  freshStart: {
    title: 'A new day',
    message: 'Nothing is planned yet. It takes a minute to sort out what is waiting.',
  },
  allDone: {
    title: 'All done for today',
    summary_one: 'You finished {{count}} task.',
    summary_other: 'You finished {{count}} tasks.',
    summaryWithFocus_one: 'You finished {{count}} task and focused for {{duration}}.',
    summaryWithFocus_other: 'You finished {{count}} tasks and focused for {{duration}}.',
    planMore: 'Plan what is next',
  },
} as const;
