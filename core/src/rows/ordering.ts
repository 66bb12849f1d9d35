import type { RowBase, Subtask, Task } from '../model';

/** Compares by code unit, which is the same on every device; `localeCompare` is not. */
export function compareStrings(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function compareByCreation(a: RowBase, b: RowBase): number {
  return compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id);
}

export function compareByOrder(a: Task, b: Task): number {
  return a.order - b.order || compareStrings(a.id, b.id);
}

export function compareByPosition(a: Subtask, b: Subtask): number {
  return a.position - b.position || compareStrings(a.id, b.id);
}

/** Puts the most recently completed task first. */
export function compareByCompletion(a: Task, b: Task): number {
  return compareStrings(b.completedAt ?? '', a.completedAt ?? '') || compareByOrder(a, b);
}
