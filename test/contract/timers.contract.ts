import { buildUpdate } from '@nowlane/core';
import { updateServerRow } from '@nowlane/core/sync';
import { expect } from 'vitest';
import { LOCATION_FIELDS, type ContractTest } from './fixtures';

export function defineTimerTests(test: ContractTest) {
  test("a relative reminder follows another member's change of the deadline", async ({
    backend,
    phone,
    member,
  }) => {
    const taskId = await phone.createTask({ dueAt: '2030-07-20T17:00:00.000Z' });
    const id = await member.createRow('reminder', {
      taskId,
      offsetMin: 15,
      snoozedUntil: '2030-07-20T18:00:00.000Z',
    });
    await backend.editRows((draft) => updateServerRow(draft, 'reminder', id, { sent: true }));
    await phone.updateRow('task', taskId, { title: 'Renamed' });
    expect(await member.pullRow('reminder', id)).toMatchObject({
      fireAt: '2030-07-20T16:45:00.000Z',
      sent: true,
    });

    await phone.updateRow('task', taskId, { dueAt: null, dueDate: '2030-07-21' });
    expect(await member.pullRow('reminder', id)).toMatchObject({
      fireAt: '2030-07-21T12:45:00.000Z',
      sent: false,
      snoozedUntil: null,
    });
    await phone.updateRow('task', taskId, { dueAt: null, dueDate: null });
    expect(await member.pullRow('reminder', id)).toMatchObject({ fireAt: null });
  });

  test("an all-day reminder follows its user's zone and settings", async ({ phone }) => {
    const taskId = await phone.createTask({ dueDate: '2030-07-20' });
    const id = await phone.createRow('reminder', { taskId, offsetMin: 0 });
    await phone.updateRow('settings', phone.userId, { allDayReminderTime: '10:30' });
    expect(await phone.pullRow('reminder', id)).toMatchObject({
      fireAt: '2030-07-20T10:30:00.000Z',
    });
    await phone.updateRow('user', phone.userId, { timezone: 'Asia/Tokyo' });
    expect(await phone.pullRow('reminder', id)).toMatchObject({
      fireAt: '2030-07-20T01:30:00.000Z',
    });
  });

  test('a device sets sent on a location reminder but not on a time reminder', async ({
    phone,
  }) => {
    const taskId = await phone.createTask();
    for (const [fields, expectedSent] of [
      [LOCATION_FIELDS, true],
      [{ fireAt: '2030-01-01T00:00:00Z' }, false],
    ]) {
      const id = await phone.createRow('reminder', { taskId, ...fields });
      await phone.updateRow('reminder', id, { sent: true });
      expect(await phone.pullRow('reminder', id)).toMatchObject({ sent: expectedSent });
    }
  });

  test('undoing a reschedule does not make a past reminder fire again', async ({ phone }) => {
    const pastState = { fireAt: '2027-01-01T09:00:00.000Z', sent: true };
    const id = await phone.createRow('reminder', {
      taskId: await phone.createTask(),
      ...pastState,
    });
    await phone.updateRow('reminder', id, { fireAt: '2030-01-01T09:00:00.000Z', sent: true });
    expect(await phone.pullRow('reminder', id)).toMatchObject({ sent: false });
    await phone.updateRow('reminder', id, pastState);
    expect(await phone.pullRow('reminder', id)).toMatchObject(pastState);
  });

  test.for([
    ['11:00', '11:10'],
    ['11:10', '11:00'],
  ])(
    'of sessions from %s and %s, the earlier ends where the later starts',
    async (times, { phone }) => {
      for (const time of times) {
        await phone.createRow('focusSession', {
          plannedSec: 1_500,
          startedAt: `2027-01-11T${time}:00Z`,
        });
      }
      const sessions = await phone.pullRows('focusSession');
      expect(sessions.sort((a, b) => a.startedAt.localeCompare(b.startedAt))).toMatchObject([
        { endedAt: '2027-01-11T11:10:00.000Z', actualSec: 600 },
        { endedAt: null },
      ]);
    },
  );

  test("an offline session's own end replaces the end that the server derived", async ({
    phone,
    tablet,
  }) => {
    const id = await phone.createRow('focusSession', {
      plannedSec: 1_500,
      startedAt: '2027-01-11T11:00:00Z',
    });
    const endFields = { endedAt: '2027-01-11T11:05:00.000Z', actualSec: 300 };
    const stop = phone.buildMutation([buildUpdate('focusSession', id, endFields)]);
    await tablet.createRow('focusSession', {
      plannedSec: 1_500,
      startedAt: '2027-01-11T11:10:00Z',
    });
    await phone.pushAccepted(stop);
    expect(await phone.pullRow('focusSession', id)).toMatchObject(endFields);
  });
}
