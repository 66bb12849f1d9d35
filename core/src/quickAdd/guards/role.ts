// Guards against date words that act as a noun or an adjective.
import {
  ADJECTIVE_PATTERN,
  ARTICLES,
  DETERMINERS,
  PARTICLES,
  PLANNING_VERBS,
  PREPOSITIONAL_VERBS,
  STATE_WORDS,
  STRANDED_WORDS,
  STRANDING_VERBS,
  TASK_VERBS,
  TOPIC_WORDS,
} from '../vocabulary/context';
import { adjoinsSchedule, endsClause, followsEventNoun, isInMainClause } from './position';
import { isBoundary, isCapitalized, isInVocabulary, type MatchContext } from './matchContext';

/** Rejects "ask about Friday", "notes from 3 May" and "plan next week". */
export function isNotTopic({ lexemes, startIndex, previous }: MatchContext): boolean {
  const isPlanned = startIndex === 1 && isInVocabulary(lexemes[0], PLANNING_VERBS);
  const isStranded =
    previous?.text === 'to' && isInVocabulary(lexemes[startIndex - 2], STRANDING_VERBS);
  return !isPlanned && (isStranded || !isInVocabulary(previous, TOPIC_WORDS));
}

/** Rejects "the 9am train", "cancel 3pm meeting" and "type up 3 May minutes". */
export function isNotModifier(matchContext: MatchContext): boolean {
  const { lexemes, startIndex, previous, next } = matchContext;
  if (!previous?.startsWord) return true;
  if (ARTICLES.has(previous === lexemes[0] ? previous.text : previous.sourceText)) return false;
  if (isInVocabulary(lexemes[startIndex - 2], ARTICLES) && ADJECTIVE_PATTERN.test(previous.text))
    return false;
  if (endsClause(matchContext)) return true;
  if (isInVocabulary(previous, DETERMINERS) || previous.text.endsWith("'s")) return false;
  const followsFirstWord =
    previous === lexemes[0] || (previous === lexemes[1] && PARTICLES.has(previous.text));
  if (!followsFirstWord || followsEventNoun(matchContext)) return true;
  return (
    !isInVocabulary(lexemes[0], TASK_VERBS) &&
    (isBoundary(previous) || isCapitalized(next) || adjoinsSchedule(matchContext))
  );
}

/** Rejects "ask if Jo is free on Friday", where the date belongs to the embedded clause. */
export function isNotReported(matchContext: MatchContext): boolean {
  return !isInVocabulary(matchContext.previous, STATE_WORDS) || isInMainClause(matchContext);
}

/** Rejects "stuck on 12:00", which would strand its preposition, and accepts "check in 15:00". */
export function isNotPrepositionObject(matchContext: MatchContext): boolean {
  const { lexemes, startIndex, previous } = matchContext;
  return (
    !isInVocabulary(previous, STRANDED_WORDS) ||
    isInVocabulary(lexemes[startIndex - 2], PREPOSITIONAL_VERBS) ||
    adjoinsSchedule(matchContext)
  );
}

/** Rejects "work on Friday slides", where the preposition belongs to the verb. */
export function isNotVerbObject(matchContext: MatchContext): boolean {
  return !isInVocabulary(matchContext.previous, PREPOSITIONAL_VERBS) || endsClause(matchContext);
}
