import { expect, test } from 'vitest';
import {
  localTimeSchema,
  recurrenceFieldsSchema,
  reminderFieldsSchema,
  taskFieldsSchema,
} from '../model';
import { listOccurrences } from '../recurrence';
import { parseQuickAdd } from './parseQuickAdd';
import { createSuppressedPhrase } from './suppression';
import fc from 'fast-check';

const RUN_OPTIONS = { seed: 20270310, numRuns: 3000 };

/** `N` stands for a number. */
const FRAGMENTS =
  `Call|the|to|and|of|on|at|for|in|by|next|last|every|every!|every other|today|tonight|
  tomorrow|Friday|sat|Mondays|mon-thu|weekday|weekend|morning|noon|midnight|May|Feb N|N Feb|N|Nth|
  N/N|N/N/N|N:N|Npm|N-Nam|at N|in N days|in N years|in N hours|for Nh|~Nm|daily|monthly|yearly|
  every N days|every N weeks|every N quarters|every N years|every Nth|every Nth Friday|every N Mondays|
  every Nth Monday of Feb|every Feb N|until N/N|until Friday|starting Nth|starting 1 May 2001|N times|
  for N years|for N days|except weekdays|this week|this month|end of month|when done|remind me|
  remind me N weeks before|remind me at N|#Work|#|@home|@N|+Sam|!N|!!|pN|"|(|)|,|-|.|🎂|买|\0|\ud83c`.split(
    /\|\s*/,
  );

const numberArbitrary = fc.oneof(fc.nat(32), fc.constantFrom(5, 29, 30, 31, 59, 366, 999, 2027));
const fragmentArbitrary = fc
  .tuple(fc.constantFrom(...FRAGMENTS), fc.infiniteStream(numberArbitrary))
  .map(([fragment, numbers]) => fragment.replaceAll('N', () => numbers.next().value));
const textArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(
        { arbitrary: fragmentArbitrary, weight: 12 },
        { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
      ),
      fc.constantFrom(' ', ' ', ' ', ' ', ', ', '\n', ''),
    ),
  )
  .map((parts) => parts.flat().join(''));
const optionsArbitrary = fc.record({
  now: fc.date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'),
  dateOrder: fc.constantFrom('dmy', 'mdy'),
  dayStartHour: fc.nat(12),
  projects: fc.constant([{ id: 'work', name: 'Work' }]),
  members: fc.constant([{ id: 'sam', name: 'Sam' }]),
});

function assertForAllInputs(assertResult) {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      assertResult(parseQuickAdd(text, options), text, options);
    }),
    RUN_OPTIONS,
  );
}

function removePunctuation(text) {
  return text.replace(/[\s\p{P}|]/gu, '');
}

test('the title is the text outside the tokens', () => {
  assertForAllInputs(({ title, tokens }, text) => {
    let remainder = '';
    let offset = 0;
    for (const token of tokens) {
      expect(token.start).toBeGreaterThanOrEqual(offset);
      expect(token.text).toBe(text.slice(token.start, token.end));
      remainder += text.slice(offset, token.start);
      offset = token.end;
    }
    expect(removePunctuation(title)).toBe(removePunctuation(remainder + text.slice(offset)));
  });
});

test('every value passes its schema', () => {
  const fieldsSchema = taskFieldsSchema
    .pick({ dueDate: true, priority: true, tags: true, estimateMin: true })
    .extend({
      dueTime: localTimeSchema.nullable(),
      reminderOffsetMin: reminderFieldsSchema.shape.offsetMin,
      recurrence: recurrenceFieldsSchema.nullable(),
    });
  assertForAllInputs((result) => expect(result).toMatchObject(fieldsSchema.parse(result)));
});

test('dueDate is the first occurrence of a recurrence', () => {
  assertForAllInputs(({ recurrence, dueDate }) => {
    if (recurrence) expect(listOccurrences(recurrence, 1)).toEqual([dueDate]);
  });
});

test('no token overlaps a suppressed phrase', () => {
  assertForAllInputs(({ tokens }, text, options) => {
    for (const token of tokens) {
      const suppressedPhrases = [createSuppressedPhrase(text, token)];
      const result = parseQuickAdd(text, { ...options, suppressedPhrases });
      expect(
        result.tokens.filter(({ start, end }) => start < token.end && token.start < end),
      ).toEqual([]);
    }
  });
});
