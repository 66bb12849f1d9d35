import { describe, expect, test } from 'vitest';
import { LIMITS } from '../model';
import { getNextOccurrence, listOccurrences } from '../recurrence';
import { parseQuickAdd } from './parseQuickAdd';
import { createSuppressedPhrase } from './suppression';

/** The default `now` is a Wednesday. */
function parseText(text, overrides = {}) {
  return parseQuickAdd(text, {
    now: new Date('2027-03-10T10:00Z'),
    timeZone: 'Europe/London',
    dateOrder: 'dmy',
    projects: [{ id: 'work', name: 'Work' }],
    members: [
      { id: 'sam', name: 'Sam Okafor' },
      { id: 'ben', name: 'ben.meyer' },
      { id: 'alex-b', name: 'Alex Brown' },
      { id: 'alex-c', name: 'Alex Chen' },
    ],
    ...overrides,
  });
}

describe('tokens', () => {
  test('give the type and source range of each phrase', () => {
    const text = '🎂 Bake on Friday at 5 weekly #work !1 @home ~1h +Sam remind me 5m before';
    expect(
      parseText(text).tokens.map(({ type, start, end }) => [type, text.slice(start, end)]),
    ).toEqual([
      ['date', 'on Friday'],
      ['time', 'at 5'],
      ['recurrence', 'weekly'],
      ['project', '#work'],
      ['priority', '!1'],
      ['tag', '@home'],
      ['estimate', '~1h'],
      ['assignee', '+Sam'],
      ['reminder', 'remind me 5m before'],
    ]);
  });

  test.each([
    ['Call tonight', [['time']]],
    ['Call tonight at 9', [[], []]],
    ['Call 2-3pm', [['date', 'estimate']]],
    ['Call in 20 minutes', [['date']]],
  ])('of %s list their implied types', (text, expected) => {
    expect(parseText(text).tokens.map((token) => token.impliedTypes)).toEqual(expected);
  });
});

describe('dayStartHour 4 at 01:30 on Thursday', () => {
  const options = { now: new Date('2027-03-11T01:30Z'), dayStartHour: 4 };

  test.each([
    ['today', '2027-03-10', null],
    ['tomorrow', '2027-03-11', null],
    ['Wednesday', '2027-03-10', null],
    ['in 2 days', '2027-03-12', null],
    ['tomorrow at 9', '2027-03-11', '09:00'],
    ['at 9', '2027-03-11', '09:00'],
    ['today at 2am', '2027-03-11', '02:00'],
    ['tonight at 2', '2027-03-11', '02:00'],
    ['in 20 minutes', '2027-03-11', '01:50'],
    ['12 March at 2am', '2027-03-12', '02:00'],
    ['every day', '2027-03-10', null],
    ['every day at 9', '2027-03-11', '09:00'],
  ])('%s', (phrase, dueDate, dueTime) => {
    expect(parseText(`Stretch ${phrase}`, options)).toMatchObject({ dueDate, dueTime });
  });
});

test('a duration from now is elapsed time across a daylight-saving change', () => {
  const result = parseText('Check in 2 hours', { now: new Date('2027-03-28T00:30Z') });
  expect(result).toMatchObject({ dueDate: '2027-03-28', dueTime: '03:30' });
});

describe('names', () => {
  test.each([
    ['Sign +sam', 'Sign', 'sam'],
    ['Sign +Ben', 'Sign', 'ben'],
    ['Sign +ben.meyer', 'Sign', 'ben'],
    ['+Alex Chen sign', 'sign', 'alex-c'],
    ['Sign +Alex', 'Sign +Alex', null],
    ['Sign +Samantha', 'Sign +Samantha', null],
    ['Mail jo+sam@example.com', 'Mail jo+sam@example.com', null],
  ])('%s', (text, title, assigneeId) => {
    expect(parseText(text)).toMatchObject({ title, assigneeId });
  });

  test.each([
    ['Home Reno', '#home-reno'],
    ['Home', '#Home'],
    ['☕ Café', '#cafe'],
    ['☕ Café', '#☕ Café'],
    ['Garden 🌱', '#Garden 🌱'],
    ['Next Week', '#next week'],
    ['R&D (2027)', '#R&D (2027)'],
    ['C++', '#c++'],
    ['🎸', '#🎸'],
  ])('finds project %s from %s', (projectId, marker) => {
    const projects = [...new Set(['Home', 'Home Reno', projectId])].map((name) => ({
      id: name,
      name,
    }));
    expect(parseText(`Sort ${marker} notes`, { projects })).toMatchObject({
      title: 'Sort notes',
      projectId,
      dueDate: null,
    });
  });

  test('an emoji after a project stays in the title', () => {
    expect(parseText('Celebrate #work 🎉').title).toBe('Celebrate 🎉');
  });

  test('tags beyond the limits stay in the title', () => {
    const markers = Array.from({ length: LIMITS.tagsPerTask + 1 }, (_, index) => `@tag${index}`);
    const longMarker = `@${'x'.repeat(LIMITS.tagLength + 1)}`;
    const { title, tags } = parseText([longMarker, ...markers].join(' '));
    expect(tags).toHaveLength(LIMITS.tagsPerTask);
    expect(title).toBe(`${longMarker} ${markers.at(-1)}`);
  });
});

