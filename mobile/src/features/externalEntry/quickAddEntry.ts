import type { QuickAddDefaults } from '@nowlane/core';

/** The query includes the fragment, because an unencoded `#project` would otherwise be lost. */
const QUICK_ADD_LINK = /^(?:https?:\/\/[^/]+\/|nowlane:\/*)quick-add\/?(?:\?(.*))?$/is;
const WEB_LINK = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

/** Returns `null` for any other link. */
export function parseQuickAddLink(url: string): QuickAddDefaults | null {
  const match = QUICK_ADD_LINK.exec(url);
  if (!match) return null;
  const parameters = new URLSearchParams(match[1] ?? '');
  return { text: parameters.get('text') ?? '', notes: parameters.get('notes') ?? '' };
}

/** A single link at the end moves to the notes, where it can be opened. Its host is the fallback title. */
export function parseSharedText(sharedText: string): QuickAddDefaults {
  const text = sharedText.trim();
  const [link, ...otherLinks] = text.split(/\s+/).filter((word) => WEB_LINK.test(word));
  if (!link || otherLinks.length > 0 || !text.endsWith(link)) return { text };
  return { text: text.slice(0, -link.length).trim() || WEB_LINK.exec(link)?.[1], notes: link };
}
