// Finds the rows of `useTaskRowState` in the document, so the shortcuts work on every list.

function listVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => !element.closest('[inert]'),
  );
}

export function getFocusedTaskId(): string | undefined {
  const element = document.activeElement;
  return element instanceof HTMLElement ? element.dataset.taskId : undefined;
}

/** Returns the task that the detail pane shows while none is open. */
export function getDefaultTaskId(): string | undefined {
  return listVisibleElements('[data-pane-task-id]')[0]?.dataset.paneTaskId;
}

/** Returns the row `offset` rows from that of `taskId`, or else the first row in the window. */
export function findAdjacentRow(
  taskId: string | undefined,
  offset: 1 | -1,
): HTMLElement | undefined {
  // A virtualised list recycles its rows, so document order is not display order.
  const rows = listVisibleElements('[data-task-id]')
    .map((element) => ({ element, top: element.getBoundingClientRect().top }))
    .sort((a, b) => a.top - b.top);
  const index = rows.findIndex(({ element }) => element.dataset.taskId === taskId);
  return (index === -1 ? rows.find(({ top }) => top >= 0) : rows[index + offset])?.element;
}

export function focusRow(row: HTMLElement): void {
  row.focus({ preventScroll: true });
  // Centring keeps the row clear of the floating bars and makes the list mount the next rows.
  row.scrollIntoView({ block: 'center' });
}
