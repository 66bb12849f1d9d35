export const format = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  shortDate: '{{weekday}} {{date}}',
  longDate: '{{weekday}}, {{date}}',
  dayWithTime: '{{day}} {{time}}',
  dateWithTime: '{{date}}, {{time}}',
  range: '{{start}}–{{end}}',

  minutesShort: '{{minutes}}m',
  hoursShort: '{{hours}}h',
  hoursMinutesShort: '{{hours}}h {{minutes}}m',
  minutesLong: '{{minutes}} min',
  hoursLong_one: '{{count}} hour',
  hoursLong_other: '{{count}} hours',
  hoursMinutesLong: '{{hours}} h {{minutes}} min',

  percent: '{{value}}%',
  noValue: '–',
  listSeparator: ', ',
  listEnd: '{{items}} and {{lastItem}}',
  ordinal: { one: '{{value}}st', two: '{{value}}nd', few: '{{value}}rd', other: '{{value}}th' },
} as const;
