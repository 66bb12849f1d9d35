import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseQuickAddLink, parseSharedText } from './quickAddEntry';

describe('parseQuickAddLink', () => {
  test.each([
    ['nowlane://quick-add', ''],
    ['nowlane:///quick-add/?text=Buy+milk', 'Buy milk'],
    ['https://example.com/quick-add?text=50%25%20off', '50% off'],
    ['nowlane://quick-add?text=Send report #Work', 'Send report #Work'],
    ['nowlane://quick-add?text=100% sure?', '100% sure?'],
  ])('reads %s', (url, text) => {
    expect(parseQuickAddLink(url)).toEqual({ text, notes: '' });
  });

  test.each(['nowlane://task/quick-add', 'nowlane://quick-added', 'https://quick-add', '%'])(
    'returns null for %s',
    (url) => {
      expect(parseQuickAddLink(url)).toBeNull();
    },
  );

  test('returns any encoded text and notes unchanged', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, notes) => {
        const query = `text=${encodeURIComponent(text)}&notes=${encodeURIComponent(notes)}`;
        expect(parseQuickAddLink(`nowlane://quick-add?${query}`)).toEqual({ text, notes });
      }),
      { seed: 1 },
    );
  });
});

describe('parseSharedText', () => {
  test.each([
    ['Read this https://example.com/a#b\n', 'Read this', 'https://example.com/a#b'],
    ['A title\nhttps://example.com/3/4', 'A title', 'https://example.com/3/4'],
    ['https://www.example.com/a?b=c', 'example.com', 'https://www.example.com/a?b=c'],
  ])('moves the link of %j to the notes', (sharedText, text, notes) => {
    expect(parseSharedText(sharedText)).toEqual({ text, notes });
  });

  test.each([
    'Milk\nEggs',
    'Check https://example.com today',
    'A https://example.com/a\nB https://example.com/b',
  ])('keeps %j as it is', (text) => {
    expect(parseSharedText(text)).toEqual({ text });
  });
});
