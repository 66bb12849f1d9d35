import { commitTask, TestAccount } from '@nowlane/core/testing';
import { describe, expect, it } from 'vitest';
import { createFormatter } from '../../i18n/formatter';
import { abbreviateTitle, getScheduleLabels } from './taskLabels';

const TODAY = '2027-01-13';
const BLOCK_START = '2027-01-13T10:00:00.000Z';
const formatter = createFormatter({
  locale: 'en-GB',
  timeZone: 'UTC',
  clockFormat: '24h',
  weekStart: 1,
  today: TODAY,
});

describe('getScheduleLabels in a section for today', () => {
  it.each([
    [{ dueDate: TODAY }, null, null],
    [{ dueDate: TODAY, dueTime: '14:00', plannedDate: TODAY }, null, '14:00'],
    [{ dueDate: '2027-01-11', dueTime: '14:00' }, null, 'Monday'],
    [{ dueDate: '2027-01-18', dueTime: '08:00' }, null, 'Monday 08:00'],
    [{ scheduledStart: BLOCK_START }, '10:00', null],
    [{ scheduledStart: BLOCK_START, dueDate: TODAY, dueTime: '17:00' }, '10:00', 'Due 17:00'],
    [{ scheduledStart: '2027-01-15T10:00:00.000Z', dueDate: '2027-01-15' }, 'Friday 10:00', null],
    [{ plannedDate: TODAY, dueDate: '2027-01-14' }, null, 'Due tomorrow'],
    [{ plannedDate: TODAY, dueDate: '2027-01-15', dueTime: '17:00' }, null, 'Due Friday'],
  ])('labels %j', (draft, planLabel, dueLabel) => {
    const account = new TestAccount({ now: `${TODAY}T09:00` });
    const task = account.getRow('task', commitTask(account, draft));
    expect(getScheduleLabels(task, account.context, formatter, TODAY)).toEqual({
      planLabel,
      dueLabel,
    });
  });
});

describe('abbreviateTitle', () => {
  it('does not split a surrogate pair', () => {
    expect(abbreviateTitle(`a${'🎉'.repeat(50)}`)).toBe(`a${'🎉'.repeat(39)}…`);
  });
});
