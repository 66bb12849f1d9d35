import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../model';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { listEventsOnDate, mergeCalendarResults } from './calendarEvents';
import { calendarConnectionSchema } from './calendarRequests';
import {
  countUnscheduledTasks,
  listCalendarEntries,
  listUnscheduledTasks,
  resizeTask,
} from './calendarTasks';
import { fromGridMinute, layOutDay, snapToGrid, toGridMinute } from './gridLayout';
import { createSpan, getTaskSpan } from './timeSpan';

const DATE = '2027-01-11';
const UTC = { timeZone: 'UTC', settings: DEFAULT_SETTINGS };
const LATE_ROLLOVER = { timeZone: 'UTC', settings: { ...DEFAULT_SETTINGS, dayStartHour: 4 } };

function getInstant(time, date = DATE) {
  return `${date}T${time}:00.000Z`;
}

test.each([
  [{ scheduledStart: getInstant('09:00'), blockMin: 65, estimateMin: 50 }, '09:00', '10:05'],
  [
    { scheduledStart: getInstant('09:00'), dueAt: getInstant('17:00'), estimateMin: 50 },
    '09:00',
    '09:50',
  ],
  [{ dueAt: getInstant('17:00') }, '17:00', '17:25'],
])('the span of %j is %s to %s', (fields, start, end) => {
  const account = new TestAccount();
  expect(getTaskSpan(account.addTask(fields), account.context)).toEqual({
    startAt: getInstant(start),
    endAt: getInstant(end),
  });
});

test('events belong to logical days, and their ends are exclusive', () => {
  const events = [
    { id: 'after midnight', isAllDay: false, ...createSpan(getInstant('02:00', '2027-01-12'), 30) },
    { id: 'previous day', isAllDay: false, ...createSpan(getInstant('03:00'), 60) },
    { id: 'zero length', isAllDay: false, ...createSpan(getInstant('04:00'), 0) },
    { id: 'ended', isAllDay: true, startDate: '2027-01-10', endDate: DATE },
    { id: 'all day', isAllDay: true, startDate: '2027-01-10', endDate: '2027-01-12' },
  ];
  expect(listEventsOnDate(events, DATE, LATE_ROLLOVER).map(({ id }) => id)).toEqual([
    'all day',
    'zero length',
    'after midnight',
  ]);
});

test('an unreadable calendar keeps its cached events and a disconnected one loses them', () => {
  const cache = ['a', 'b', 'c'].map((id) => ({ integration: { id }, events: [id] }));
  const results = [
    { integration: { id: 'a' }, events: null },
    { integration: { id: 'b' }, events: [] },
  ];
  expect(mergeCalendarResults(cache, results).map(({ events }) => events)).toEqual([['a'], []]);
});

test('segments stay within the day and never share both a lane and a minute', () => {
  const spans = fc
    .tuple(fc.integer({ min: -300, max: 1_500 }), fc.nat(400))
    .map(([offsetMin, durationMin]) =>
      createSpan(createSpan(getInstant('00:00'), offsetMin).endAt, durationMin),
    );
  fc.assert(
    fc.property(fc.array(spans, { maxLength: 15 }), (items) => {
      const segments = layOutDay(items, DATE, UTC);
      return segments.every(
        (a) =>
          a.startMin >= 0 &&
          a.endMin <= 1_440 &&
          a.laneIndex < a.laneCount &&
          segments
            .filter((b) => a !== b && a.startMin < b.endMin && b.startMin < a.endMin)
            .every((b) => a.laneIndex !== b.laneIndex && a.laneCount === b.laneCount),
      );
    }),
    { seed: 1 },
  );
});

test('consecutive blocks keep the full width, and a block is split at the end of the day', () => {
  const items = [createSpan(getInstant('23:15'), 15), createSpan(getInstant('23:30'), 90)];
  expect(layOutDay(items, DATE, UTC)).toMatchObject([
    { laneCount: 1 },
    { laneCount: 1, endMin: 1_440, includesEnd: false },
  ]);
  expect(layOutDay(items, '2027-01-12', UTC)).toMatchObject([
    { startMin: 0, endMin: 60, includesEnd: true },
  ]);
});

