import { randomUUID } from 'node:crypto';
import type { EntityName } from '@nowlane/core';
import { createFeedProvider } from '@nowlane/server';
import { afterAll } from 'vitest';
import { getFakeCalendarAddress } from '../../dev/demo/fakeCalendarAddress';
import { getFakeNotionToken } from '../../dev/demo/fakeNotionToken';
import { fakeReceiptVerifier } from '../../dev/server/fakeReceiptVerifier';
import { startIdentityIssuer } from '../../dev/server/identityIssuer';
import { createFakeCalendar } from '../fakes/fakeCalendar';
import { createFakeNotion } from '../fakes/fakeNotion';
import type { ServerBackend } from '../support/backends';
import { ProtocolClient } from '../support/protocolClient';
import { inviteToWork, setUpServerBackend } from './fixtures';

/** Starts a server with every fake provider for the calling test file. */
export async function setUpBackendWithProviders() {
  const issuer = await startIdentityIssuer();
  afterAll(issuer.close);
  const getBackend = setUpServerBackend(
    { ...issuer.environment, CREDENTIAL_KEY: randomUUID() },
    {
      identityEndpoints: issuer.endpoints,
      receiptVerifier: fakeReceiptVerifier,
      calendarProvider: createFakeCalendar(createFeedProvider()),
      notionProvider: createFakeNotion(),
    },
  );
  return { issuer, getBackend };
}

/**
 * Creates an owner with one row of every entity, both integrations and a pending invite. Their Work
 * project has a member and had another, who created a task in it.
 */
export async function createSharedAccount(backend: ServerBackend) {
  const [owner, member, removedMember, nonMember, invitee] = await Promise.all(
    Array.from({ length: 5 }, () => ProtocolClient.signIn(backend)),
  );
  const projectId = owner.workId;
  await owner.setWorkMembers(member, removedMember);
  const recurrenceId = await removedMember.createRow('recurrence', {
    rule: 'daily',
    startDate: '2027-01-11',
    timeZone: 'UTC',
  });
  const taskId = await removedMember.createTask({
    projectId,
    recurrenceId,
    assigneeId: owner.userId,
  });
  const rowIds: Record<EntityName, string> = {
    user: owner.userId,
    settings: owner.userId,
    project: projectId,
    recurrence: recurrenceId,
    task: taskId,
    subtask: await owner.createRow('subtask', { taskId, title: 'Step' }),
    reminder: await owner.createRow('reminder', { taskId }),
    focusSession: await owner.createRow('focusSession', {
      taskId,
      plannedSec: 60,
      startedAt: backend.clock.getNow(),
    }),
    template: await owner.createRow('template', { name: 'Packing' }),
    savedPlace: await owner.createRow('savedPlace', { name: 'Home', lat: 1, lng: 2 }),
    notification: (await owner.pullRows('notification'))[0].id,
  };
  await removedMember.pull();
  await owner.sendRequest('DELETE', `/projects/${projectId}/members/${removedMember.userId}`);

  await owner.sendRequest('POST', '/notion/connection', {
    token: getFakeNotionToken(owner.userId),
  });
  await owner.sendRequest('POST', '/calendar/connections', {
    address: getFakeCalendarAddress(owner.userId),
  });
  const [{ id: integrationId }] = (await owner.sendRequest('GET', '/integrations')).body;
  const invite = await inviteToWork(owner, invitee.email);
  return { owner, member, removedMember, nonMember, invitee, rowIds, integrationId, invite };
}
