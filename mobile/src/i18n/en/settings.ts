export const settings = {
  name: 'Name',
  nameTitle: 'Your name',
  nameHint: 'People you share a project with see this name.',
  nameRequired: 'Enter a name.',
  defaultProject: 'Default project',
  defaultProjectHint: 'New tasks go here unless you choose another project.',

  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },

  preferences: 'Preferences',
  pages: {
    focus: { title: 'Focus timer', summary: 'Timer lengths, daily goal, sounds' },
    reminders: { title: 'Reminders', summary: 'Notifications, default reminders' },
    planning: { title: 'Planning', summary: 'Working hours, start of the day' },
    time: { title: 'Date and time', summary: 'Time zone, week start, formats' },
  },

  weekStart: 'Week starts on',
  dateOrder: 'Date order',
  dateOrderHint: 'How Nowlane reads a date that you type, such as 3/4.',
  dateOrders: { dmy: 'Day first', mdy: 'Month first' },
  dateOrderExamples: { dmy: '3/4 is 3 April', mdy: '3/4 is March 4' },
  clockFormat: 'Clock',
  clockFormats: { system: 'Same as device', '12h': '12-hour', '24h': '24-hour' },

  timeZone: 'Time zone',
  timeZoneHint: 'Repeating tasks keep their time of day. Other tasks keep their moment in time.',
  timeZoneSearch: 'Search by city or country',
  timeZoneNoMatch: 'No match. Try a large city nearby, or the country.',
  timeZoneOfDevice: 'This device',
  timeZoneChanged: 'Now using {{city}} time',
  timeZoneDiffers: 'This device is on {{city}} time',
  timeZoneCurrent: 'Your tasks still show {{city}} time.',
  timeZoneSwitch: 'Switch',
  utcOffset: 'GMT{{offset}}',

  account: 'Account',
  email: 'E-mail',

  about: 'About',
  watch: 'Smartwatch',
  watchNote: 'Reminders already show on your watch. Tracking tasks there is coming later.',
  version: 'Version',
} as const;
