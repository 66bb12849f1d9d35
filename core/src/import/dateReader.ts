import { localDateSchema, type RecurrenceRule } from '../model';
import { parseDatePhrase, type DatePhraseOptions, type ParsedSchedule } from '../quickAdd';
import type { AccountContext } from '../rows';
import type { DueFields } from '../tasks';
import { getDeadlineDueFields } from '../tasks/taskFields';
import {
  addMonths,
  fromLocalDateTime,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toEpochMs,
  toInstant,
  toLocalDateTime,
} from '../time';
import { expandYear, reorderNumericDate, type DateOrder } from './numericDates';

export type DateValue = {
  due: DueFields;
  recurrence: RecurrenceRule | null;
  /** The text has no year, so the result depends on the day of the import. */
  isAssumed: boolean;
};

/** `timeZone` applies to a time without an offset; the default is the account's zone. */
export type DateReader = (cell: string, timeZone?: string) => DateValue | null;

/** Notion writes North American zones as abbreviations, and all others as "GMT+2". */
const ZONE_OFFSET_HOURS: Record<string, number> = {
  Z: 0,
  UTC: 0,
  GMT: 0,
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
};

const ZONE_SUFFIX_PATTERN = new RegExp(
  `^(.*?:\\d\\d(?:\\.\\d+)?(?: ?[ap]m)?) ?\\(?(${Object.keys(ZONE_OFFSET_HOURS).join('|')})?(?:([+-])(\\d\\d?):?(\\d\\d)?)?\\)?$`,
  'i',
);
const ISO_PATTERN = /^(\d{4}-\d\d-\d\d)(?: ((?:[01]\d|2[0-3]):[0-5]\d))?$/;
const MONTH_DAY_PATTERN = /\d\/\d|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const MAX_CELL_LENGTH = 200;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';

/** A spreadsheet's day numbers for the years 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
const EPOCH_SERIAL_NUMBER = 25_569;

function splitZoneOffset(cell: string): { text: string; offsetMin: number | null } {
  const [, text = '', zoneName, sign, hours = 0, minutes = 0] =
    ZONE_SUFFIX_PATTERN.exec(cell) ?? [];
  // In "9:00-10:00" the suffix ends a range; only a full timestamp takes a bare offset.
  if (!zoneName && !(sign && /\dT\d|:\d\d:/.test(text))) return { text: cell, offsetMin: null };
  const zoneOffsetMin = (ZONE_OFFSET_HOURS[zoneName?.toUpperCase() ?? 'Z'] ?? 0) * 60;
  return {
    text,
    offsetMin: zoneOffsetMin + (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)),
  };
}

function formatSerialDate(text: string): string {
  const minuteCount = Math.round(
    (Number(text.replace(',', '.')) - EPOCH_SERIAL_NUMBER) * MINUTES_PER_DAY,
  );
  const { date, time } = toLocalDateTime(minuteCount * MINUTE_MS, 'UTC');
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Rewrites the spellings of programs and spreadsheets into those that people type. */
function normalizeSpelling(text: string, dateOrder: DateOrder): string {
  if (SERIAL_DATE_PATTERN.test(text)) return formatSerialDate(text);
  return reorderNumericDate(text, dateOrder)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(
      /\b(\d{4})[/.-](\d\d?)[/.-](\d\d?)(?:T|,? |$)/i,
      (_, year: string, month: string, day: string) =>
        `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')} `,
    )
    .replace(
      /^(\d\d?)-([a-z]{3,})(?:-(\d{4}|\d\d))?\b/i,
      (_, day: string, month: string, year?: string) =>
        `${day} ${month}${year ? ` ${expandYear(Number(year))}` : ''}`,
    )
    .replace(/(\d:\d\d):\d\d(?:\.\d+)?/, '$1')
    .trim();
}

function parseSchedule(text: string, options: DatePhraseOptions): ParsedSchedule | null {
  const [, dueDate, dueTime = null] = ISO_PATTERN.exec(text) ?? [];
  if (dueDate)
    return localDateSchema.safeParse(dueDate).success
      ? { dueDate, dueTime, recurrence: null }
      : null;
  return /^[\d.,]*$/.test(text) ? null : parseDatePhrase(text, options);
}

export function createDateReader(context: AccountContext, dateOrder: DateOrder): DateReader {
  const cache = new Map<string, DateValue | null>();
  const lastUpcomingDate = addMonths(context.today, 6);

  function parseCell(cell: string, timeZone: string): DateValue | null {
    const { text: localText, offsetMin } = splitZoneOffset(
      cell.normalize('NFKC').replace(/\s+/g, ' '),
    );
    const text = normalizeSpelling(localText, dateOrder);
    const schedule = parseSchedule(text, { now: context.now, timeZone, dateOrder });
    if (!schedule?.dueDate || schedule.dueDate < MIN_DATE || schedule.dueDate > MAX_DATE)
      return null;

    const { dueDate, dueTime: time, recurrence } = schedule;
    const isAssumed = !recurrence && !/\d{4}/.test(text);
    // Typed text means the next "4 Jan", but an export also holds overdue tasks: take the nearest.
    const isOverdue = isAssumed && dueDate > lastUpcomingDate && MONTH_DAY_PATTERN.test(text);
    const date = isOverdue ? addMonths(dueDate, -12) : dueDate;
    if (!time || offsetMin === null) {
      return { due: getDeadlineDueFields({ date, time }, timeZone), recurrence, isAssumed };
    }
    const dueAt = toInstant(
      toEpochMs(fromLocalDateTime(date, time, 'UTC')) - offsetMin * MINUTE_MS,
    );
    return { due: { dueAt, dueDate: null }, recurrence, isAssumed };
  }

  return (cell, timeZone = context.timeZone) => {
    if (!cell || cell.length > MAX_CELL_LENGTH) return null;
    const key = `${timeZone} ${cell}`;
    if (!cache.has(key)) cache.set(key, parseCell(cell, timeZone));
    return cache.get(key) ?? null;
  };
}
