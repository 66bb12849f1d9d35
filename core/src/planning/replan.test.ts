import { expect, test } from 'vitest';
import { startSession } from '../focus';
import { buildEvent, buildRule, commitTask, getTestInstant, TestAccount } from '../testing';
import { getAgenda } from './agenda';
import { applySchedule, computeReplan } from './replan';

function addBlock(account, time, estimateMin, fields = {}) {
  return account.addTask({
    plannedDate: '2027-01-11',
    scheduledStart: getTestInstant(time),
    estimateMin,
    isAutoScheduled: true,
    ...fields,
  }).id;
}

function replanDay(account, events = []) {
  const schedule = computeReplan(account.context, events);
  account.commit((context) => applySchedule(context, schedule));
  return schedule;
}

function listStartTimes(account, ids) {
  return ids.map((id) => account.getRow('task', id).scheduledStart?.slice(11, 16) ?? null);
}

function isLateAt(account, time) {
  account.setTime(`2027-01-11T${time}`);
  return getAgenda(account.context).isRunningLate;
}

test('moves missed and automatic blocks in their order, around events and manual blocks', () => {
  const account = new TestAccount();
  const ids = [
    addBlock(account, '09:00', 30, { isAutoScheduled: false }),
    addBlock(account, '09:35', 30),
    addBlock(account, '10:10', 30, { priority: 3 }),
    addBlock(account, '11:30', 30, { isAutoScheduled: false }),
  ];
  expect(isLateAt(account, '09:29')).toBe(false);
  expect(isLateAt(account, '10:02')).toBe(true);
  replanDay(account, [buildEvent('lunch', '12:00', '13:00')]);
  expect(listStartTimes(account, ids)).toEqual(['10:05', '10:40', '13:05', '11:30']);
  expect(isLateAt(account, '10:02')).toBe(false);

  account.undoLastCommit();
  expect(listStartTimes(account, ids)).toEqual(['09:00', '09:35', '10:10', '11:30']);
});

test('extends the block of a timer that runs over and moves the rest behind it', () => {
  const account = new TestAccount({ now: '2027-01-11T09:00' });
  const ids = [addBlock(account, '09:00', 25), addBlock(account, '09:30', 25)];
  account.commit((context) => startSession(context, { taskId: ids[0] }));
  expect(isLateAt(account, '09:40')).toBe(true);
  replanDay(account);
  expect(listStartTimes(account, ids)).toEqual(['09:00', '09:55']);
  expect(account.getRow('task', ids[0])).toMatchObject({ blockMin: 50, estimateMin: 25 });
  expect(isLateAt(account, '09:45')).toBe(false);
});

test('overtime counts as late once it delays another block', () => {
  const account = new TestAccount({ now: '2027-01-11T09:00' });
  addBlock(account, '09:40', 60);
  const { id } = account.addTask();
  account.commit((context) => startSession(context, { taskId: id }));
  expect(isLateAt(account, '09:30')).toBe(false);
  expect(isLateAt(account, '09:41')).toBe(true);
});

test('a task that no longer fits stays on Today without a time', () => {
  const account = new TestAccount({ now: '2027-01-11T17:00' });
  const ids = [addBlock(account, '14:00', 45), addBlock(account, '15:00', 45)];
  expect(replanDay(account).unscheduled).toEqual([
    { taskId: ids[1], durationMin: 45, reason: 'dayFull' },
  ]);
  expect(listStartTimes(account, ids)).toEqual(['17:00', null]);
  expect(account.getRow('task', ids[1]).plannedDate).toBe('2027-01-11');
});

test('keeps the manual block of a recurring task, which its next instance inherits', () => {
  const account = new TestAccount();
  commitTask(account, { recurrence: buildRule(), scheduledStart: getTestInstant('09:00') });
  expect(isLateAt(account, '12:00')).toBe(false);
  expect(replanDay(account).blocks).toEqual([]);
});

test('after working hours, replans the evening and leaves the day to Wrap up', () => {
  const account = new TestAccount();
  const ids = [addBlock(account, '09:00', 120), addBlock(account, '19:00', 30)];
  expect(isLateAt(account, '18:30')).toBe(false);
  expect(isLateAt(account, '20:00')).toBe(true);
  replanDay(account);
  expect(listStartTimes(account, ids)).toEqual(['09:00', '20:00']);
});

test('leaves out the least urgent task and keeps the order of the others', () => {
  const account = new TestAccount({ now: '2027-01-11T16:00' });
  const ids = [
    addBlock(account, '13:00', 45),
    addBlock(account, '14:00', 45),
    addBlock(account, '15:00', 45, { dueDate: '2027-01-11' }),
  ];
  replanDay(account);
  expect(listStartTimes(account, ids)).toEqual(['16:00', null, '16:50']);
});

test('a plan that includes the evening keeps it', () => {
  const account = new TestAccount({ now: '2027-01-11T17:30' });
  const ids = [addBlock(account, '16:00', 60), addBlock(account, '17:05', 90)];
  replanDay(account);
  expect(listStartTimes(account, ids)).toEqual(['17:30', '18:35']);
});
