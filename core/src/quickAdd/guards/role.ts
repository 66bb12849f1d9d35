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
import { isBoundary, isCapitalized, isListed, type Surroundings } from './surroundings';

/** Rejects "ask about Friday", "notes from 3 May" and "plan next week". */
export function isNotTopic({ lexemes, startIndex, previous }: Surroundings): boolean {
  const isPlanned = startIndex === 1 && isListed(lexemes[0], PLANNING_VERBS);
  const isStranded = previous?.text === 'to' && isListed(lexemes[startIndex - 2], STRANDING_VERBS);
  return !isPlanned && (isStranded || !isListed(previous, TOPIC_WORDS));
}

/** Rejects "the 9am train", "cancel 3pm meeting" and "type up 3 May minutes". */
export function isNotModifier(surroundings: Surroundings): boolean {
  const { lexemes, startIndex, previous, next } = surroundings;
  if (!previous?.startsWord) return true;
  if (ARTICLES.has(previous === lexemes[0] ? previous.text : previous.sourceText)) return false;
  if (isListed(lexemes[startIndex - 2], ARTICLES) && ADJECTIVE_PATTERN.test(previous.text))
    return false;
  if (endsClause(surroundings)) return true;
  if (isListed(previous, DETERMINERS) || previous.text.endsWith("'s")) return false;
  const followsFirstWord =
    previous === lexemes[0] || (previous === lexemes[1] && PARTICLES.has(previous.text));
  if (!followsFirstWord || followsEventNoun(surroundings)) return true;
  return (
    !isListed(lexemes[0], TASK_VERBS) &&
    (isBoundary(previous) || isCapitalized(next) || adjoinsSchedule(surroundings))
  );
}

/** Rejects "ask if Jo is free on Friday", where the date belongs to the embedded clause. */
export function isNotReported(surroundings: Surroundings): boolean {
  return !isListed(surroundings.previous, STATE_WORDS) || isInMainClause(surroundings);
}

/** Rejects "stuck on 12:00", which would strand its preposition, and accepts "check in 15:00". */
export function isNotPrepositionObject(surroundings: Surroundings): boolean {
  const { lexemes, startIndex, previous } = surroundings;
  return (
    !isListed(previous, STRANDED_WORDS) ||
    isListed(lexemes[startIndex - 2], PREPOSITIONAL_VERBS) ||
    adjoinsSchedule(surroundings)
  );
}

/** Rejects "work on Friday slides", where the preposition belongs to the verb. */
export function isNotVerbObject(surroundings: Surroundings): boolean {
  return !isListed(surroundings.previous, PREPOSITIONAL_VERBS) || endsClause(surroundings);
}
