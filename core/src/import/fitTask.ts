import { LIMITS, sanitizeText } from '../model';
import { joinParagraphs, normalizeTags, splitTaskText, truncateText } from '../tasks/taskFields';
import { addWarning, describeValues, appendToNotes, type ImportedTask } from './importedTask';

const FALLBACK_PROJECT_NAME = 'Imported';

function toSingleLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ').trim();
}

function fitTags(task: ImportedTask): void {
  const tags = normalizeTags(task.tags.map(toSingleLine));
  task.tags = tags.filter((tag) => tag.length <= LIMITS.tagLength).slice(0, LIMITS.tagsPerTask);
  appendToNotes(
    task,
    describeValues({ Tags: tags.filter((tag) => !task.tags.includes(tag)).join(', ') }),
  );
}

function fitText(task: ImportedTask): void {
  const sourceNotes = sanitizeText(joinParagraphs([task.notes, task.extraLines.join('\n')]));
  const { title, notes, subtaskTitles } = splitTaskText({
    title: task.title,
    notes: sourceNotes,
    subtasks: task.subtasks.map((subtask) => subtask.title),
  });
  task.title = title;
  task.notes = truncateText(notes, LIMITS.notesLength);
  task.subtasks = subtaskTitles.map((subtaskTitle, index) => ({
    title: subtaskTitle,
    done: task.subtasks[index]?.done ?? false,
  }));
  if (notes !== sourceNotes) addWarning(task, 'textTooLong');
  if (notes !== task.notes) addWarning(task, 'notesTruncated');
}

/**
 * Edits `task` to satisfy `LIMITS`, and appends `extraLines` to its notes. The title stays empty
 * only if the task has no text that could serve as one.
 */
export function fitTask(task: ImportedTask): void {
  task.projectName =
    truncateText(toSingleLine(task.projectName), LIMITS.nameLength).trim() || FALLBACK_PROJECT_NAME;
  task.subtasks = task.subtasks
    .map(({ title, done }) => ({ title: toSingleLine(title), done }))
    .filter(({ title }) => title);
  task.title = toSingleLine(task.title);
  if (!task.title) {
    const [firstLine = ''] = sanitizeText(task.notes).trim().split('\n');
    task.title = truncateText(
      toSingleLine(firstLine) || (task.subtasks[0]?.title ?? ''),
      LIMITS.titleLength,
    );
    addWarning(task, 'titleFromNotes');
  }
  fitTags(task);
  fitText(task);
}
