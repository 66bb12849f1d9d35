// Converts between `RecurrenceRule` and the subset of RFC 5545 rules that it can express.
import {
  localDateSchema,
  RECURRENCE_DEFAULTS,
  recurrenceFieldsSchema,
  type RecurrenceRule,
} from '../model';
import { listOccurrences } from '../recurrence';
import type { DueFields } from '../tasks';
import { fromLocalDateTime, getDateParts, toLocalDateTime, type LocalDate } from '../time';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const WORKING_DAYS = 'MO,TU,WE,TH,FR';
const FROM_COMPLETION = 'X-FROM-COMPLETION';
const MAX_COUNT = 1_000;
const COMMON_PARTS = ['FREQ', 'INTERVAL', 'UNTIL', 'COUNT', 'WKST', FROM_COMPLETION];

const FREQUENCIES = {
  daily: 'DAILY',
  weekdays: 'WEEKLY',
  weekly: 'WEEKLY',
  monthly: 'MONTHLY',
  custom: 'MONTHLY',
  yearly: 'YEARLY',
} as const;

const PARTS_BY_FREQUENCY = new Map([
  ['DAILY', COMMON_PARTS],
  ['WEEKLY', [...COMMON_PARTS, 'BYDAY']],
  ['MONTHLY', [...COMMON_PARTS, 'BYDAY', 'BYMONTHDAY', 'BYSETPOS']],
  ['YEARLY', [...COMMON_PARTS, 'BYMONTH', 'BYMONTHDAY']],
]);

type RuleParts = Partial<Record<string, string>>;
type Pattern = Partial<RecurrenceRule>;

function parseNumbers(list: string | undefined): number[] {
  return list ? list.split(',').map(Number) : [];
}

/** An unknown code yields -1, which the rule's schema rejects. */
function parseWeekdays(list: string | undefined): number[] {
  return list ? list.split(',').map((code) => WEEKDAY_CODES.indexOf(code)) : [];
}

function parseWeeklyPattern({ BYDAY, WKST = 'MO', INTERVAL = '1' }: RuleParts): Pattern | null {
  if (BYDAY === WORKING_DAYS && INTERVAL === '1') return { rule: 'weekdays' };
  const byWeekday = parseWeekdays(BYDAY);
  // Weeks of a `RecurrenceRule` start on Monday, which groups Sunday with other days than WKST=SU.
  const dependsOnWeekStart = INTERVAL !== '1' && byWeekday.length > 1 && byWeekday.includes(0);
  return dependsOnWeekStart && WKST !== 'MO' ? null : { rule: 'weekly', byWeekday };
}

function parseMonthlyPattern({ BYDAY, BYMONTHDAY, BYSETPOS }: RuleParts): Pattern | null {
  if (BYDAY) {
    const [, ordinal, weekdays] = /^([+-]?\d+)?(.*)$/.exec(BYDAY) ?? [];
    const byWeekday = parseWeekdays(weekdays);
    const isExpressible = ordinal ? !BYSETPOS && byWeekday.length === 1 : Boolean(BYSETPOS);
    if (BYMONTHDAY || !isExpressible) return null;
    return { rule: 'custom', byWeekday, bySetPositions: parseNumbers(ordinal ?? BYSETPOS) };
  }
  if (BYSETPOS) return null;
  const byMonthDays = parseNumbers(BYMONTHDAY);
  return byMonthDays.length > 1 || byMonthDays.includes(-1)
    ? { rule: 'custom', byMonthDays }
    : { rule: 'monthly', byMonthDay: byMonthDays[0] ?? null };
}

function parsePattern(parts: RuleParts, startDate: LocalDate): Pattern | null {
  const { FREQ = '', BYMONTH, BYMONTHDAY } = parts;
  const supportedParts = PARTS_BY_FREQUENCY.get(FREQ);
  if (!supportedParts || Object.keys(parts).some((name) => !supportedParts.includes(name)))
    return null;
  if (FREQ === 'DAILY') return { rule: 'daily' };
  if (FREQ === 'WEEKLY') return parseWeeklyPattern(parts);
  if (FREQ === 'MONTHLY') return parseMonthlyPattern(parts);
  if (BYMONTH && Number(BYMONTH) !== getDateParts(startDate).month) return null;
  return { rule: 'yearly', byMonthDay: BYMONTHDAY ? Number(BYMONTHDAY) : null };
}

function applyEnd(rule: RecurrenceRule, { UNTIL, COUNT }: RuleParts): RecurrenceRule | null {
  if (!UNTIL && !COUNT) return rule;
  const count = Number(COUNT);
  const { data: lastDate } = localDateSchema.safeParse(
    count <= MAX_COUNT
      ? listOccurrences(rule, count).at(-1)
      : UNTIL?.replace(/^(\d{4})(\d\d)(\d\d)(T.*)?$/, '$1-$2-$3'),
  );
  if (!lastDate) return null;
  const until = fromLocalDateTime(lastDate, '23:59', rule.timeZone);
  return recurrenceFieldsSchema.safeParse({ ...rule, until }).data ?? null;
}

/** Returns a rule that starts at `due`, or `null` unless every part of `text` can be applied. */
export function parseRrule(
  text: string,
  due: DueFields | null,
  timeZone: string,
): RecurrenceRule | null {
  if (!text || !due) return null;
  const { date, time } = due.dueAt
    ? toLocalDateTime(due.dueAt, timeZone)
    : { date: due.dueDate, time: null };
  const parts: RuleParts = Object.fromEntries(
    text
      .toUpperCase()
      .replace(/^RRULE:|\s/g, '')
      .split(';')
      .filter(Boolean)
      .map((part) => part.split('=')),
  );
  const pattern = date && parsePattern(parts, date);
  if (!pattern) return null;
  const { data: rule } = recurrenceFieldsSchema.safeParse({
    ...RECURRENCE_DEFAULTS,
    ...pattern,
    interval: Number(parts.INTERVAL ?? 1),
    fromCompletion: FROM_COMPLETION in parts,
    startDate: date,
    time,
    timeZone,
  });
  return rule ? applyEnd(rule, parts) : null;
}

export function formatRrule(rule: RecurrenceRule): string {
  const { month, day } = getDateParts(rule.startDate);
  const weekdays = rule.byWeekday.map((weekday) => WEEKDAY_CODES[weekday]).join();
  const patternParts = {
    daily: {},
    weekdays: { BYDAY: WORKING_DAYS },
    weekly: { BYDAY: weekdays },
    monthly: { BYMONTHDAY: rule.byMonthDay ?? day },
    yearly: { BYMONTH: month, BYMONTHDAY: rule.byMonthDay ?? day },
    custom: {
      BYDAY: weekdays,
      BYSETPOS: rule.bySetPositions.join(),
      BYMONTHDAY: rule.byMonthDays.join(),
    },
  };
  return Object.entries({
    FREQ: FREQUENCIES[rule.rule],
    INTERVAL: rule.interval > 1 && rule.interval,
    ...patternParts[rule.rule],
    UNTIL: rule.until && toLocalDateTime(rule.until, rule.timeZone).date.replaceAll('-', ''),
    [FROM_COMPLETION]: rule.fromCompletion && 'TRUE',
  })
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';');
}
