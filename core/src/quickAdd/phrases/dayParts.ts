import { matchLongest, matchSequence, matchVocabulary, matchWholeWord } from '../grammar/matchers';
import {
  DAY_PARTS,
  LEADING_DAY_PARTS,
  PLURAL_DAY_PARTS,
  TRAILING_DAY_PARTS,
} from '../vocabulary/calendar';

/** `morning` */
export const DAY_PART = matchVocabulary(DAY_PARTS);

/** `mornings` */
export const PLURAL_DAY_PART = matchVocabulary(PLURAL_DAY_PARTS);

/** `in the morning`, `at night` */
export const ADVERBIAL_DAY_PART = matchSequence(['in the|at', DAY_PART], ([dayPart]) => dayPart);

/** The start of `first thing Monday` and `the evening of 3 May`. */
export const DAY_PART_BEFORE_DATE = matchLongest(
  matchSequence(['the?', matchVocabulary(LEADING_DAY_PARTS), 'on?'], ([dayPart]) => dayPart),
  matchSequence(['the', DAY_PART, 'of'], ([dayPart]) => dayPart),
);

/** The end of `Monday morning`, `tomorrow pm` and `Friday by end of day`. */
export const DAY_PART_AFTER_DATE = matchWholeWord(
  matchLongest(
    matchSequence(['early|late?', DAY_PART], ([dayPart]) => dayPart),
    ADVERBIAL_DAY_PART,
    matchVocabulary(TRAILING_DAY_PARTS),
    matchSequence(['by?', matchVocabulary(LEADING_DAY_PARTS)], ([dayPart]) => dayPart),
  ),
);
