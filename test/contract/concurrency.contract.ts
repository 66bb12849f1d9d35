import { randomUUID } from 'node:crypto';
import { buildCreate, buildUpdate } from '@nowlane/core';
import { expect } from 'vitest';
import { createEmail } from '../support/email';
import { buildCreates, ProtocolClient } from '../support/protocolClient';
import type { ContractTest } from './fixtures';

export function defineConcurrencyTests(test: ContractTest) {
  test('parallel first sign-ins create one account', async ({ backend }) => {
    const email = createEmail();
    const devices = await Promise.all(
      [1, 2, 3, 4].map(() => ProtocolClient.signIn(backend, email)),
    );
    expect(new Set(devices.map(({ userId }) => userId)).size).toBe(1);
    expect(await devices[0].pullRows('project')).toHaveLength(2);
  });

  test('parallel replays apply once', async ({ phone }) => {
    const id = await phone.createTask();
    const mutation = phone.buildMutation([buildUpdate('task', id, { title: 'Once' })]);
    await Promise.all([1, 2, 3, 4].map(() => phone.pushAccepted(mutation)));
    expect(await phone.pullRow('task', id)).toMatchObject({ updatedAt: mutation.updatedAt });
  });

  test('of two users who create the same id, one is refused', async ({ phone, nonMember }) => {
    const id = randomUUID();
    const results = await Promise.all(
      [phone, nonMember].map((device) =>
        device.pushChanges(buildCreate('task', id, { projectId: device.workId, title: 'T' })),
      ),
    );
    expect(results.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test('parallel starts leave one running work session', async ({ backend, phone }) => {
    const devices = await Promise.all([1, 2, 3, 4].map(() => phone.addDevice()));
    await Promise.all(
      devices.map((device) =>
        device.createRow('focusSession', { plannedSec: 60, startedAt: backend.clock.advance() }),
      ),
    );
    const sessions = await phone.pullRows('focusSession');
    expect(sessions).toHaveLength(4);
    expect(sessions.filter(({ endedAt }) => endedAt === null)).toHaveLength(1);
  });

  test('pulls during parallel edits, moves and membership changes miss nothing', async ({
    phone,
    tablet,
    member,
  }) => {
    const roundCount = 25;
    const taskIds = await Promise.all([1, 2, 3].map(() => phone.createTask()));
    const acceptedIds: string[] = [];

    async function repeatStep(runStep: (taskId: string, isEven: boolean) => Promise<unknown>) {
      for (let index = 0; index < roundCount; index++) {
        await runStep(taskIds[index % taskIds.length], index % 2 === 0);
      }
    }

    await Promise.all([
      repeatStep((id, isEven) =>
        phone.updateRow('task', id, { projectId: isEven ? phone.workId : phone.personalId }),
      ),
      repeatStep((_id, isEven) => phone.setWorkMembers(...(isEven ? [member] : []))),
      ...[tablet, member].map((device) =>
        repeatStep(async (taskId) => {
          const [change] = buildCreates(1, 'subtask', { taskId, title: 'Step' });
          const { status } = await device.pushChanges(
            change,
            buildUpdate('task', taskId, { title: change.id }),
          );
          expect(device === member ? [200, 403] : [200]).toContain(status);
          if (status === 200) acceptedIds.push(change.id);
        }),
      ),
      ...[tablet, member].map((device) => repeatStep(() => device.pull())),
    ]);

    for (const device of [phone, tablet, member]) {
      await device.pull();
      expect(device.rows).toEqual((await device.addDevice()).rows);
    }
    expect(
      phone
        .listRows('subtask')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(acceptedIds.sort());
  });
}
