import { find } from 'linkifyjs';

const ALLOWED_SCHEME = /^(https?|mailto):/i;
/** linkifyjs does not accept "+" after a scheme. */
const PHONE_LINK = /(?<![^\s(])(tel:\+?[\d().-]*\d)/i;
/** linkifyjs treats this punctuation, which phone keyboards insert, as part of a URL. */
const TYPOGRAPHIC_PUNCTUATION = /[“”„‘«»…—。，、！？]|’(?!\w)/g;
/** These extensions are also top-level domains. */
const FILE_NAME = /^(?!www\.)[^/@:]+\.(md|mov|py|sh|zip)$/i;

export type NoteSegment = { text: string; href?: string };

function splitWebLinks(text: string): NoteSegment[] {
  const links = find(text.replace(TYPOGRAPHIC_PUNCTUATION, ' '), { defaultProtocol: 'https' });
  const segments: NoteSegment[] = [];
  let offset = 0;
  for (const { start, end, value, href } of links) {
    if (!ALLOWED_SCHEME.test(href) || FILE_NAME.test(value)) continue;
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), href });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }];
}

/** Splits `notes` into plain text and http, https, mailto and tel links. */
export function splitNoteLinks(notes: string): NoteSegment[] {
  return notes
    .split(PHONE_LINK)
    .flatMap((text, index) => (index % 2 === 1 ? { text, href: text } : splitWebLinks(text)))
    .filter(({ text }) => text !== '');
}
