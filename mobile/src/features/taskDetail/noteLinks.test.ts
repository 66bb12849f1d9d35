import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitNoteLinks } from './noteLinks';

describe('splitNoteLinks', () => {
  it.each([
    ['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
    ['(at example.com/proposals/2026), then', ['https://example.com/proposals/2026']],
    [
      'https://en.wikipedia.org/wiki/Flow_(psychology)!',
      ['https://en.wikipedia.org/wiki/Flow_(psychology)'],
    ],
    ['[Brief](https://example.com/brief)', ['https://example.com/brief']],
    ['“https://example.com/brief”', ['https://example.com/brief']],
    ['🎉 http://example.com,\nwww.example.org?', ['http://example.com', 'https://www.example.org']],
    [
      'Ask sam@example.com; or mailto:kim@example.com.',
      ['mailto:sam@example.com', 'mailto:kim@example.com'],
    ],
    ['Call tel:+44-20-7946-0000.', ['tel:+44-20-7946-0000']],
    ['Hotel:Ritz, Tel: ask at the desk', []],
    ['javascript:alert(1) file:///notes.txt ftp://example.com nowlane://settings', []],
    ['Attach photos.zip and README.md', []],
  ])('finds the links of %j', (notes, expected) => {
    expect(splitNoteLinks(notes).flatMap(({ href }) => href ?? [])).toEqual(expected);
  });

  it('keeps every character', () => {
    const parts = fc.array(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.emailAddress()),
    );
    fc.assert(
      fc.property(parts, (words) => {
        const notes = words.join(' ');
        expect(
          splitNoteLinks(notes)
            .map(({ text }) => text)
            .join(''),
        ).toBe(notes);
      }),
      { seed: 1 },
    );
  });
});
