import type { RecurrenceRule } from '../../model';
import type { LocalDate } from '../../time';
import type { Guard } from '../guards';
import type { QuickAddTokenType } from '../types';
import type { DayPart, Period } from '../vocabulary/calendar';
import type { Matcher } from './matchers';

export type DateValue = {
  date: LocalDate;
  /** The period after which the same words name another date: one week for `Friday`. */
  cycle?: 'week' | 'month' | 'year';
  /** The words name a calendar date, to which `dayStartHour` does not apply. */
  isAbsolute?: boolean;
};

export type ClockTime = {
  minuteOfDay: number;
  /** The text does not say whether the time is am or pm. */
  isAmbiguous: boolean;
};

/** The part of a recurrence rule that does not depend on its start date. */
export type Frequency = Pick<RecurrenceRule, 'rule' | 'interval'> &
  Partial<Pick<RecurrenceRule, 'byWeekday' | 'byMonthDay' | 'byMonthDays' | 'bySetPositions'>> & {
    /** The month, 1 to 12, of the first occurrence. */
    month?: number;
  };

/** What one phrase says. The values of all phrases in a text merge into one. */
export type PhraseValue = {
  due?: DateValue;
  time?: ClockTime;
  dayPart?: DayPart;
  frequency?: Frequency;
  weekdays?: number[];
  excludedWeekdays?: number[];
  until?: DateValue;
  repeatPeriod?: Period;
  repeatCount?: number;
  fromCompletion?: boolean;
  estimateMin?: number;
  /** The length of a time range; `estimateMin` takes precedence. */
  rangeMin?: number;
  hasReminder?: boolean;
  reminderOffsetMin?: number;
  reminderTime?: ClockTime;
  projectId?: string;
  assigneeId?: string;
  priority?: number;
  tag?: string;
};

export type Phrase = {
  /** A `text` phrase stays in the title, and no rule matches inside it. */
  type: QuickAddTokenType | 'text';
  value: PhraseValue;
  guards: readonly Guard[];
  startIndex: number;
  endIndex: number;
};

/** A match of `matcher` is a phrase of `type` where all `guards` accept its `MatchContext`. */
export function definePhrase(
  type: Phrase['type'],
  matcher: Matcher<PhraseValue>,
  ...guards: Guard[]
): Matcher<Phrase> {
  return {
    firstKeys: matcher.firstKeys,
    match(context, startIndex) {
      const match = matcher.match(context, startIndex);
      if (!match || !context.lexemes[match.endIndex - 1]?.endsWord) return null;
      const { value, endIndex } = match;
      return { value: { type, value, guards, startIndex, endIndex }, endIndex };
    },
  };
}
