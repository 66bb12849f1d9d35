import { randomUUID } from 'node:crypto';
import {
  addDays,
  completeTask,
  createProject,
  createTask,
  DAY_MS,
  fromLocalDateTime,
  getSuccessorId,
  getTrialEnd,
  listProjects,
  listSubtasks,
  MINUTE_MS,
  parseQuickAdd,
  setStatus,
  setSubtaskDone,
  startSession,
  stopSession,
  toEpochMs,
  type LocalTime,
} from '@nowlane/core';
import { updateServerRow } from '@nowlane/core/sync';
import { connectCalendar } from '@nowlane/mobile/src/api/calendar';
import {
  findUserByEmail,
  runWrite,
  saveEntitlement,
  signInAccount,
  type RunningServer,
  type ServerContext,
} from '@nowlane/server';
import { openHeadlessAccount, type HeadlessAccount } from '../../test/support/headlessAccount';
import { DEMO_ACCOUNTS, type DemoAccount } from './demoAccounts';
import { COLLABORATOR_TASKS, EXPIRED_TRIAL_TASKS, OWNER_TASKS, type DemoTask } from './demoTasks';
import { getFakeCalendarAddress } from './fakeCalendarAddress';

const COMPLETION_TIMES = ['10:15', '11:30', '10:50', '15:20', '16:45'] as const;

/** A device whose clock the seed sets, so that history is made by the app's own actions. */
type DemoDevice = { account: HeadlessAccount; clock: { timeMs: number } };

async function openDemoDevice(
  { url, context }: RunningServer,
  { email, displayName }: DemoAccount,
): Promise<DemoDevice> {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const session = await signInAccount(context, { email, displayName, timezone });
  const clock = { timeMs: Date.now() };
  return { clock, account: await openHeadlessAccount(url, session, () => clock.timeMs) };
}

function addDemoTask({ account, clock }: DemoDevice, task: DemoTask): void {
  const {
    text,
    ageDays = 0,
    completionAgeDays = [],
    focusMin,
    isStarted,
    isPlannedToday,
    block,
    ...draft
  } = task;
  const { today, timeZone, rows } = account.getContext();
  const projects = listProjects(rows);
  let taskId: string = randomUUID();

  function setClock(dayCount: number, time: LocalTime, delayMin = 0): void {
    clock.timeMs = Math.min(
      Date.now(),
      toEpochMs(fromLocalDateTime(addDays(today, -dayCount), time, timeZone)) +
        delayMin * MINUTE_MS,
    );
  }

  setClock(ageDays, '06:00');
  account.commit((context) => {
    const members = projects.flatMap((project) =>
      project.members.map(({ id, displayName }) => ({ id, name: displayName })),
    );
    const parsed = parseQuickAdd(text, {
      now: context.now,
      timeZone,
      dateOrder: 'dmy',
      projects,
      members,
    });
    return createTask(context, {
      ...parsed,
      ...draft,
      id: taskId,
      plannedDate: isPlannedToday ? today : null,
      scheduledStart:
        block && fromLocalDateTime(addDays(today, block.dayOffset), block.time, timeZone),
    });
  });
  const [firstSubtask] = listSubtasks(account.getContext().rows, taskId);
  if (isStarted && firstSubtask) {
    account.commit((context) => [
      ...setStatus(context, taskId, 'doing'),
      ...setSubtaskDone(context, firstSubtask.id, true),
    ]);
  }
  for (const dayCount of completionAgeDays) {
    if (block) setClock(dayCount, block.time, focusMin);
    else setClock(dayCount, COMPLETION_TIMES[dayCount] ?? COMPLETION_TIMES[0]);
    if (focusMin) {
      clock.timeMs -= focusMin * MINUTE_MS;
      account.commit((context) => startSession(context, { taskId }));
      clock.timeMs += focusMin * MINUTE_MS;
      account.commit((context) => stopSession(context));
    }
    account.commit((context) => completeTask(context, taskId));
    taskId = getSuccessorId(taskId);
  }
  clock.timeMs = Date.now();
}

async function seedDevice(device: DemoDevice, tasks: DemoTask[]): Promise<void> {
  await device.account.requireSync();
  for (const task of tasks) addDemoTask(device, task);
  await device.account.requireSync();
}

export function expireTrial(context: ServerContext, userId: string): Promise<void> {
  const trialEndsAt = getTrialEnd(Date.now() - 10 * DAY_MS);
  return runWrite(context, { actorId: userId }, async ({ database, editRows }) => {
    await editRows((draft) => updateServerRow(draft, 'user', userId, { trialEndsAt }));
    await saveEntitlement(database, {
      userId,
      plan: 'trial',
      activeUntil: trialEndsAt,
      source: 'trial',
    });
  });
}

/** Creates the demo accounts, with data relative to today, unless they exist. */
export async function seedDemoAccounts(server: RunningServer): Promise<void> {
  const { context } = server;
  if (await findUserByEmail(context.pool, DEMO_ACCOUNTS.owner.email)) return;
  const owner = await openDemoDevice(server, DEMO_ACCOUNTS.owner);
  const collaborator = await openDemoDevice(server, DEMO_ACCOUNTS.collaborator);
  const expiredTrial = await openDemoDevice(server, DEMO_ACCOUNTS.expiredTrial);

  try {
    const projectId = randomUUID();
    const memberIds = [owner.account.userId, collaborator.account.userId];
    await owner.account.commitAndSync((current) =>
      createProject(current, { id: projectId, name: 'Home', kind: 'personal' }),
    );
    await runWrite(context, { actorId: owner.account.userId }, ({ editRows }) =>
      editRows((draft) => updateServerRow(draft, 'project', projectId, { memberIds })),
    );

    await seedDevice(owner, OWNER_TASKS);
    await connectCalendar(owner.account.http, {
      address: getFakeCalendarAddress(owner.account.userId),
    });
    await seedDevice(collaborator, COLLABORATOR_TASKS);
    await seedDevice(expiredTrial, EXPIRED_TRIAL_TASKS);
    await expireTrial(context, expiredTrial.account.userId);
  } finally {
    await Promise.all(
      [owner, collaborator, expiredTrial].map(({ account }) => account.closeAccount()),
    );
  }
}
