export const widgets = {
  progress: '{{doneCount}} of {{totalCount}} done',
  overdue: '{{count}} overdue',
  signedOut: 'Sign in to see your day',
  expired: 'Open Nowlane to see your day',
  addHint: 'Get it out of your head',
  pausedWithTimeLeft: 'Paused, {{time}} left',
  overtimeSince: 'Time was up at {{time}}',
  separator: ' · ',
} as const;
