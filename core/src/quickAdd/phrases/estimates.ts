import { LIMITS } from '../../model';
import { matchSequence } from '../grammar/matchers';
import { definePhrase } from '../grammar/phrase';
import {
  endsClause,
  followsBoundary,
  isCapitalized,
  isNotModifier,
  isNotPrepositionObject,
  isNotTopic,
  precedesBoundary,
  requireAnyGuard,
  type MatchContext,
} from '../guards';
import { APPROXIMATION_WORDS, ESTIMATE_WORDS } from '../vocabulary/keywords';
import { DURATION } from './durations';
import { matchInRange } from './numbers';

const ESTIMATE = matchSequence(
  [`${APPROXIMATION_WORDS}?`, matchInRange(DURATION, 1, LIMITS.estimateMin)],
  ([estimateMin]) => ({ estimateMin }),
);

/** Accepts `45 min` and `2h`; rejects `5m` (a length), `24h`, `60 Minutes` and `every 5 min`. */
function isShorthand({ lexemes, startIndex, previous }: MatchContext): boolean {
  const [amount, unit] = lexemes.slice(startIndex, startIndex + 2);
  if (amount?.kind !== 'number' || !unit) return false;
  if (isCapitalized(unit) || previous?.text === 'every') return false;
  const isShortHourUnit = unit.text.startsWith(unit.isAttached ? 'h' : 'hr');
  return unit.text.startsWith('min') || (isShortHourUnit && Number(amount.text) < 12);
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
    requireAnyGuard(endsClause, followsBoundary),
  ),
  // (30 minutes), 45min
  definePhrase(
    'estimate',
    ESTIMATE,
    isNotTopic,
    isNotModifier,
    isNotPrepositionObject,
    precedesBoundary,
    requireAnyGuard(followsBoundary, isShorthand),
  ),
];
