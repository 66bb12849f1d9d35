export const locationReminders = {
  add: 'At a place',
  addDetail: 'When you arrive or leave',
  title: 'Location reminder',
  save: 'Save reminder',
  saved: 'Location reminder saved',
  alreadySent: 'You’ve been reminded',
  queued: 'Waiting: {{limit}} other location reminders are active',
  phoneGivesAlert: 'Your phone will give this alert',
  phoneGivesAlertDetail: 'A browser can’t tell when you arrive or leave.',

  search: 'Search places',
  noResults: 'No place matches “{{query}}”. Use your current position, then move the pin.',
  currentPosition: 'Current position',
  currentPositionName: 'this spot',
  locating: 'Finding you…',
  positionFailed:
    'Your position isn’t available. Check that location is on, or search for a place.',
  savedPlaces: 'Your places',
  removePlace: 'Remove {{name}} from your places',
  placeRemoved: 'Place removed',
  changePlace: 'Change place',

  mapLabel: 'Map of a {{radius}} radius around the pin',
  mapHint: 'Tap the map to move the pin.',
  trigger: 'Remind me',
  triggers: { arrive: 'When I arrive', leave: 'When I leave' },
  radius: 'Radius',
  metres: '{{count}} m',
  name: 'Place name',
  namePlaceholder: 'Home, Work, Gym…',
  nameRequired: 'Name this place to keep it.',
  keepPlace: 'Keep in your places',

  useTime: 'Set a time reminder instead',
  openSettings: 'Open Settings',
  requesting: 'Nowlane uses your location to tell when you arrive at or leave a place.',
  notices: {
    denied: {
      title: 'Location is turned off for Nowlane',
      message:
        'Without your location, Nowlane can’t tell when you arrive or leave. Allow it in your settings, or be reminded at a time instead.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        'An approximate location is too rough to tell when you arrive or leave. Turn on precise location in Settings, or be reminded at a time instead.',
    },
    backgroundReason: {
      title: 'One more permission',
      message:
        'To remind you while Nowlane is closed, allow location “Always” or “All the time” next. Your phone does the watching, and your movements are never sent to us.',
    },
    backgroundDenied: {
      title: 'Nowlane can’t use location while closed',
      message:
        'Choose “Always” or “All the time” for location in Settings, or be reminded at a time instead.',
    },
    limitReached: {
      title: 'You have {{limit}} location reminders',
      message:
        'That is as many as a phone can watch at once. Finish or remove one to add another, or be reminded at a time instead.',
    },
  },

  inactive: 'Location reminders are off on this device',
  inactiveDetail: 'They need precise location, allowed all the time.',
  turnOn: 'Turn on',
} as const;
