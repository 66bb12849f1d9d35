import type { QuickAddDefaults } from '@nowlane/core';
import type { ExternalEntry } from '../../services/externalEntry';
import { createObservableValue } from '../../services/observableValue';
import { parseQuickAddLink, parseSharedText } from './quickAddEntry';

// The latest entry waits here through a cold start and sign-in, until the navigator is mounted.
export const pendingQuickAdd = createObservableValue<QuickAddDefaults | null>(null);
const pendingLink = createObservableValue<string | null>(null);

/** An entry only opens a screen or fills in Quick add. It never changes a row. */
export function receiveEntry(entry: ExternalEntry): void {
  const defaults =
    entry.kind === 'link' ? parseQuickAddLink(entry.url) : parseSharedText(entry.text);
  pendingQuickAdd.setValue(defaults);
  pendingLink.setValue(entry.kind === 'link' && !defaults ? entry.url : null);
}

export function takePendingLink(): string | null {
  const url = pendingLink.getValue();
  if (url) pendingLink.setValue(null);
  return url;
}

/** Delivers each link to a screen once. Returns the function that unsubscribes. */
export function subscribeToLinks(onLink: (url: string) => void): () => void {
  function deliverLink(): void {
    const url = takePendingLink();
    if (url) onLink(url);
  }
  deliverLink();
  return pendingLink.subscribe(deliverLink);
}
