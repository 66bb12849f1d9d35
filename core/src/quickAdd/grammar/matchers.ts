// Parser combinators over lexemes. Matching is greedy and a sequence never backtracks.
import type { ParseContext } from './context';
import type { Lexeme } from './tokenizer';

/** `endIndex` is the index of the first lexeme after the match. */
export type Match<Value> = { value: Value; endIndex: number };

export type Matcher<Value> = {
  /** The lexemes that a match can start with; `matchLongest` dispatches on them. */
  firstKeys: readonly string[];
  isOptional?: boolean;
  match: (context: ParseContext, index: number) => Match<Value> | null;
};

/** Each key lists synonyms, separated by `|`. */
export type Vocabulary<Value> = Readonly<Record<string, Value>>;

/** A string lists words that yield no value; a final `?` makes them optional: `'on|by?'`. */
type Part = string | Matcher<unknown>;

type PartValues<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First extends Matcher<infer Value>
    ? [Value, ...PartValues<Rest>]
    : PartValues<Rest>
  : [];

const NUMBER_KEY = '<number>';
/** Bounds the lookahead of `matchList`, which keeps parsing linear in the input length. */
const MAX_LIST_LENGTH = 31;

const compiledParts = new Map<string, Matcher<unknown>>();

export function groupByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(getKeys(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** Matches the longest synonym in `vocabulary`. */
export function matchVocabulary<Value>(vocabulary: Vocabulary<Value>): Matcher<Value> {
  const entries = Object.entries(vocabulary)
    .flatMap(([synonyms, value]) =>
      synonyms.split('|').map((synonym) => ({ words: synonym.match(/[a-z']+|\S/g) ?? [], value })),
    )
    .sort((left, right) => right.words.length - left.words.length);
  const entriesByWord = groupByKeys(entries, ({ words }) => words.slice(0, 1));
  return {
    firstKeys: [...entriesByWord.keys()].map((word) => (/^\d/.test(word) ? NUMBER_KEY : word)),
    match({ lexemes }, index) {
      const entry = entriesByWord
        .get(lexemes[index]?.text ?? '')
        ?.find(
          ({ words }) =>
            words.length === 1 ||
            words.every((word, offset) => lexemes[index + offset]?.text === word),
        );
      return entry ? { value: entry.value, endIndex: index + entry.words.length } : null;
    },
  };
}

export function matchWords(synonyms: string): Matcher<true> {
  return matchVocabulary({ [synonyms]: true });
}

/** Matches a number lexeme against `pattern`. `convert` rejects it by returning `null`. */
export function matchDigits<Value>(
  pattern: RegExp,
  convert: (groups: RegExpExecArray, context: ParseContext) => Value | null,
): Matcher<Value> {
  return {
    firstKeys: [NUMBER_KEY],
    match(context, index) {
      const lexeme = context.lexemes[index];
      const groups = lexeme?.kind === 'number' ? pattern.exec(lexeme.text) : null;
      const value = groups && convert(groups, context);
      return value === null ? null : { value, endIndex: index + 1 };
    },
  };
}

/** Marks a part that `matchSequence` can skip. */
export function matchOptional<Value>(matcher: Matcher<Value>): Matcher<Value | undefined> {
  return { ...matcher, isOptional: true };
}

function compilePart(part: Part): Matcher<unknown> {
  if (typeof part !== 'string') return part;
  const matcher =
    compiledParts.get(part) ??
    (part.endsWith('?') ? matchOptional(matchWords(part.slice(0, -1))) : matchWords(part));
  compiledParts.set(part, matcher);
  return matcher;
}

/** Matches `parts` in order. `convert` rejects their values by returning `null`. */
export function matchSequence<const Parts extends readonly Part[], Value>(
  parts: Parts,
  convert: (values: PartValues<Parts>, context: ParseContext) => Value | null,
): Matcher<Value> {
  const matchers = parts.map(compilePart);
  const firstRequiredIndex = matchers.findIndex((matcher) => !matcher.isOptional);
  return {
    firstKeys: matchers.slice(0, firstRequiredIndex + 1).flatMap((matcher) => matcher.firstKeys),
    match(context, index) {
      const values: unknown[] = [];
      let endIndex = index;
      for (let partIndex = 0; partIndex < matchers.length; partIndex++) {
        const matcher = matchers[partIndex];
        const match = matcher?.match(context, endIndex);
        if (match) endIndex = match.endIndex;
        else if (!matcher?.isOptional) return null;
        if (typeof parts[partIndex] !== 'string') values.push(match?.value);
      }
      const value = convert(values as PartValues<Parts>, context);
      return value === null ? null : { value, endIndex };
    },
  };
}

/** Reuses the last result of a matcher that many rules try at the same lexeme. */
export function memoizeMatcher<Value>(matcher: Matcher<Value>): Matcher<Value> {
  let lastLexeme: Lexeme | undefined;
  let lastMatch: Match<Value> | null = null;
  return {
    firstKeys: matcher.firstKeys,
    match(context, index) {
      if (context.lexemes[index] !== lastLexeme) {
        lastMatch = matcher.match(context, index);
        lastLexeme = context.lexemes[index];
      }
      return lastMatch;
    },
  };
}

/** Matches the alternative that consumes the most lexemes; the first one wins a tie. */
export function matchLongest<Value>(...alternatives: Matcher<Value>[]): Matcher<Value> {
  const alternativesByKey = groupByKeys(alternatives, (matcher) => matcher.firstKeys);
  return memoizeMatcher({
    firstKeys: [...alternativesByKey.keys()],
    match(context, index) {
      const lexeme = context.lexemes[index];

      const matchers =
        lexeme && alternativesByKey.get(lexeme.kind === 'number' ? NUMBER_KEY : lexeme.text);
      if (!matchers) return null;
      return matchers.reduce<Match<Value> | null>((longest, matcher) => {
        const match = matcher.match(context, index);
        return match && match.endIndex > (longest?.endIndex ?? index) ? match : longest;
      }, null);
    },
  });
}

/** Matches one or more of `item`, with `separators` between them. */
export function matchList<Value>(item: Matcher<Value>, separators: string): Matcher<Value[]> {
  const separator = compilePart(separators);
  return {
    firstKeys: item.firstKeys,
    match(context, index) {
      const values: Value[] = [];
      let endIndex = index;
      let match = item.match(context, index);
      while (match && values.length < MAX_LIST_LENGTH) {
        values.push(match.value);
        endIndex = match.endIndex;
        const separatorMatch = separator.match(context, endIndex);
        if (!separatorMatch && !separator.isOptional) break;
        match = item.match(context, separatorMatch?.endIndex ?? endIndex);
      }
      return values.length > 0 ? { value: values, endIndex } : null;
    },
  };
}

/** Keeps a match of `matcher` only if `predicate` accepts its position. */
export function filterMatch<Value>(
  matcher: Matcher<Value>,
  predicate: (lexemes: readonly Lexeme[], startIndex: number, endIndex: number) => boolean,
): Matcher<Value> {
  return {
    firstKeys: matcher.firstKeys,
    match(context, index) {
      const match = matcher.match(context, index);
      return match && predicate(context.lexemes, index, match.endIndex) ? match : null;
    },
  };
}

/** Negative lookahead. */
export function matchUnlessFollowed<Value>(
  matcher: Matcher<Value>,
  follower: Matcher<unknown>,
): Matcher<Value> {
  return {
    firstKeys: matcher.firstKeys,
    match(context, index) {
      const match = matcher.match(context, index);
      return match && !follower.match(context, match.endIndex) ? match : null;
    },
  };
}

/** Requires that no whitespace precedes the match, as for the `30` of `1h30`. */
export function matchAttached<Value>(matcher: Matcher<Value>): Matcher<Value> {
  return filterMatch(matcher, (lexemes, startIndex) => lexemes[startIndex]?.isAttached === true);
}

/** Requires that the match ends where a word ends, unlike the `5` of `5kg`. */
export function matchWholeWord<Value>(matcher: Matcher<Value>): Matcher<Value> {
  return filterMatch(matcher, (lexemes, _, endIndex) => lexemes[endIndex - 1]?.endsWord === true);
}
