import type { ExternalEntry } from './externalEntry';

/** In a browser, every link from outside loads the page again. */
export function listenForEntries(onEntry: (entry: ExternalEntry) => void): void {
  onEntry({ kind: 'link', url: location.href });
}
