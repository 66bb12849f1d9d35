import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildRule, TestAccount } from '../../testing';
import {
  EMPTY_DRAFT,
  EMPTY_DRAFT_VALUES,
  pickDraftValues,
  removeDraftTag,
  removeDraftValue,
  resolveDraft,
  setDraftText,
  type DraftField,
  type DraftValues,
  type QuickAddDraft,
} from '.';

const { context, personalProjectId } = new TestAccount();

function createDraft(text: string, defaults: Partial<DraftValues> = {}) {
  return { ...EMPTY_DRAFT, text, defaults };
}

function resolveTask(draft: QuickAddDraft) {
  return resolveDraft(context, draft).tasks[0]!;
}

describe('removing a chip', () => {
  it('returns its exact words to the title, also after further typing', () => {
    const draft = removeDraftValue(context, createDraft('Book table on Friday !1'), 'dueDate');
    expect(resolveTask(draft)).toMatchObject({
      title: 'Book table on Friday',
      dueDate: null,
      priority: 3,
    });
    expect(resolveTask(setDraftText(draft, `Please ${draft.text} tomorrow`))).toMatchObject({
      title: 'Please Book table on Friday',
      dueDate: '2027-01-12',
    });
  });

  it('parses a phrase again after it is deleted and retyped', () => {
    const draft = removeDraftValue(context, createDraft('Call tomorrow'), 'dueDate');
    expect(resolveTask(setDraftText(setDraftText(draft, 'Call '), 'Call tomorrow')).dueDate).toBe(
      '2027-01-12',
    );
  });

  it('restores the default that the phrase overrode, which is removable too', () => {
    const draft = removeDraftValue(
      context,
      createDraft('Call #work', { projectId: personalProjectId }),
      'projectId',
    );
    expect(resolveTask(draft)).toMatchObject({ title: 'Call #work', projectId: personalProjectId });
    expect(resolveTask(removeDraftValue(context, draft, 'projectId')).projectId).toBeNull();
  });

  it('removes one tag of several', () => {
    expect(
      resolveTask(removeDraftTag(context, createDraft('Call @ana @phone'), 'ana')),
    ).toMatchObject({ title: 'Call @ana', tags: ['phone'] });
  });

  it('ends a habit when its default recurrence is removed', () => {
    expect(
      resolveTask(removeDraftValue(context, createDraft('Run', { isHabit: true }), 'recurrence')),
    ).toMatchObject({ isHabit: false, recurrence: null });
  });
});

describe('picking a value', () => {
  it('deletes the phrase that it replaces and leaves the others', () => {
    const draft = pickDraftValues(context, createDraft('Call Ana !3 tomorrow'), { priority: 2 });
    expect(draft.text).toBe('Call Ana tomorrow');
    expect(resolveTask(draft)).toMatchObject({ priority: 2, dueDate: '2027-01-12' });
  });

  it('keeps the other values of a deleted phrase', () => {
    const draft = pickDraftValues(context, createDraft('Workshop, friday 2-3pm'), {
      estimateMin: 90,
    });
    expect(resolveTask(draft)).toMatchObject({
      title: 'Workshop',
      dueDate: '2027-01-15',
      dueTime: '14:00',
      estimateMin: 90,
    });
  });

  it('changes the time of a recurrence', () => {
    const draft = pickDraftValues(context, createDraft('Swim every friday at 7am'), {
      dueTime: '18:00',
    });
    expect(resolveTask(draft)).toMatchObject({
      dueDate: '2027-01-15',
      recurrence: { byWeekday: [5], time: '18:00' },
    });
  });

  it('replaces a typed recurrence', () => {
    const recurrence = buildRule({ rule: 'monthly', byMonthDay: 20 });
    const draft = pickDraftValues(context, createDraft('Swim every friday at 7am'), {
      recurrence,
      dueDate: null,
      dueTime: null,
    });
    expect(resolveTask(draft)).toMatchObject({ title: 'Swim', dueDate: '2027-01-20', recurrence });
  });

  it('combines with a time, and yields to a date, that is typed later', () => {
    const draft = pickDraftValues(context, createDraft('Call'), { dueDate: '2027-02-01' });
    expect(resolveTask(setDraftText(draft, 'Call at 5pm'))).toMatchObject({
      dueDate: '2027-02-01',
      dueTime: '17:00',
    });
    expect(resolveTask(setDraftText(draft, 'Call tomorrow')).dueDate).toBe('2027-01-12');
  });
});

describe('for any combination of phrases', () => {
  const PICKED_VALUES = {
    dueDate: '2027-03-01',
    dueTime: '11:11',
    priority: 1,
    estimateMin: 7,
    reminderOffsetMin: 3,
    projectId: personalProjectId,
    tags: ['picked'],
  };
  const PHRASES =
    'tomorrow|on friday|tonight|at 5pm|2-3pm|in 20 minutes|every monday|every morning|for 30m|!1|!2|#work|@home|remind me at 4pm|remind me 10 min before';
  const textArbitrary = fc
    .shuffledSubarray(PHRASES.split('|'), { maxLength: 5 })
    .map((phrases) => `Call Ana ${phrases.join(' ')}`);
  const fieldArbitrary = fc.constantFrom(
    ...(Object.keys(PICKED_VALUES) as (keyof typeof PICKED_VALUES)[]),
  );
  const parameters = { seed: 7, numRuns: 300 };

  function removeRepeatedly(draft: QuickAddDraft, field: DraftField, count: number): QuickAddDraft {
    return count === 0
      ? draft
      : removeRepeatedly(removeDraftValue(context, draft, field), field, count - 1);
  }

  it('a picked value takes effect', () => {
    fc.assert(
      fc.property(textArbitrary, fieldArbitrary, (text, field) => {
        const draft = pickDraftValues(context, createDraft(text), {
          [field]: PICKED_VALUES[field],
        });
        expect(resolveTask(draft)[field]).toEqual(PICKED_VALUES[field]);
      }),
      parameters,
    );
  });

  it('a value is removable in at most one step per phrase, without changing the text', () => {
    fc.assert(
      fc.property(textArbitrary, fieldArbitrary, (text, field) => {
        const draft = removeRepeatedly(createDraft(text), field, 5);
        expect(resolveTask(draft)[field]).toEqual(EMPTY_DRAFT_VALUES[field]);
        expect(draft.text).toBe(text);
      }),
      parameters,
    );
  });
});
