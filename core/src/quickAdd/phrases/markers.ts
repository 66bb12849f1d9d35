// Phrases that start with a symbol: `#project`, `@tag`, `+member` and `!priority`.
import { LIMITS } from '../../model';
import type { ParseContext } from '../grammar/context';
import { isNotModifier, isNotTopic } from '../grammar/guards';
import {
  matchAttached,
  matchDigits,
  matchLongest,
  matchSequence,
  matchVocabulary,
  type Match,
  type Matcher,
} from '../grammar/matchers';
import { definePhrase, type PhraseValue } from '../grammar/phrase';
import type { NamedEntity } from '../types';
import { PRIORITY_NAMES } from '../vocabulary/keywords';

const TAG_PATTERN = /^(?=.*\p{L})[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}_/'’&-]*[\p{L}\p{M}\p{N}])?$/u;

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

function findByName(entities: readonly NamedEntity[], name: string): NamedEntity | undefined {
  const normalizedName = normalizeName(name);
  const matches = entities.filter((entity) => normalizeName(entity.name) === normalizedName);
  return matches.find((entity) => entity.name === name) ?? matches[0];
}

/** A first name is enough when only one member has it. */
function findMember(members: readonly NamedEntity[], name: string): NamedEntity | undefined {
  const normalizedName = normalizeName(name);
  const matches = members.filter(
    (member) => normalizeName(member.name.split(' ')[0] ?? '') === normalizedName,
  );
  return findByName(members, name) ?? (matches.length === 1 ? matches[0] : undefined);
}

/** Matches `symbol` and the longest run of whole words after it that `resolveName` accepts. */
function matchMarker(
  symbol: string,
  resolveName: (name: string, context: ParseContext) => PhraseValue | undefined,
): Matcher<PhraseValue> {
  return {
    firstKeys: [symbol],
    match(context, index) {
      const { lexemes, text } = context;
      const first = lexemes[index + 1];
      if (lexemes[index]?.text !== symbol || !first?.isAttached) return null;
      let longest: Match<PhraseValue> | null = null;
      for (let lastIndex = index + 1; ; lastIndex++) {
        const last = lexemes[lastIndex];
        if (!last || last.kind === 'suppressed' || last.end - first.start > LIMITS.nameLength)
          return longest;
        if (!last.endsWord || (longest && last.kind === 'symbol' && !last.isAttached)) continue;
        const value = resolveName(text.slice(first.start, last.end), context);
        if (value) longest = { value, endIndex: lastIndex + 1 };
      }
    },
  };
}

/** Level 1 is the highest, which is priority 3. */
const PRIORITY_LEVEL = matchAttached(matchDigits(/^[1-3]$/, ([digit]) => 4 - Number(digit)));
const PRIORITY_NAME = matchAttached(matchVocabulary(PRIORITY_NAMES));

export const MARKER_PHRASES = [
  definePhrase(
    'project',
    matchMarker('#', (name, { options }) => {
      const project = findByName(options.projects, name);
      return project && { projectId: project.id };
    }),
  ),
  definePhrase(
    'assignee',
    matchMarker('+', (name, { options }) => {
      const member = findMember(options.members ?? [], name);
      return member && { assigneeId: member.id };
    }),
  ),
  definePhrase(
    'tag',
    matchMarker('@', (tag) => (TAG_PATTERN.test(tag) ? { tag } : undefined)),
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
  ),
];
