import { expect, test } from 'vitest';
import { completeMarker, findMarkerAtCaret } from './caretMarker';

test.each([
  ['Paint #|', { type: 'project', query: '', start: 6, end: 7 }],
  ['Paint #ho|me today', { type: 'project', query: 'ho', start: 6, end: 11 }],
  ['@bü|', { type: 'tag', query: 'bü', start: 0, end: 3 }],
  ['Paint (+Sa|)', { type: 'assignee', query: 'Sa', start: 7, end: 10 }],
  ['Paint |#home', null],
  ['Paint #home |', null],
  ['Mail jo@exa|', null],
  ['Learn C#|', null],
  ['Post "a #tag|"', null],
])('findMarkerAtCaret in %s', (text, expected) => {
  expect(findMarkerAtCaret(text.replace('|', ''), text.indexOf('|'))).toEqual(expected);
});

test('completeMarker replaces the whole word', () => {
  const text = 'Paint #home today';
  expect(completeMarker(text, findMarkerAtCaret(text, 9), 'Home Reno')).toEqual({
    text: 'Paint #Home Reno today',
    caretIndex: 17,
  });
});
