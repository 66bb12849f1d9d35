import { randomUUID } from 'node:crypto';
import { buildCreate, DAY_MS, getSuccessorId, TRIAL_DAYS } from '@nowlane/core';
import { expect } from 'vitest';
import { buildRefusal } from '../support/expectedErrors';
import { buildCreates } from '../support/protocolClient';
import { LOCATION_FIELDS, type ContractTest } from './fixtures';
import { buildCompletion, createDailyTask } from './recurrence.contract';

const TRIAL_MS = TRIAL_DAYS * DAY_MS;

export function definePlanTests(test: ContractTest) {
  test('a new location reminder or template needs a plan', async ({ backend, phone }) => {
    backend.clock.advance(TRIAL_MS);
    const taskId = await phone.createTask();
    await phone.createRow('reminder', { taskId, offsetMin: 0 });
    const changesByFeature = {
      locationReminders: buildCreate('reminder', randomUUID(), { taskId, ...LOCATION_FIELDS }),
      customTemplates: buildCreate('template', randomUUID(), { name: 'Trip' }),
    };
    for (const [feature, change] of Object.entries(changesByFeature)) {
      expect(await phone.pushChanges(change)).toMatchObject(
        buildRefusal(403, 'PLAN_REQUIRED', { feature }),
      );
    }
    await backend.saveEntitlement({
      userId: phone.userId,
      plan: 'lifetime',
      activeUntil: null,
      source: 'test',
    });
    expect((await phone.pushChanges(...Object.values(changesByFeature))).status).toBe(200);
  });

  test('edits, restores and next instances need no plan', async ({ backend, phone }) => {
    const { taskId } = await createDailyTask(phone);
    const reminderId = await phone.createRow('reminder', { taskId, ...LOCATION_FIELDS });
    const templateId = await phone.createRow('template', { name: 'Trip' });
    backend.clock.advance(TRIAL_MS);

    for (const deleted of [true, false]) {
      await phone.updateRow('template', templateId, { deleted });
      await phone.updateRow('reminder', reminderId, { deleted });
    }
    await phone.updateRow('template', templateId, { items: ['Passport'] });
    await phone.updateRow('reminder', reminderId, { radiusM: 500 });
    await phone.pushAccepted((await buildCompletion(phone, taskId)).completion);
    expect(await phone.pullRow('reminder', getSuccessorId(reminderId))).toMatchObject({
      type: 'location',
      radiusM: 500,
    });
  });

  test('a row made offline during the trial is accepted, but a new session cannot backdate', async ({
    backend,
    phone,
  }) => {
    const [offline, backdated] = buildCreates(2, 'template', { name: 'Trip' }).map((change) =>
      phone.buildMutation([change]),
    );
    backend.clock.advance(TRIAL_MS);
    await phone.pushAccepted(offline);
    expect(await (await phone.addDevice()).push(backdated)).toMatchObject([
      buildRefusal(403, 'PLAN_REQUIRED'),
    ]);
  });
}
