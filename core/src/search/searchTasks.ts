import type { Project, Subtask, Task } from '../model';
import {
  compareByCompletion,
  compareByOrder,
  listProjects,
  selectFirstRows,
  type RowBucket,
  type Rows,
  type RowTable,
} from '../rows';
import { foldText } from './foldText';

/** The score of one term, by the best location in which it occurs. */
const SCORES = { titleStart: 6, titleWordStart: 5, tag: 4, title: 3, subtask: 2, notes: 1 };

/** The text fields are folded. */
type TaskDocument = { task: Task; title: string; tags: string; notes: string };
type SubtaskDocument = Pick<Subtask, 'taskId' | 'title'>;

/** Matching tasks, indexed by score. */
type ScoreTiers = (Task[] | undefined)[];

/** `tasks` holds the best matches, and `totalCount` counts all of them. */
export type TaskMatches = { tasks: Task[]; totalCount: number };

export type SearchResults = { projects: Project[]; open: TaskMatches; completed: TaskMatches };

/** Buckets are immutable, so an edit folds the text of one bucket only. */
function createDocumentCache<R extends { deleted: boolean }, D>(
  createDocument: (row: R) => D,
): (table: RowTable<R>) => D[][] {
  const documentsByBucket = new WeakMap<RowBucket<R>, D[]>();
  return (table) =>
    table.map((bucket) => {
      let documents = documentsByBucket.get(bucket);
      if (!documents) {
        documents = Object.values(bucket)
          .filter(({ deleted }) => !deleted)
          .map(createDocument);
        documentsByBucket.set(bucket, documents);
      }
      return documents;
    });
}

/** Returns the tags as Quick add reads them, so that a query may include the marker. */
export function formatTags(tags: readonly string[]): string {
  return tags.map((tag) => `@${tag}`).join(' ');
}

const getTaskDocuments = createDocumentCache((task: Task): TaskDocument => ({
  task,
  title: foldText(task.title),
  tags: foldText(formatTags(task.tags)),
  notes: foldText(task.notes),
}));

const getSubtaskDocuments = createDocumentCache(({ taskId, title }: Subtask): SubtaskDocument => ({
  taskId,
  title: foldText(title),
}));

/** Returns the joined titles of the subtasks that contain a term, by task id. */
function collectSubtaskText(rows: Rows, terms: readonly string[]): Map<string, string> {
  const textByTaskId = new Map<string, string>();
  for (const documents of getSubtaskDocuments(rows.subtask)) {
    for (const { taskId, title } of documents) {
      if (terms.some((term) => title.includes(term))) {
        textByTaskId.set(taskId, `${textByTaskId.get(taskId) ?? ''} ${title}`);
      }
    }
  }
  return textByTaskId;
}

function scoreTerm(
  document: TaskDocument,
  term: string,
  subtaskTexts: Map<string, string>,
): number {
  const titleIndex = document.title.indexOf(term);
  if (titleIndex === 0) return SCORES.titleStart;
  if (titleIndex > 0 && document.title.includes(` ${term}`)) return SCORES.titleWordStart;
  if (document.tags.includes(term)) return SCORES.tag;
  if (titleIndex > 0) return SCORES.title;
  if (subtaskTexts.get(document.task.id)?.includes(term)) return SCORES.subtask;
  return document.notes.includes(term) ? SCORES.notes : 0;
}

/** Returns 0 unless every term occurs. */
function scoreDocument(
  document: TaskDocument,
  terms: readonly string[],
  subtaskTexts: Map<string, string>,
): number {
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(document, term, subtaskTexts);
    if (score === 0) return 0;
    totalScore += score;
  }
  return totalScore;
}

/** A shorter title is a closer match; among equals, the newest task is first. */
function compareOpenMatches(a: Task, b: Task): number {
  return a.title.length - b.title.length || compareByOrder(b, a);
}

function takeBestMatches(
  tiers: ScoreTiers,
  limit: number,
  compareTasks: (a: Task, b: Task) => number,
): TaskMatches {
  let tasks: Task[] = [];
  let totalCount = 0;
  for (const tier of tiers.reverse()) {
    if (!tier) continue;
    totalCount += tier.length;
    if (tasks.length < limit)
      tasks = tasks.concat(selectFirstRows(tier, limit - tasks.length, compareTasks));
  }
  return { tasks, totalCount };
}

/** Folds all text in advance, so that the first query is as fast as later ones. */
export function prepareSearch(rows: Rows): void {
  getTaskDocuments(rows.task);
  getSubtaskDocuments(rows.subtask);
}

/**
 * Finds the projects whose name, and the tasks whose title, tags, subtasks and notes together,
 * contain every term. Archived projects are included.
 *
 * @param terms A result of `parseSearchTerms`. Without terms, nothing matches.
 * @param limit The maximum length of `open.tasks` and of `completed.tasks`.
 */
export function searchTasks(rows: Rows, terms: readonly string[], limit: number): SearchResults {
  const projects =
    terms.length > 0 ? [...listProjects(rows), ...listProjects(rows, 'archived')] : [];
  const openTiers: ScoreTiers = [];
  const completedTiers: ScoreTiers = [];

  if (projects.length > 0) {
    const projectIds = new Set(projects.map(({ id }) => id));
    const subtaskTexts = collectSubtaskText(rows, terms);
    for (const documents of getTaskDocuments(rows.task)) {
      for (const document of documents) {
        const score = scoreDocument(document, terms, subtaskTexts);
        if (score === 0 || !projectIds.has(document.task.projectId)) continue;
        const tiers = document.task.status === 'done' ? completedTiers : openTiers;
        (tiers[score] ??= []).push(document.task);
      }
    }
  }

  return {
    projects: projects.filter(({ name }) => terms.every((term) => foldText(name).includes(term))),
    open: takeBestMatches(openTiers, limit, compareOpenMatches),
    completed: takeBestMatches(completedTiers, limit, compareByCompletion),
  };
}
