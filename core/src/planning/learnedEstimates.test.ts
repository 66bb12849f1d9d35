import { expect, test } from 'vitest';
import { getTaskDurationMin } from '../calendar';
import { startSession } from '../focus';
import { completeTask, setTimeBlock, updateTask } from '../tasks';
import { getTestInstant, TestAccount } from '../testing';
import { MINUTE_MS } from '../time';
import { applyDayPlan, buildDayPlan, getDayCommitments } from './dayPlan';
import { createDurationEstimator } from './learnedEstimates';

/** Completes one task with an estimate of 20 minutes for each of `actualMinValues`. */
function addSamples(account, actualMinValues, fields = {}) {
  for (const actualMin of actualMinValues) {
    const { id } = account.addTask({ estimateMin: 20, ...fields });
    account.commit((context) => startSession(context, { taskId: id }));
    account.now = new Date(account.now.getTime() + actualMin * MINUTE_MS);
    account.commit((context) => completeTask(context, id));
  }
}

function estimateTask(account, fields) {
  const task = account.addTask(fields);
  return createDurationEstimator(account.context)(task);
}

test('applies the median of a project from the fifth timed task on', () => {
  const account = new TestAccount();
  addSamples(account, [20, 24, 0, 28, 120]);
  expect(estimateTask(account, { estimateMin: 50 })).toEqual({ durationMin: 50, factor: null });

  addSamples(account, [26]);
  expect(estimateTask(account, { estimateMin: 50 })).toEqual({
    durationMin: 65,
    factor: { scope: 'project', scopeId: account.personalProjectId, value: 1.3 },
  });
  expect(
    estimateTask(account, { estimateMin: 50, projectId: account.workProjectId }).durationMin,
  ).toBe(50);
  expect(estimateTask(account, { estimateMin: null })).toEqual({ durationMin: 25, factor: null });
});

test('prefers the series to the project', () => {
  const account = new TestAccount();
  const seriesId = account.context.createId();
  addSamples(account, Array(5).fill(10), { seriesId });
  addSamples(account, Array(8).fill(40));
  expect(estimateTask(account, { estimateMin: 20, seriesId }).durationMin).toBe(10);
  expect(estimateTask(account, { estimateMin: 20 }).durationMin).toBe(40);
});

test('follows recent samples', () => {
  const account = new TestAccount();
  addSamples(account, [...Array(30).fill(40), ...Array(11).fill(20)]);
  expect(estimateTask(account, { estimateMin: 20 }).durationMin).toBe(20);
});

test('the plan reserves the learned duration and reports each factor once', () => {
  const account = new TestAccount({ now: '2027-01-11T05:00' });
  addSamples(account, Array(5).fill(30));
  const tasks = [20, 40].map((estimateMin) => account.addTask({ estimateMin }));
  const { context } = account;
  const plan = buildDayPlan(context, getDayCommitments(context, context.today, []), { tasks });
  expect(plan).toMatchObject({ plannedMin: 90, factors: [{ value: 1.5 }] });
});

test('a dragged block keeps its learned duration until the user sets another length', () => {
  const account = new TestAccount({ now: '2027-01-11T05:00' });
  addSamples(account, Array(5).fill(30));
  const task = account.addTask({ estimateMin: 40 });
  const getDurationMin = () => getTaskDurationMin(account.getRow('task', task.id), account.context);
  const buildPinnedPlan = (context, isResized) =>
    buildDayPlan(context, getDayCommitments(context, context.today, []), {
      tasks: [task],
      pinnedBlocks: { [task.id]: { startAt: getTestInstant('14:00'), isResized } },
    });
  expect(buildPinnedPlan(account.context, true).plannedMin).toBe(40);

  account.commit((context) => applyDayPlan(context, buildPinnedPlan(context, false)));
  expect(getDurationMin()).toBe(60);
  account.commit((context) => setTimeBlock(context, task.id, { startAt: getTestInstant('16:00') }));
  expect(getDurationMin()).toBe(60);
  account.commit((context) => updateTask(context, task.id, { estimateMin: 15 }));
  expect(getDurationMin()).toBe(15);
});