test('consecutive five-minute blocks are drawn one below the other', () => {
  const items = [
    ['09:00', 5],
    ['09:10', 5],
    ['09:20', 40],
  ].map(([time, durationMin]) => createSpan(getInstant(time), durationMin));
  expect(layOutDay(items, DATE, UTC)).toMatchObject([
    { startMin: 540, laneCount: 1 },
    { startMin: 555, laneCount: 1 },
    { startMin: 570, endMin: 600, laneCount: 1 },
  ]);
});

test('a deadline of 23:59 is an all-day entry that does not reach into the next day', () => {
  const account = new TestAccount();
  account.addTask({ dueAt: getInstant('23:59'), estimateMin: 60 });
  const listEntries = (date) =>
    listCalendarEntries(account.context, { firstDate: date, lastDate: date });
  expect(listEntries(DATE)).toMatchObject([{ span: null, date: DATE }]);
  expect(listEntries('2027-01-12')).toEqual([]);
});

test('grid minutes follow the wall clock and the start of the logical day', () => {
  const london = { ...UTC, timeZone: 'Europe/London' };
  expect(fromGridMinute('2027-03-28', 540, london)).toBe(getInstant('08:00', '2027-03-28'));
  expect(toGridMinute(getInstant('08:00', '2027-03-28'), london)).toBe(540);
  expect(fromGridMinute(DATE, 21 * 60, LATE_ROLLOVER)).toBe(getInstant('01:00', '2027-01-12'));
  expect([-20, 547, 548, 1_500].map((minutes) => snapToGrid(minutes))).toEqual([
    0, 540, 555, 1_425,
  ]);
});

test('entries include future occurrences and omit tasks of other members', () => {
  const account = new TestAccount();
  const projectId = account.workProjectId;
  commitTask(account, { title: 'Stretch', recurrence: buildRule({ time: '09:00', interval: 2 }) });
  commitTask(account, { title: 'Water', recurrence: buildRule({ fromCompletion: true }) });
  account.addTask({ projectId, assigneeId: addProjectMember(account, projectId), dueDate: DATE });
  const entries = listCalendarEntries(account.context, { firstDate: DATE, lastDate: '2027-01-14' });
  expect(
    entries.map(({ task, state, span, date }) => [task.title, state, span?.startAt ?? date]),
  ).toEqual([
    ['Stretch', 'open', getInstant('09:00')],
    ['Water', 'open', DATE],
    ['Stretch', 'preview', getInstant('09:00', '2027-01-13')],
  ]);
});

test('unscheduled tasks are ordered by date, then priority, and can be searched', () => {
  const account = new TestAccount();
  account.addTask({ title: 'Café' });
  account.addTask({ title: 'Urgent', priority: 3 });
  account.addTask({ title: 'Due', dueDate: DATE, projectId: account.workProjectId });
  account.addTask({ title: 'Timed', dueAt: getInstant('09:00') });
  expect(countUnscheduledTasks(account.context)).toBe(3);
  expect(listUnscheduledTasks(account.context, 2)).toMatchObject([
    { title: 'Due' },
    { title: 'Urgent' },
  ]);
  expect(listUnscheduledTasks(account.context, 2, 'cafe')).toMatchObject([{ title: 'Café' }]);
});

test('resizing replaces the length that the scheduler chose', () => {
  const account = new TestAccount();
  const { id } = account.addTask({
    scheduledStart: getInstant('09:00'),
    plannedDate: DATE,
    blockMin: 65,
  });
  account.commit((context) => resizeTask(context, id, 30));
  expect(account.getRow('task', id)).toMatchObject({ estimateMin: 30, blockMin: null });
});

test('a pasted webcal address becomes an HTTPS address', () => {
  expect(calendarConnectionSchema.parse({ address: ' WEBCAL://example.com/a.ics\n' })).toEqual({
    address: 'https://example.com/a.ics',
  });
  expect(calendarConnectionSchema.safeParse({ address: 'ftp://example.com/a.ics' }).success).toBe(
    false,
  );
});
