import { SATURDAY, SUNDAY, WEEKEND_DAYS, WORKDAYS } from '../../time';
import type { Vocabulary } from '../grammar/matchers';

export type PeriodUnit = 'day' | 'workday' | 'week' | 'month' | 'year';
export type Period = { unit: PeriodUnit; count: number };

/** `defaultHour` applies without a clock time; an ambiguous one is in the 12 hours from `firstHour`. */
export type DayPart = { defaultHour: number; firstHour: number };

export const WEEKDAY_NAMES: Vocabulary<number> = {
  'sunday|sun|sun.': 0,
  'monday|mon|mon.': 1,
  'tuesday|tue|tue.|tues|tues.|teusday|tusday': 2,
  'wednesday|wed|wed.|weds|weds.|wensday|wednsday|wendsday': 3,
  'thursday|thu|thu.|thur|thur.|thurs|thurs.|thrusday|thurday': 4,
  'friday|fri|fri.|firday': 5,
  'saturday|sat|sat.|saterday': 6,
};

/** Weekday abbreviations that are also ordinary words. */
export const WEEKDAY_HOMONYMS: Vocabulary<number> = { 'sun|sun.': SUNDAY, 'sat|sat.': SATURDAY };

export const PLURAL_WEEKDAY_NAMES: Vocabulary<number[]> = {
  sundays: [0],
  mondays: [1],
  tuesdays: [2],
  wednesdays: [3],
  thursdays: [4],
  fridays: [5],
  saturdays: [6],
  mwf: [1, 3, 5],
  tth: [2, 4],
  'weekdays|week days|workdays|work days|working days|business days|m-f': WORKDAYS,
  weekends: WEEKEND_DAYS,
};

export const WEEKDAY_GROUPS: Vocabulary<number[]> = {
  'weekday|week day|workday|work day|working day|business day': WORKDAYS,
  'weekend|weekend day|wknd': WEEKEND_DAYS,
};

export const MONTH_NAMES: Vocabulary<number> = {
  'january|jan|jan.': 1,
  'february|feb|feb.|febuary': 2,
  'march|mar|mar.': 3,
  'april|apr|apr.': 4,
  may: 5,
  'june|jun|jun.': 6,
  'july|jul|jul.': 7,
  'august|aug|aug.': 8,
  'september|sep|sep.|sept|sept.': 9,
  'october|oct|oct.': 10,
  'november|nov|nov.': 11,
  'december|dec|dec.': 12,
};

export const HOLIDAYS: Vocabulary<{ month: number; day: number }> = {
  "new year's day|new years day": { month: 1, day: 1 },
  "valentine's day|valentines day": { month: 2, day: 14 },
  halloween: { month: 10, day: 31 },
  'christmas eve|xmas eve': { month: 12, day: 24 },
  'christmas day|xmas day': { month: 12, day: 25 },
  'boxing day': { month: 12, day: 26 },
  "new year's eve|new years eve": { month: 12, day: 31 },
};

/** Days from today. */
export const RELATIVE_DAYS: Vocabulary<number> = {
  'today|tdy': 0,
  'tomorrow|tmrw|tmr|tmw|tmro|tmrow|tomo|tomoz|tomoro|tomorow|tommorow|tommorrow|tomorro|2moro|2morrow|2mrw': 1,
  'day after tomorrow|the day after tomorrow|day after tmrw|day after tmr': 2,
};

export const PERIOD_NAMES: Vocabulary<Period> = {
  'day|days|d': { unit: 'day', count: 1 },
  'business day|business days|working day|working days|work days|workday|workdays|weekdays': {
    unit: 'workday',
    count: 1,
  },
  'week|weeks|wk|wks|w': { unit: 'week', count: 1 },
  'fortnight|fortnights': { unit: 'week', count: 2 },
  'month|months|mo|mos|mth|mths': { unit: 'month', count: 1 },
  'quarter|quarters|qtr': { unit: 'month', count: 3 },
  'year|years|yr|yrs|y': { unit: 'year', count: 1 },
};

export const POSSESSIVE_PERIOD_NAMES: Vocabulary<Period> = {
  "day's time": { unit: 'day', count: 1 },
  "week's time": { unit: 'week', count: 1 },
  "fortnight's time": { unit: 'week', count: 2 },
  "month's time": { unit: 'month', count: 1 },
  "year's time": { unit: 'year', count: 1 },
};

/** Lengths in months of the periods that divide a calendar year. */
export const CALENDAR_PERIODS: Vocabulary<number> = {
  'month|mth': 1,
  'quarter|qtr': 3,
  'year|yr': 12,
};

export const FREQUENCY_ADVERBS: Vocabulary<Period> = {
  'daily|everyday': { unit: 'day', count: 1 },
  'weekly|wkly': { unit: 'week', count: 1 },
  'fortnightly|biweekly|bi-weekly': { unit: 'week', count: 2 },
  monthly: { unit: 'month', count: 1 },
  'bimonthly|bi-monthly': { unit: 'month', count: 2 },
  quarterly: { unit: 'month', count: 3 },
  'semiannually|semi-annually|biannually|half-yearly|twice a year|twice yearly': {
    unit: 'month',
    count: 6,
  },
  'yearly|annually': { unit: 'year', count: 1 },
};

export const MORNING: DayPart = { defaultHour: 9, firstHour: 0 };
export const MIDDAY: DayPart = { defaultHour: 12, firstHour: 10 };
const AFTERNOON: DayPart = { defaultHour: 14, firstHour: 12 };
export const END_OF_WORKDAY: DayPart = { defaultHour: 17, firstHour: 12 };
const EVENING: DayPart = { defaultHour: 18, firstHour: 13 };
export const NIGHT: DayPart = { defaultHour: 20, firstHour: 17 };

export const DAY_PARTS: Vocabulary<DayPart> = {
  'morning|morn': MORNING,
  'lunchtime|lunch time': MIDDAY,
  'afternoon|aft|arvo': AFTERNOON,
  'evening|eve': EVENING,
  'night|nite': NIGHT,
};

export const PLURAL_DAY_PARTS: Vocabulary<DayPart> = {
  mornings: MORNING,
  lunchtimes: MIDDAY,
  afternoons: AFTERNOON,
  evenings: EVENING,
  nights: NIGHT,
};

export const TONIGHT_WORDS = 'tonight|tonite|2nite';

export const END_OF_DAY_WORDS =
  'eod|cob|eob|end of day|end of the day|close of business|close of play|end of business|end of play';

/** Day parts that can stand before their date: "first thing Monday". */
export const LEADING_DAY_PARTS: Vocabulary<DayPart> = {
  'first thing|first thing in the morning': MORNING,
  'at lunch|at lunchtime|lunchtime': MIDDAY,
  [END_OF_DAY_WORDS]: END_OF_WORKDAY,
};

/** Day parts only directly after a date: "tomorrow pm". */
export const TRAILING_DAY_PARTS: Vocabulary<DayPart> = { 'am|a.m.': MORNING, 'pm|p.m.': AFTERNOON };

/** Titles that decide whether an ambiguous time is am or pm: "Dinner at 7", "Quiz night at 8". */
export const TITLE_DAY_PARTS: readonly { pattern: RegExp; dayPart: DayPart }[] = [
  { pattern: /^(breakfast|morning|wake up|get up)\b/i, dayPart: MORNING },
  { pattern: /^(bed|bedtime)$|\b(to|for) (bed|sleep)$/i, dayPart: NIGHT },
  { pattern: /^(dinner|supper|drinks|evening)\b|\b(night|evening)$/i, dayPart: AFTERNOON },
];
