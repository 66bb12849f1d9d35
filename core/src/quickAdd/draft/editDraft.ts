// The edits that chips and pickers make to a draft.
import type { AccountContext } from '../../rows';
import { isScheduleType } from '../findPhrases';
import { createSuppressedPhrase } from '../suppression';
import type { QuickAddToken, QuickAddTokenType } from '../types';
import {
  EMPTY_DRAFT_VALUES,
  setDraftText,
  type DraftValues,
  type QuickAddDraft,
} from './draftState';
import { resolveDraft } from './resolveDraft';

export type DraftField = keyof DraftValues;

const TOKEN_TYPES: Partial<Record<DraftField, QuickAddTokenType>> = {
  dueDate: 'date',
  dueTime: 'time',
  recurrence: 'recurrence',
  projectId: 'project',
  assigneeId: 'assignee',
  priority: 'priority',
  tags: 'tag',
  estimateMin: 'estimate',
  reminderOffsetMin: 'reminder',
};

const PARSED_FIELDS = Object.keys(TOKEN_TYPES) as DraftField[];

/** Returns the tokens that state `field` or, if there are none, those that it follows from. */
function findSourceTokens(tokens: readonly QuickAddToken[], field: DraftField): QuickAddToken[] {
  const type = TOKEN_TYPES[field];
  if (!type) return [];
  const candidates = [
    tokens.filter((token) => token.type === type),
    tokens.filter((token) => token.impliedTypes.includes(type)),
    tokens.filter((token) => type === 'date' && token.type === 'recurrence'),
  ];
  return candidates.find((sourceTokens) => sourceTokens.length > 0) ?? [];
}

function suppressTokens(draft: QuickAddDraft, tokens: readonly QuickAddToken[]): QuickAddDraft {
  const phrases = tokens.map((token) => createSuppressedPhrase(draft.text, token));
  return { ...draft, suppressedPhrases: [...draft.suppressedPhrases, ...phrases] };
}

/** Keeps in the title the phrases that are parsed only because a competing one was deleted. */
function suppressNewTokens(
  context: AccountContext,
  draft: QuickAddDraft,
  knownTokens: readonly QuickAddToken[],
): QuickAddDraft {
  const knownTexts = [...knownTokens, ...draft.suppressedPhrases].map(({ text }) => text);
  const newTokens = resolveDraft(context, draft).valueTokens.filter(
    ({ text }) => !knownTexts.includes(text),
  );
  return newTokens.length > 0
    ? suppressNewTokens(context, suppressTokens(draft, newTokens), knownTokens)
    : draft;
}

/** Also deletes the comma or brackets that introduce or enclose a token. */
function deleteTokens(draft: QuickAddDraft, tokens: readonly QuickAddToken[]): QuickAddDraft {
  const text = tokens.reduceRight((current, { start, end }) => {
    const margin = current[start - 1] === '(' && current[end] === ')' ? 1 : 0;
    const textBefore = current.slice(0, start - margin).replace(/,? ?$/, '');
    return `${textBefore}${current.slice(end + margin) || ' '}`;
  }, draft.text);
  return tokens.length > 0 ? setDraftText(draft, text.trimStart()) : draft;
}

function addPickedValues(draft: QuickAddDraft, values: Partial<DraftValues>): QuickAddDraft {
  return { ...draft, pickedValues: { ...draft.pickedValues, ...values } };
}

/** Removes a chip. Its words, if it has any, return to the title. */
export function removeDraftValue(
  context: AccountContext,
  draft: QuickAddDraft,
  field: DraftField,
): QuickAddDraft {
  const sourceTokens = findSourceTokens(resolveDraft(context, draft).valueTokens, field);
  // A default applies again once the phrase that overrode it is suppressed.
  const defaults = sourceTokens.length > 0 ? draft.defaults : {};
  return addPickedValues(suppressTokens(draft, sourceTokens), {
    [field]: defaults[field] ?? EMPTY_DRAFT_VALUES[field],
    ...(field === 'recurrence' && sourceTokens.length === 0 && { isHabit: false }),
    ...(field === 'dueDate' &&
      sourceTokens.length === 0 && {
        dueTime: null,
        recurrence: null,
        isHabit: false,
        reminderOffsetMin: null,
      }),
  });
}

export function removeDraftTag(
  context: AccountContext,
  draft: QuickAddDraft,
  tag: string,
): QuickAddDraft {
  const sourceTokens = findSourceTokens(resolveDraft(context, draft).valueTokens, 'tags').filter(
    ({ text }) => text.slice(1).toLowerCase() === tag.toLowerCase(),
  );
  return addPickedValues(suppressTokens(draft, sourceTokens), {
    tags: draft.pickedValues.tags?.filter((other) => other !== tag) ?? [],
  });
}

/**
 * Applies the result of a picker. The phrases that it replaces leave the text, and every other value
 * that they supplied stays as a picked value.
 */
export function pickDraftValues(
  context: AccountContext,
  draft: QuickAddDraft,
  pickedValues: Partial<DraftValues>,
): QuickAddDraft {
  const { values, valueTokens } = resolveDraft(context, draft);
  const sourceTokens = PARSED_FIELDS.filter((field) => field in pickedValues).flatMap((field) =>
    findSourceTokens(valueTokens, field),
  );
  // A date, time, recurrence and reminder are resolved together, so they leave the text together.
  const replacesSchedule = sourceTokens.some(({ type }) => isScheduleType(type));
  const deletedTokens = valueTokens.filter(
    (token) =>
      sourceTokens.includes(token) ||
      (replacesSchedule && (isScheduleType(token.type) || token.type === 'reminder')),
  );
  const retainedEntries = PARSED_FIELDS.filter((field) =>
    findSourceTokens(valueTokens, field).some((token) => deletedTokens.includes(token)),
  ).map((field) => [field, values[field]]);
  const nextDraft = addPickedValues(deleteTokens(draft, deletedTokens), {
    ...Object.fromEntries(retainedEntries),
    ...pickedValues,
  });

  if (deletedTokens.length === 0) return nextDraft;

  // A remaining phrase can now supply a picked field: without "for 30m", "2-3pm" sets the estimate.
  const remainingTokens = valueTokens.filter((token) => !deletedTokens.includes(token));
  return pickDraftValues(
    context,
    suppressNewTokens(context, nextDraft, remainingTokens),
    pickedValues,
  );
}
