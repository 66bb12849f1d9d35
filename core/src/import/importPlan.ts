import type { Action } from '../rows';
import type { DueFields } from '../tasks';
import type { LocalDate } from '../time';

export type WarningCode =
  | 'fileSkipped'
  | 'rowSkipped'
  | 'abandonedSkipped'
  | 'titleFromNotes'
  | 'textTooLong'
  | 'notesTruncated'
  | 'dateUnreadable'
  | 'dateAssumed'
  | 'repeatUnsupported'
  | 'instancesMerged'
  | 'valueInNotes'
  | 'sectionAsTag'
  | 'commentAsTask'
  | 'parentMissing'
  | 'subtaskFlattened'
  | 'subtaskDetails'
  | 'assigneeRemoved'
  | 'planRequired'
  | 'inboxSkipped';

export type ImportWarning = {
  code: WarningCode;
  /** The task, section or file that the warning is about. */
  title: string;
  /** As a spreadsheet numbers it; absent for a source without rows. */
  rowNumber?: number;
  /** The source text in question. */
  value?: string;
};

/** A numeric date of the source, with both of its readings. */
export type AmbiguousDate = { text: string; dmy: LocalDate; mdy: LocalDate };

export type ImportCounts = {
  newTasks: number;
  updatedTasks: number;
  /** Tasks that the account already has, and that stay as they are. */
  existingTasks: number;
  subtasks: number;
  projects: number;
  /** Reminders, focus sessions, templates and saved places of a backup. */
  otherRows: number;
};

export type SampleTask = DueFields & { title: string; projectName: string; isRecurring: boolean };

/** What an import would write. Nothing is written until `steps` are committed. */
export type ImportPlan = {
  counts: ImportCounts;
  /** The first of the tasks that would be written. */
  sampleTasks: SampleTask[];
  warnings: ImportWarning[];
  /** The number of tasks that depend on `includeCompleted`. */
  completedCount: number;
  /** The number of tasks that depend on `includeDeleted`. */
  deletedCount: number;
  /** Whether `includeSettings` has an effect. */
  hasOtherSettings: boolean;
  /** Each is committed separately and in order, so the server accepts or refuses each by itself. */
  steps: Action[];
};

/** While `ambiguousDate` awaits a `dateOrder`, or a limit is exceeded, `steps` is empty. */
export type ImportPreview = ImportPlan & {
  ambiguousDate: AmbiguousDate | null;
  exceededLimit: 'tasksPerAccount' | 'projectsPerAccount' | null;
};
