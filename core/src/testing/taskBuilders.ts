import { RECURRENCE_DEFAULTS, type CalendarEvent, type RecurrenceRule } from '../model';
import { putRows } from '../rows';
import { createTask, type TaskDraft } from '../tasks';
import type { Instant, LocalTime } from '../time';
import type { TestAccount } from './testAccount';

/** Returns an all-day daily rule in UTC from 2027-01-11, with `fields` applied. */
export function buildRule(fields: Partial<RecurrenceRule> = {}): RecurrenceRule {
  return {
    ...RECURRENCE_DEFAULTS,
    rule: 'daily',
    startDate: '2027-01-11',
    timeZone: 'UTC',
    ...fields,
  };
}

/** Commits `createTask` and returns the task's id. */
export function commitTask(account: TestAccount, draft: Partial<TaskDraft> = {}): string {
  const id = account.context.createId();
  account.commit((context) => createTask(context, { title: 'Task', ...draft, id }));
  return id;
}

/** Adds another user to a project, as a pull would, and returns that user's id. */
export function addProjectMember(account: TestAccount, projectId: string): string {
  const memberId = account.context.createId();
  const project = account.getRow('project', projectId);
  account.rows = putRows(account.rows, {
    project: [{ ...project, memberIds: [...project.memberIds, memberId] }],
  });
  return memberId;
}

/** Returns the instant of a UTC `time` on the default date of a `TestAccount`. */
export function getTestInstant(time: LocalTime): Instant {
  return `2027-01-11T${time}:00.000Z`;
}

/** Returns a busy calendar event on the default date of a `TestAccount`. */
export function buildEvent(title: string, startTime: LocalTime, endTime: LocalTime): CalendarEvent {
  const span = { startAt: getTestInstant(startTime), endAt: getTestInstant(endTime) };
  return { ...span, id: title, title, isBusy: true, isAllDay: false };
}
