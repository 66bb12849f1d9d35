import { describe, expect, it } from 'vitest';
import { completeTask, deleteTask } from '../tasks';
import { TestAccount } from '../testing';
import {
  correctSession,
  endSessionAt,
  extendSession,
  getFocusCycle,
  getRunningSession,
  getTimerState,
  listSessionsBetween,
  listTaskSessions,
  pauseSession,
  resumeSession,
  startSession,
  stopSession,
  sumFocusSec,
} from '.';

function commitAt(account, dayAndTime, action) {
  account.setTime(`2027-01-${dayAndTime}`);
  account.commit(action);
}

function getStateAt(account, dayAndTime) {
  return getTimerState(getRunningSession(account.rows), `2027-01-${dayAndTime}Z`);
}

function listSessions(account) {
  return listSessionsBetween(account.context, '2027-01-11', '2027-01-12');
}

function recordSession(account, kind, durationMin) {
  account.commit((context) => startSession(context, { kind }));
  account.now = new Date(account.now.getTime() + durationMin * 60_000);
  account.commit(stopSession);
}

describe('timer', () => {
  it('derives the remaining time and the overtime from wall-clock time', () => {
    const account = new TestAccount();
    commitAt(account, '11T10:00', startSession);
    expect(getStateAt(account, '11T09:59')).toMatchObject({ remainingSec: 1500, progress: 0 });
    expect(getStateAt(account, '11T10:10')).toMatchObject({
      remainingSec: 900,
      progress: 0.4,
      overtimeSec: 0,
    });
    expect(getStateAt(account, '11T10:27')).toMatchObject({
      remainingSec: 0,
      progress: 1,
      overtimeSec: 120,
    });
  });

  it('does not count an overnight pause', () => {
    const account = new TestAccount();
    commitAt(account, '11T22:00', startSession);
    commitAt(account, '11T22:10', pauseSession);
    commitAt(account, '11T23:00', pauseSession);
    commitAt(account, '12T06:00', resumeSession);
    account.undoLastCommit();
    expect(getStateAt(account, '12T06:05')).toMatchObject({
      remainingSec: 900,
      endsAt: null,
      isForgotten: false,
    });
    commitAt(account, '12T06:10', resumeSession);
    expect(getStateAt(account, '12T06:10').endsAt).toBe('2027-01-12T06:25:00.000Z');
    commitAt(account, '12T06:25', stopSession);
    expect(listSessions(account)).toMatchObject([
      { actualSec: 1500, overtimeSec: 0, pausedSec: 28_800 },
    ]);
  });

  it.each([
    ['10:30', 600, 1200],
    ['10:05', 300, 0],
    ['09:00', 0, 0],
  ])('ends a session paused from 10:10 at %s', (time, actualSec, pausedSec) => {
    const session = {
      startedAt: '2027-01-11T10:00Z',
      pausedAt: '2027-01-11T10:10Z',
      pausedSec: 0,
      plannedSec: 1500,
    };
    expect(endSessionAt(session, `2027-01-11T${time}Z`)).toMatchObject({
      actualSec,
      pausedSec,
      pausedAt: null,
    });
  });

  it.each([
    ['the planned length without a confirmed end', undefined, 1500],
    ['the confirmed end', '2027-01-11T23:40Z', 2400],
  ])('records a forgotten timer with %s', (_, endedAt, actualSec) => {
    const account = new TestAccount();
    commitAt(account, '11T23:00', startSession);
    expect(getStateAt(account, '12T08:00').isForgotten).toBe(true);
    commitAt(account, '12T08:00', (context) => stopSession(context, endedAt));
    expect(listSessions(account)).toMatchObject([{ actualSec }]);
  });

  it('counts a forgotten timer at its planned length while it still runs', () => {
    const account = new TestAccount();
    commitAt(account, '11T23:00', startSession);
    expect(sumFocusSec(listSessions(account), '2027-01-11T23:10Z')).toBe(600);
    expect(sumFocusSec(listSessions(account), '2027-01-12T08:00Z')).toBe(1500);
  });

  it('does not count a break as work when another device left the work session running', () => {
    const account = new TestAccount();
    commitAt(account, '11T10:00', startSession);
    account.addRow('focusSession', {
      kind: 'short',
      plannedSec: 300,
      startedAt: '2027-01-11T10:20:00.000Z',
    });
    commitAt(account, '11T10:25', stopSession);
    expect(listSessions(account)).toMatchObject([{ actualSec: 1200 }, { actualSec: 300 }]);
  });

  it('ends the running session when another task starts, and ignores a repeated start', () => {
    const account = new TestAccount();
    const [first, second] = [account.addTask(), account.addTask()];
    commitAt(account, '11T10:00', (context) => startSession(context, { taskId: first.id }));
    commitAt(account, '11T10:23', (context) => startSession(context, { taskId: second.id }));
    commitAt(account, '11T10:24', (context) => startSession(context, { taskId: second.id }));
    expect(listTaskSessions(account.rows, first.id)).toMatchObject([{ actualSec: 1380 }]);
    expect(getStateAt(account, '11T10:25').endsAt).toBe('2027-01-11T10:48:00.000Z');
  });

  it.each([
    ['10:20', 600],
    ['10:40', 300],
  ])('extends by 5 minutes at %s to %i remaining seconds', (time, remainingSec) => {
    const account = new TestAccount();
    commitAt(account, '11T10:00', startSession);
    commitAt(account, `11T${time}`, (context) => extendSession(context, 5));
    expect(getStateAt(account, `11T${time}`)).toMatchObject({ remainingSec, overtimeSec: 0 });
  });

  it.each([completeTask, deleteTask])('stops only on %o of its own task', (action) => {
    const account = new TestAccount();
    const [task, otherTask] = [account.addTask(), account.addTask()];
    commitAt(account, '11T10:00', (context) => startSession(context, { taskId: task.id }));
    commitAt(account, '11T10:10', (context) => action(context, otherTask.id));
    commitAt(account, '11T10:30', (context) => action(context, task.id));
    expect(listSessions(account)).toMatchObject([{ actualSec: 1800, overtimeSec: 300 }]);
  });

  it.each([
    [600, { overtimeSec: 0, endedAt: '2027-01-11T08:10:00.000Z' }],
    [2400, { overtimeSec: 900, endedAt: '2027-01-11T08:30:00.000Z' }],
  ])(
    'corrects a session to %i seconds without ending it in the future',
    (actualSec, expectedFields) => {
      const account = new TestAccount();
      recordSession(account, 'work', 30);
      account.commit((context) => correctSession(context, listSessions(account)[0].id, actualSec));
      expect(listSessions(account)).toMatchObject([{ actualSec, ...expectedFields }]);
    },
  );

  it('counts overlapping work once and breaks never', () => {
    const account = new TestAccount();
    recordSession(account, 'short', 5);
    for (const [start, end] of [
      ['11:10', '11:35'],
      ['11:00', '11:25'],
    ]) {
      const [startedAt, endedAt] = [start, end].map((time) => `2027-01-11T${time}:00.000Z`);
      account.addRow('focusSession', { plannedSec: 1500, actualSec: 1500, startedAt, endedAt });
    }
    expect(sumFocusSec(listSessions(account), account.now)).toBe(35 * 60);
  });
});

describe('getFocusCycle', () => {
  it('offers the long break after four sessions, across midnight, and then starts again', () => {
    const account = new TestAccount({ now: '2027-01-11T23:00' });
    const steps = Array.from({ length: 5 }, () => {
      const { sessionNumber } = getFocusCycle(account.context);
      recordSession(account, 'work', 25);
      const { nextBreakKind } = getFocusCycle(account.context);
      recordSession(account, nextBreakKind, 1);
      return `${sessionNumber} ${nextBreakKind}`;
    });
    expect(steps).toEqual(['1 short', '2 short', '3 short', '4 long', '1 short']);
  });

  it('ignores an abandoned session and resets after a long gap', () => {
    const account = new TestAccount();
    recordSession(account, 'work', 25);
    recordSession(account, 'work', 1);
    expect(getFocusCycle(account.context).sessionNumber).toBe(2);
    account.setTime('2027-01-11T15:00');
    expect(getFocusCycle(account.context).sessionNumber).toBe(1);
  });
});
