import { LIMITS } from '../../model';
import { getTargetProject } from '../../projects';
import { listProjects, type AccountContext } from '../../rows';
import { foldText } from '../../search';
import { listTags } from '../../tasks';
import type { CaretMarker } from '../caretMarker';
import { listAssignableMembers } from '../parseAccountText';
import { isTagWord } from '../phrases/markers';
import type { NamedEntity } from '../types';
import type { ResolvedDraft } from './resolveDraft';

export type MarkerSuggestion = NamedEntity & { colour?: string };

export type MarkerSuggestions = {
  matches: MarkerSuggestion[];
  /** The match that Enter inserts. A marker that is already parsed has none. */
  defaultMatch: MarkerSuggestion | null;
  newProjectName: string | null;
};

const MAX_SUGGESTIONS = 12;

function listCandidates(
  context: AccountContext,
  type: CaretMarker['type'],
  { values }: ResolvedDraft,
): readonly MarkerSuggestion[] {
  switch (type) {
    case 'project':
      return listProjects(context.rows);
    case 'assignee':
      return listAssignableMembers(getTargetProject(context, values.projectId));
    case 'tag':
      return listTags(context.rows)
        .filter((tag) => isTagWord(tag) && !values.tags.includes(tag))
        .map((tag) => ({ id: tag, name: tag }));
  }
}

/** Names that start with the query come first, then names that contain it. */
export function listMarkerSuggestions(
  context: AccountContext,
  marker: CaretMarker,
  resolvedDraft: ResolvedDraft,
): MarkerSuggestions {
  const query = foldText(marker.query);
  const isParsed = resolvedDraft.tokens.some(
    ({ start, end }) => start <= marker.start && marker.start < end,
  );
  const candidates = listCandidates(context, marker.type, resolvedDraft).filter(
    ({ name }) => !isParsed || name.toLowerCase() !== marker.query.toLowerCase(),
  );
  const prefixMatches = candidates.filter(({ name }) => foldText(name).startsWith(query));
  const otherMatches = candidates.filter(({ name }) => foldText(name).indexOf(query) > 0);
  // "#1" and "+44" are usually title text.
  const isPartialName = !isParsed && /^\p{L}/u.test(query);
  const canCreateProject =
    marker.type === 'project' && isPartialName && query.length <= LIMITS.nameLength;
  return {
    matches: [...prefixMatches, ...otherMatches].slice(0, MAX_SUGGESTIONS),
    defaultMatch: isPartialName ? (prefixMatches[0] ?? null) : null,
    newProjectName: canCreateProject && prefixMatches.length === 0 ? marker.query : null,
  };
}
