import type { RecurrenceRule, SettingsFields, TaskStatus } from '../model';
import type { Instant, LocalDate, LocalTime } from '../time';

/** UTF-16 offsets; `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type NamedEntity = { id: string; name: string };

export type QuickAddTokenType =
  | 'date'
  | 'time'
  | 'recurrence'
  | 'project'
  | 'priority'
  | 'tag'
  | 'estimate'
  | 'reminder'
  | 'assignee';

/** One parsed phrase. A recurrence or a reminder can consist of several tokens. */
export type QuickAddToken = TextRange & {
  type: QuickAddTokenType;
  text: string;
  /** Further values that this token supplies: `tonight` is a date that implies a time. */
  impliedTypes: QuickAddTokenType[];
};

/** A phrase that stays in the title. Its surrounding text locates it after an edit. */
export type SuppressedPhrase = { text: string; textBefore: string; textAfter: string };

export type DatePhraseOptions = {
  now: Date;
  timeZone: string;
  dateOrder: SettingsFields['dateOrder'];
  /** Defaults to 0. */
  dayStartHour?: number;
};

export type QuickAddOptions = DatePhraseOptions & {
  projects: readonly NamedEntity[];
  members?: readonly NamedEntity[];
  suppressedPhrases?: readonly SuppressedPhrase[];
};

export type ParsedSchedule = {
  /** With `dueTime`, a wall-clock date for `fromLocalDateTime`, not a logical date. */
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  recurrence: RecurrenceRule | null;
};

export type QuickAddResult = ParsedSchedule & {
  /** All unparsed text, which can be empty or longer than `LIMITS.titleLength`. */
  title: string;
  projectId: string | null;
  assigneeId: string | null;
  priority: number;
  tags: string[];
  estimateMin: number | null;
  reminderOffsetMin: number | null;
  /** In source order, without overlaps. */
  tokens: QuickAddToken[];
};

/** What the caller of Quick add supplies. The text and the pickers override these values. */
export type QuickAddDefaults = {
  text?: string;
  notes?: string;
  projectId?: string | null;
  plannedDate?: LocalDate | null;
  scheduledStart?: Instant | null;
  status?: TaskStatus;
  tags?: string[];
  isHabit?: boolean;
};
