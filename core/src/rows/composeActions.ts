import { buildUpdate, type Change, type EntityName, type Row, type UpdateFields } from '../model';
import type { Action, ActionContext } from './accountContext';
import { applyChanges } from './applyChanges';

/** Runs `actions` in order as one action. Each sees the rows that the previous ones produced. */
export function runActions(context: ActionContext, actions: readonly Action[]): Change[] {
  const origin = { userId: context.userId, updatedAt: context.now.toISOString() };
  let { rows } = context;
  let changes: Change[] = [];
  return actions.flatMap((action) => {
    rows = applyChanges(rows, changes, origin);
    changes = action({ ...context, rows });
    return changes;
  });
}

/** Runs `action` once per item as one action, as in `runForEach(context, taskIds, completeTask)`. */
export function runForEach<T>(
  context: ActionContext,
  items: readonly T[],
  action: (context: ActionContext, item: T) => Change[],
): Change[] {
  return runActions(
    context,
    items.map((item) => (current) => action(current, item)),
  );
}

/**
 * Returns an update of the `fields` that are defined and differ from `row`, or no change. Rewriting
 * an unchanged field would override a concurrent edit from another device.
 */
export function buildDiff<E extends EntityName>(
  entity: E,
  row: Row<E>,
  fields: UpdateFields<E>,
): Change[] {
  const entries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(row[name as keyof Row<E>]),
  );
  if (entries.length === 0) return [];
  return [buildUpdate(entity, row.id, Object.fromEntries(entries) as UpdateFields<E>)];
}