describe('recurrence', () => {
  test('holds the rule and its source text', () => {
    expect(parseText('Review weekly goals every Monday at 8 AM').recurrence).toMatchObject({
      rule: 'weekly',
      interval: 1,
      byWeekday: [1],
      time: '08:00',
      timeZone: 'Europe/London',
      sourceText: 'every Monday at 8 AM',
    });
  });

  test('from completion is not tied to the weekday of its start', () => {
    const { recurrence } = parseText('Descale every! 2 weeks');
    const completion = { occurrenceDate: '2027-03-10', completedAt: new Date('2027-03-13T12:00Z') };
    expect(getNextOccurrence(recurrence, completion).date).toBe('2027-03-27');
  });

  test('keeps the 31st when its start is clamped', () => {
    const { recurrence } = parseText('Pay monthly at 9am', { now: new Date('2027-01-31T12:00Z') });
    expect(listOccurrences(recurrence, 2)).toEqual(['2027-02-28', '2027-03-31']);
  });

  test('counts "until Friday" from its start', () => {
    const { recurrence } = parseText('Feed the cat daily starting next Thursday until Friday');
    expect(listOccurrences(recurrence, 9)).toEqual(['2027-03-18', '2027-03-19']);
  });
});

describe('suppressedPhrases', () => {
  function parseWithoutChip(text, type, editedText = text) {
    const tokens = parseText(text).tokens.filter((token) => token.type === type);
    return parseText(editedText, {
      suppressedPhrases: tokens.map((token) => createSuppressedPhrase(text, token)),
    });
  }

  test.each([
    ['Swim every Friday morning', 'recurrence'],
    ['Swim every day until Friday', 'recurrence'],
    ['Swim on Friday 19 March', 'date'],
    ['Swim @5pm', 'time'],
    ['Swim (2-3pm)', 'time'],
    ['Swim #Work', 'project'],
    ['Swim !!!', 'priority'],
  ])('returns all of %s to the title', (text, type) => {
    expect(parseWithoutChip(text, type)).toMatchObject({ title: text, tokens: [] });
  });

  test.each([
    ['Swim at 3 tomorrow', 'date', { title: 'Swim tomorrow', dueTime: '15:00' }],
    ['Swim Friday 9.30', 'date', { title: 'Swim Friday', dueTime: '09:30' }],
    ['Swim Friday 3pm', 'time', { title: 'Swim 3pm', dueDate: '2027-03-12' }],
    ['remind me at 2pm to swim', 'reminder', { title: 'remind me to swim', dueTime: '14:00' }],
    ['remind me at 2pm to swim', 'time', { title: 'at 2pm to swim', reminderOffsetMin: 0 }],
  ])('%s keeps its other chips without the %s', (text, type, expected) => {
    expect(parseWithoutChip(text, type)).toMatchObject(expected);
  });

  test('follows the phrase through edits on both sides', () => {
    const result = parseWithoutChip('Swim on Friday', 'date', 'Go for a swim on Friday with Jo !1');
    expect(result).toMatchObject({
      title: 'Go for a swim on Friday with Jo',
      dueDate: null,
      priority: 3,
    });
  });

  test('parses the same words when they are typed again elsewhere', () => {
    const result = parseWithoutChip('Watch Girl Friday', 'date', 'Friday: Watch Girl Friday');
    expect(result).toMatchObject({ title: 'Watch Girl Friday', dueDate: '2027-03-12' });
  });

  test('parses the phrase again once its words change', () => {
    expect(parseWithoutChip('Swim Fri', 'date', 'Swim Friday').dueDate).toBe('2027-03-12');
  });
});
