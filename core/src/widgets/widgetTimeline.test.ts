import { expect, test } from 'vitest';
import { completeTask } from '../tasks';
import { TestAccount } from '../testing';
import { buildWidgetTimeline } from './widgetTimeline';

function listNowTitles(account, options) {
  return buildWidgetTimeline(account.context, options).map(({ startAt, nowTask }) => [
    startAt.slice(5, 16),
    nowTask?.title,
  ]);
}

function addBlock(account) {
  account.addTask({ title: 'untimed', dueDate: '2027-01-11' });
  account.addTask({
    title: 'block',
    plannedDate: '2027-01-11',
    scheduledStart: '2027-01-11T10:00:00.000Z',
    estimateMin: 30,
  });
}

test('starts a snapshot at each boundary of a timed task and of the day', () => {
  const account = new TestAccount();
  addBlock(account);
  expect(listNowTitles(account, { snapshotLimits: [10, 10] })).toEqual([
    ['01-11T08:00', 'untimed'],
    ['01-11T10:00', 'block'],
    ['01-11T10:30', 'block'],
    ['01-12T00:00', undefined],
  ]);
});

test('extends the last snapshot that the limit allows to the end of its day', () => {
  const account = new TestAccount();
  addBlock(account);
  const snapshots = buildWidgetTimeline(account.context, { snapshotLimits: [2] });
  expect(snapshots.map(({ endAt }) => endAt.slice(5, 16))).toEqual(['01-11T10:00', '01-12T00:00']);
});

test('rolls over at the day start hour of the account, across a daylight-saving change', () => {
  const account = new TestAccount({
    now: '2027-03-13T01:00',
    timeZone: 'America/New_York',
    settings: { dayStartHour: 4 },
  });
  const { id } = account.addTask({ dueDate: '2027-03-12' });
  account.addTask({ dueDate: '2027-03-12' });
  account.commit((context) => completeTask(context, id));
  expect(buildWidgetTimeline(account.context, { snapshotLimits: [1, 1] })).toMatchObject([
    {
      date: '2027-03-12',
      endAt: '2027-03-13T09:00:00.000Z',
      overdueCount: 0,
      progress: { doneCount: 1, totalCount: 2 },
    },
    {
      date: '2027-03-13',
      endAt: '2027-03-14T08:00:00.000Z',
      overdueCount: 1,
      progress: { doneCount: 0, totalCount: 0 },
    },
  ]);
});

test('honours "Not now", and lists a bounded number of tasks with the overdue ones last', () => {
  const account = new TestAccount();
  for (let index = 0; index < 20; index++)
    account.addTask({ title: 'late', dueDate: '2027-01-01' });
  const { id } = account.addTask({ title: 'skipped', dueDate: '2027-01-11' });
  account.addTask({ title: 'offered', dueDate: '2027-01-11' });
  const [{ nowTask, nextTasks, overdueCount }] = buildWidgetTimeline(account.context, {
    snapshotLimits: [1],
    skippedTaskIds: [id],
  });
  expect(nowTask.title).toBe('offered');
  expect(nextTasks.map(({ title }) => title)).toEqual(['skipped', ...Array(7).fill('late')]);
  expect(overdueCount).toBe(20);
});
