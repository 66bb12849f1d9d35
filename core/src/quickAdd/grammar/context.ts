import { getLogicalDate, toLocalDateTime, type LocalDate, type LocalDateTime } from '../../time';
import { locateSuppressedPhrases } from '../suppression';
import type { QuickAddOptions } from '../types';
import { tokenizeText, type Lexeme } from './tokenizer';

export type ParseContext = {
  text: string;
  lexemes: readonly Lexeme[];
  options: QuickAddOptions;
  /** The logical date, which is before `wallClock.date` between midnight and `dayStartHour`. */
  today: LocalDate;
  wallClock: LocalDateTime;
};

export function createParseContext(text: string, options: QuickAddOptions): ParseContext {
  const { now, timeZone, dayStartHour = 0, suppressedPhrases = [] } = options;
  return {
    text,
    lexemes: tokenizeText(text, locateSuppressedPhrases(text, suppressedPhrases)),
    options,
    today: getLogicalDate(now, timeZone, dayStartHour),
    wallClock: toLocalDateTime(now, timeZone),
  };
}
