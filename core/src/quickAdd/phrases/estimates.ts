import { LIMITS } from '../../model';
import { matchSequence } from '../grammar/matchers';
import { definePhrase } from '../grammar/phrase';
import {
  endsClause,
  followsBoundary,
  isNotModifier,
  isNotTopic,
  precedesBoundary,
  requireAny,
  type Surroundings,
} from '../guards';
import { APPROXIMATION_WORDS, ESTIMATE_WORDS } from '../vocabulary/keywords';
import { DURATION } from './durations';
import { matchInRange } from './numbers';

const ESTIMATE = matchSequence(
  [`${APPROXIMATION_WORDS}?`, matchInRange(DURATION, 1, LIMITS.estimateMin)],
  ([estimateMin]) => ({ estimateMin }),
);

/** Accepts `45min` and `2h`, and rejects `5m`, which can be a length, and `24h`. */
function isShorthand({ lexemes, startIndex }: Surroundings): boolean {
  const unit = lexemes[startIndex + 1];
  if (!unit?.isAttached) return false;
  return (
    unit.text.startsWith('min') ||
    (unit.text.startsWith('h') && Number(lexemes[startIndex]?.text) < 12)
  );
}

export const ESTIMATE_PHRASES = [
  // ~1h30
  definePhrase(
    'estimate',
    matchSequence(['~', ESTIMATE], ([value]) => value),
  ),
  // for 30 minutes
  definePhrase(
    'estimate',
    matchSequence([ESTIMATE_WORDS, ESTIMATE], ([value]) => value),
    requireAny(endsClause, followsBoundary),
  ),
  // (30 minutes), 45min
  definePhrase(
    'estimate',
    ESTIMATE,
    isNotTopic,
    isNotModifier,
    precedesBoundary,
    requireAny(followsBoundary, isShorthand),
  ),
];
