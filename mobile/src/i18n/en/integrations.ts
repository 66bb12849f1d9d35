export const integrations = {
  connect: 'Connect',
  reconnect: 'Reconnect',
  disconnect: 'Disconnect',
  disconnectNamed: 'Disconnect {{name}}',
  disconnectTitle: 'Disconnect {{name}}?',
  disconnected: 'Disconnected {{name}}',
  connected: 'Connected {{name}}',
  statuses: {
    connected: 'Updated: {{time}}',
    expired: 'Access was refused, so it has stopped updating.',
    error: 'It could not be read the last time we tried.',
    paused: 'Paused. It updates again with Nowlane Pro.',
  },
  planned: 'More connections are planned.',
  credentialHint: 'It is stored encrypted and never shown again.',

  notion: {
    title: 'Notion',
    subtitle: 'Turn a database into tasks',
    description:
      'Import a database as a project. Import it again at any time to pick up changes, without duplicates. Nowlane only reads from Notion.',
    fileDescription:
      'In Notion, open your database and export it as “Markdown & CSV”. Import a newer export at any time to pick up changes, without duplicates.',
    chooseFile: 'Choose a Notion export',
    connect: 'Connect Notion',
    workspace: 'Notion workspace',
    disconnectMessage: 'Nowlane gives up its access. Tasks that you imported stay.',
    steps: {
      create:
        'Open notion.so/profile/integrations and create an internal integration that can read content.',
      share: 'Give it access to the databases that you want to import.',
      copy: 'Copy its secret.',
    },
    token: 'Integration secret',
    tokenPlaceholder: 'Paste the secret here',
    invalidToken: 'Paste the secret of your Notion integration.',
    chooseDatabase: 'Choose a database',
    noDatabases:
      'No database is shared with Nowlane yet. In Notion, give the integration access to one.',
    lastChosen: 'Chosen last time',
    progress_one: 'Reading… {{count}} page so far',
    progress_other: 'Reading… {{count, number}} pages so far',
  },

  calendar: {
    title: 'Google Calendar',
    subtitle: 'Also Outlook, iCloud and others',
    description:
      'See your events beside your tasks, and let your day be planned around them. Nowlane only reads your calendar.',
    connect: 'Connect a calendar',
    connectAnother: 'Add another calendar',
    refresh: 'Update now',
    disconnectMessage:
      'Its address and its events are erased from Nowlane. The calendar itself does not change.',
    source: 'Calendar app',
    address: 'Calendar address',
    addressPlaceholder: 'Paste the address here',
    invalidAddress: 'Paste the whole address. It starts with https:// or webcal://.',
    sources: {
      google: {
        name: 'Google',
        open: 'On a computer, open calendar.google.com and go to Settings.',
        find: 'Choose your calendar on the left, then “Integrate calendar”.',
        copy: 'Copy “Secret address in iCal format”.',
      },
      outlook: {
        name: 'Outlook',
        open: 'Open Outlook in a browser and go to Settings, Calendar, Shared calendars.',
        find: 'Under “Publish a calendar”, publish yours with “Can view titles and locations”.',
        copy: 'Copy the ICS link.',
      },
      icloud: {
        name: 'iCloud',
        open: 'In Apple’s Calendar app, open the list of calendars.',
        find: 'Tap the info button beside yours and turn on “Public Calendar”.',
        copy: 'Tap “Share Link” and copy it.',
      },
    },
  },
} as const;
