// Phrases that start with a symbol: `#project`, `@tag`, `+member` and `!priority`.
import { LIMITS } from '../../model';
import {
  groupByKeys,
  matchAttached,
  matchDigits,
  matchLongest,
  matchSequence,
  matchVocabulary,
  type Match,
  type Matcher,
} from '../grammar/matchers';
import { definePhrase, type PhraseValue } from '../grammar/phrase';
import {
  endsClause,
  isNotModifier,
  isNotTopic,
  precedesVerb,
  requireAnyGuard,
  type MatchContext,
} from '../guards';
import type { NamedEntity, QuickAddOptions } from '../types';
import { PRIORITY_NAMES } from '../vocabulary/keywords';

type NameResolver = (name: string) => PhraseValue | undefined;

/** Contains a letter, and is not a pixel density such as `2x`. */
const TAG_PATTERN =
  /^(?!\dx$)(?=.*\p{L})[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}_/'’&-]*[\p{L}\p{M}\p{N}])?$/u;

/** An emoji after a name belongs to the title unless the name ends with it. */
const SYMBOL_SUFFIX = /\s[^\p{L}\p{N}]+$/u;

/** Ignores case, Latin accents, emoji and word separators, so `#cafe-list` finds "☕ Café List". */
function normalizeName(name: string): string {
  const lowerCaseName = name.toLowerCase().normalize('NFD');
  return (
    lowerCaseName.replace(
      /[\u0300-\u036f]|\uFE0F|\u200D|[\s_'’\p{Extended_Pictographic}-]/gu,
      '',
    ) || lowerCaseName
  );
}

function createNameLookup(entities: readonly NamedEntity[]): (name: string) => NamedEntity[] {
  const entitiesByName = groupByKeys(entities, (entity) => [normalizeName(entity.name)]);
  return (name) => {
    const suffix = SYMBOL_SUFFIX.exec(name)?.[0] ?? '';
    return (
      entitiesByName.get(normalizeName(name))?.filter((entity) => entity.name.endsWith(suffix)) ??
      []
    );
  };
}

function createProjectResolver({ projects }: QuickAddOptions): NameResolver {
  const listByName = createNameLookup(projects);
  return (name) => {
    const matches = listByName(name);
    const project = matches.find((match) => match.name === name) ?? matches[0];
    return project && { projectId: project.id };
  };
}

/** A first name is enough when only one member has it. A default name can be `sam.okafor`. */
function createMemberResolver({ members = [] }: QuickAddOptions): NameResolver {
  const listByName = createNameLookup(members);
  const listByFirstName = createNameLookup(
    members.map(({ id, name }) => ({ id, name: name.replace(/[ ._].*/, '') })),
  );
  return (name) => {
    const firstNameMatches = listByFirstName(name);
    const member =
      listByName(name)[0] ?? (firstNameMatches.length === 1 ? firstNameMatches[0] : undefined);
    return member && { assigneeId: member.id };
  };
}

export function isTagWord(tag: string): boolean {
  return tag.length <= LIMITS.tagLength && TAG_PATTERN.test(tag);
}

function resolveTag(tag: string): PhraseValue | undefined {
  return isTagWord(tag) ? { tag } : undefined;
}

/** Matches `symbol` and the longest run of whole words after it that the resolver accepts. */
function matchMarker(
  symbol: string,
  createResolver: (options: QuickAddOptions) => NameResolver,
): Matcher<PhraseValue> {
  return {
    firstKeys: [symbol],
    match(context, index) {
      const { lexemes, text } = context;
      const first = lexemes[index + 1];
      if (lexemes[index]?.text !== symbol || !first?.isAttached) return null;
      const resolveName = createResolver(context.options);
      let longest: Match<PhraseValue> | null = null;
      for (let lastIndex = index + 1; ; lastIndex++) {
        const last = lexemes[lastIndex];
        if (!last || last.kind === 'suppressed' || last.end - first.start > LIMITS.nameLength)
          return longest;
        if (!last.endsWord) continue;
        const value = resolveName(text.slice(first.start, last.end));
        if (value) longest = { value, endIndex: lastIndex + 1 };
      }
    },
  };
}

/** Accepts "p1 expense report" and rejects "P1 incident report". */
function isLowerCasePrefix({ lexemes, startIndex }: MatchContext): boolean {
  return startIndex === 0 && lexemes[0]?.sourceText === 'p';
}

/** Level 1 is the highest, which is priority 3. */
const PRIORITY_LEVEL = matchAttached(matchDigits(/^[1-3]$/, ([digit]) => 4 - Number(digit)));
const PRIORITY_NAME = matchAttached(matchVocabulary(PRIORITY_NAMES));

export const MARKER_PHRASES = [
  definePhrase('project', matchMarker('#', createProjectResolver)),
  definePhrase('assignee', matchMarker('+', createMemberResolver)),
  definePhrase(
    'tag',
    matchMarker('@', () => resolveTag),
  ),
  definePhrase(
    'priority',
    matchSequence(['!|!p', matchLongest(PRIORITY_LEVEL, PRIORITY_NAME)], ([priority]) => ({
      priority,
    })),
  ),
  definePhrase(
    'priority',
    matchSequence(['p', PRIORITY_LEVEL], ([priority]) => ({ priority })),
    isNotTopic,
    isNotModifier,
    requireAnyGuard(endsClause, precedesVerb, isLowerCasePrefix),
  ),
];
