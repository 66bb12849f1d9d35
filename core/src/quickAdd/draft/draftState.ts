import type { TaskStatus } from '../../model';
import type { Instant, LocalDate } from '../../time';
import type { QuickAddDefaults, QuickAddResult, SuppressedPhrase } from '../types';

/** The task fields that Quick add shows as chips. */
export type DraftValues = Omit<QuickAddResult, 'title' | 'tokens' | 'reminderOffsetMin'> & {
  /** `null` applies the default reminder, and `[]` turns it off. */
  reminderOffsetMin: number | [] | null;
  plannedDate: LocalDate | null;
  scheduledStart: Instant | null;
  status: TaskStatus;
  isHabit: boolean;
};

/** Plain JSON. A value from `text` overrides one in `pickedValues`, which overrides `defaults`. */
export type QuickAddDraft = {
  text: string;
  notes: string;
  suppressedPhrases: SuppressedPhrase[];
  pickedValues: Partial<DraftValues>;
  defaults: Partial<DraftValues>;
  /** `notes` makes one task from the first line, with the other lines as its notes. */
  lineMode: 'tasks' | 'notes';
  /** The unsaved draft that text from a caller displaced. It is restored once this one is empty. */
  previousDraft: QuickAddDraft | null;
};

export const EMPTY_DRAFT_VALUES: DraftValues = {
  dueDate: null,
  dueTime: null,
  recurrence: null,
  projectId: null,
  assigneeId: null,
  priority: 0,
  tags: [],
  estimateMin: null,
  reminderOffsetMin: null,
  plannedDate: null,
  scheduledStart: null,
  status: 'todo',
  isHabit: false,
};

export const EMPTY_DRAFT: QuickAddDraft = {
  text: '',
  notes: '',
  suppressedPhrases: [],
  pickedValues: {},
  defaults: {},
  lineMode: 'tasks',
  previousDraft: null,
};

function findUnsavedDraft(draft: QuickAddDraft | null): QuickAddDraft | null {
  return draft && !draft.text.trim() ? findUnsavedDraft(draft.previousDraft) : draft;
}

/** Returns the draft with which the sheet opens. */
export function openDraft(
  storedDraft: QuickAddDraft | null,
  { text = '', notes = '', ...callerValues }: QuickAddDefaults,
): QuickAddDraft {
  const defaults: Partial<DraftValues> = Object.fromEntries(
    Object.entries(callerValues).filter(([, value]) => value),
  );
  const unsavedDraft = findUnsavedDraft(storedDraft);
  if (text || notes || !unsavedDraft) {
    return { ...EMPTY_DRAFT, text, notes, defaults, previousDraft: unsavedDraft };
  }
  // A default that has changed, such as another calendar slot, is newer than the picked value.
  const pickedValues = { ...unsavedDraft.pickedValues };
  for (const field of Object.keys(defaults) as (keyof DraftValues)[]) {
    if (defaults[field] !== unsavedDraft.defaults[field]) delete pickedValues[field];
  }
  return { ...unsavedDraft, pickedValues, defaults };
}

/** A suppressed phrase that is deleted and typed again is parsed again. */
export function setDraftText(draft: QuickAddDraft, text: string): QuickAddDraft {
  const suppressedPhrases = draft.suppressedPhrases.filter((phrase) => text.includes(phrase.text));
  return { ...draft, text, suppressedPhrases };
}
