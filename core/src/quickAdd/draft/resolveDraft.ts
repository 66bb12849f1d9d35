import type { AccountContext } from '../../rows';
import { joinParagraphs } from '../../tasks/taskFields';
import { MINUTE_MS, toEpochMs, toInstant, type Instant } from '../../time';
import { parseAccountText } from '../parseAccountText';
import { createSuppressedPhrase, locateSuppressedPhrases } from '../suppression';
import type { QuickAddResult, QuickAddToken, TextRange } from '../types';
import { EMPTY_LINE, hasSeveralLines, splitDraftLines, type DraftLine } from './draftLines';
import { EMPTY_DRAFT_VALUES, type DraftValues, type QuickAddDraft } from './draftState';
import { mergeValues, type DraftTask } from './mergeValues';

export type ResolvedDraft = {
  /** What saving creates. */
  tasks: DraftTask[];
  /** The phrases of every line, with offsets in the draft's text. */
  tokens: QuickAddToken[];
  /** What the chips show: the values of the only task, or those that several tasks start from. */
  values: DraftValues;
  /** The tokens that supply `values`. */
  valueTokens: QuickAddToken[];
  isMultiline: boolean;
};

function shiftRange<T extends TextRange>(range: T, offset: number): T {
  return { ...range, start: range.start + offset, end: range.end + offset };
}

function getBaseValues({ defaults, pickedValues }: QuickAddDraft): DraftValues {
  return { ...EMPTY_DRAFT_VALUES, ...defaults, ...pickedValues };
}

function parseLine(context: AccountContext, draft: QuickAddDraft, line: DraftLine): QuickAddResult {
  const suppressedPhrases = locateSuppressedPhrases(draft.text, draft.suppressedPhrases)
    .map((range) => shiftRange(range, -line.start))
    .filter(({ start, end }) => start >= 0 && end <= line.text.length)
    .map((range) => createSuppressedPhrase(line.text, range));
  const { projectId } = getBaseValues(draft);
  const parsed = parseAccountText(context, line.text, { projectId, suppressedPhrases });
  return { ...parsed, tokens: parsed.tokens.map((token) => shiftRange(token, line.start)) };
}

/** Returns the end of the time block of `task`, which is where the next task's block starts. */
export function getDraftBlockEnd({ settings }: AccountContext, task: DraftValues): Instant | null {
  const durationMin = task.estimateMin ?? settings.defaultEstimateMin;
  return task.scheduledStart && toInstant(toEpochMs(task.scheduledStart) + durationMin * MINUTE_MS);
}

export function resolveDraft(context: AccountContext, draft: QuickAddDraft): ResolvedDraft {
  const lines = splitDraftLines(draft);
  const baseValues = getBaseValues(draft);
  const emptyResult = parseLine(context, draft, EMPTY_LINE);
  const tasks: DraftTask[] = [];
  const tokens: QuickAddToken[] = [];
  let { scheduledStart } = baseValues;

  for (const line of lines) {
    const result = parseLine(context, draft, line);
    // In a list, a line such as "Monday" is kept as a title instead of blocking the other lines.
    const parsed =
      lines.length > 1 && !result.title ? { ...emptyResult, title: line.text } : result;
    const values = mergeValues(context, parsed, { ...baseValues, scheduledStart });
    tasks.push({
      ...values,
      title: parsed.title,
      notes: joinParagraphs([line.notes, tasks.length === 0 ? draft.notes : '']),
      subtasks: line.subtasks,
      status: line.done ? 'done' : values.status,
    });
    tokens.push(...parsed.tokens);
    scheduledStart = getDraftBlockEnd(context, values) ?? scheduledStart;
  }

  const onlyTask = tasks.length === 1 ? tasks[0] : undefined;
  return {
    tasks,
    tokens,
    values: onlyTask ?? mergeValues(context, emptyResult, baseValues),
    valueTokens: onlyTask ? tokens : [],
    isMultiline: hasSeveralLines(draft.text),
  };
}
