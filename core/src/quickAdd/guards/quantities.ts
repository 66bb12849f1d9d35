// Guards against numbers that only look like a date or a time.
import { isSymbol } from '../grammar/tokenizer';
import {
  ARTICLES,
  CONNECTIVES,
  MEASURE_WORDS,
  NUMBER_JOINERS,
  NUMBER_LABELS,
  RATING_VERBS,
  SCALING_VERBS,
  SETTING_NOUNS,
  SETTING_VERBS,
  STREET_WORDS,
} from '../vocabulary/context';
import { isBoundary, isListed, NAME_LOOKAHEAD, type Surroundings } from './surroundings';

/** Rejects "ch. 3/4", "reduce the dose by 1/2" and "set the thermostat at 19". */
export function isNotQuantity({ lexemes, startIndex, followsPhrase }: Surroundings): boolean {
  if (followsPhrase) return true;
  const verb = lexemes[0];
  const noun = lexemes[startIndex - (isSymbol(lexemes[startIndex - 1], /[.:=]/) ? 2 : 1)];
  if (lexemes[startIndex]?.text === 'by') return !isListed(verb, SCALING_VERBS);
  if (lexemes[startIndex]?.kind === 'number') {
    // A label takes no article: "room 4/8", but "tidy the spare room 4/8".
    const hasArticle = [2, 3].some((offset) => isListed(lexemes[startIndex - offset], ARTICLES));
    return (hasArticle || !isListed(noun, NUMBER_LABELS)) && !isListed(verb, RATING_VERBS);
  }
  return !isListed(noun, SETTING_NOUNS) || !isListed(verb, SETTING_VERBS);
}

/** Rejects a number that counts the next word or starts an address: "at 9 Mill Lane". */
export function isNotCount({ lexemes, endIndex, next, precedesPhrase }: Surroundings): boolean {
  if (precedesPhrase || isBoundary(next)) return true;
  if (isListed(next, NUMBER_JOINERS)) return lexemes[endIndex + 1]?.kind !== 'number';
  if (isListed(next, CONNECTIVES)) return true;
  const following = lexemes.slice(endIndex, endIndex + NAME_LOOKAHEAD);
  return !isListed(next, MEASURE_WORDS) && !following.some((word) => isListed(word, STREET_WORDS));
}
