import { joinParagraphs } from '../tasks/taskFields';
import { addWarning, type ImportedTask } from './importedTask';

export type TaskNode = {
  task: ImportedTask;
  id: string;
  /** Empty for a top-level task. */
  parentId: string;
  /** Describes the source values that a subtask has no field for. */
  detailLines: string[];
};

/** Also ends the search in a cycle of parents. */
const MAX_DEPTH = 50;

function findRoot(node: TaskNode, nodesById: ReadonlyMap<string, TaskNode>): TaskNode {
  let current = node;
  for (let depth = 0; depth < MAX_DEPTH; depth++) {
    const parent = current.parentId ? nodesById.get(current.parentId) : undefined;
    // Open work under a completed parent would be hidden, or left out together with it.
    if (!parent || (parent.task.status === 'done' && current.task.status !== 'done'))
      return current;
    current = parent;
  }
  return node;
}

function addSubtask(
  { task: parent, id }: TaskNode,
  { task, parentId, detailLines }: TaskNode,
): void {
  const { title, rowNumber } = task;
  for (const subtask of [{ title, done: task.status === 'done' }, ...task.subtasks])
    parent.subtasks.push(subtask);
  if (parentId !== id || task.subtasks.length > 0) {
    parent.warnings.push({ code: 'subtaskFlattened', title, rowNumber });
  }
  const lines = Array.from(new Set([task.notes, ...detailLines, ...task.extraLines])).filter(
    Boolean,
  );
  if (lines.length === 0) return;
  parent.notes = joinParagraphs([parent.notes, [title, ...lines].join('\n')]);
  parent.warnings.push({ code: 'subtaskDetails', title, rowNumber, value: lines.join(', ') });
}

/** Returns the top-level tasks, each with all its descendants as subtasks. Parents can come last. */
export function nestTasks(nodes: readonly TaskNode[]): ImportedTask[] {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const tasks: ImportedTask[] = [];
  for (const node of nodes) {
    const root = findRoot(node, nodesById);
    if (root !== node) {
      addSubtask(root, node);
      continue;
    }
    if (node.parentId) addWarning(node.task, 'parentMissing');
    tasks.push(node.task);
  }
  return tasks;
}
