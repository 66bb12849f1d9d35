import { randomUUID } from 'node:crypto';
import { buildUpdate, ENTITY_NAMES } from '@nowlane/core';
import { expect, test } from 'vitest';
import { getFakeCalendarAddress } from '../../dev/demo/fakeCalendarAddress';
import { getFakeNotionToken } from '../../dev/demo/fakeNotionToken';
import { createEmail } from '../support/email';
import { listRegisteredRoutes } from '../support/registeredRoutes';
import { createSharedAccount, setUpBackendWithProviders } from './sharedAccount';

const { issuer, getBackend } = await setUpBackendWithProviders();

/** The order of the columns below. The owner acts last, because a success can consume the target. */
const ROLES = ['signedOut', 'nonMember', 'removedMember', 'member', 'owner'];

function allowAnonymous(status: number) {
  return [status, status, status, status, status];
}

/** For a route that acts only on the caller's own account. */
function allowSignedIn(status: number) {
  return [401, status, status, status, status];
}

function allowOwner(status: number) {
  return [401, 403, 403, 403, status];
}

/** Path parameters name the owner's resources. */
const ROUTE_PERMISSIONS = {
  'GET /health': { statuses: allowAnonymous(200) },
  'GET /auth/providers': { statuses: allowAnonymous(200) },
  'POST /auth/code': { statuses: allowAnonymous(204), buildBody: () => ({ email: createEmail() }) },
  'POST /auth/verify': {
    statuses: allowAnonymous(400),
    buildBody: ({ owner }) => ({ email: owner.email, code: '000000' }),
  },
  'POST /auth/social': {
    statuses: allowAnonymous(200),
    buildBody: () => issuer.issueCredential('apple', { sub: randomUUID(), email: createEmail() }),
  },
  'POST /auth/sign-out': { statuses: allowSignedIn(204) },
  'DELETE /account': { statuses: allowSignedIn(204) },
  'GET /sync': { statuses: allowSignedIn(200) },
  'POST /sync': { statuses: allowSignedIn(200), buildBody: () => ({ mutations: [] }) },
  'POST /devices': {
    statuses: allowSignedIn(204),
    buildBody: () => ({ token: randomUUID(), platform: 'ios' }),
  },
  'GET /entitlement': { statuses: allowSignedIn(200) },
  'GET /entitlement/plans': { statuses: allowSignedIn(200) },
  'POST /entitlement/receipts': {
    statuses: allowSignedIn(200),
    buildBody: () => ({ receipt: `fake:lifetime:0:${randomUUID()}` }),
  },
  'GET /projects/:projectId/invites': { statuses: allowOwner(200) },
  'POST /projects/:projectId/invites': {
    statuses: allowOwner(200),
    buildBody: () => ({ email: createEmail() }),
  },
  'DELETE /projects/:projectId/invites/:inviteId': { statuses: allowOwner(204) },
  'DELETE /projects/:projectId/members/:memberId': { statuses: [401, 403, 403, 204, 204] },
  'GET /invites': { statuses: allowSignedIn(200) },
  'POST /invites/preview': {
    statuses: allowSignedIn(404),
    buildBody: ({ invite }) => ({ token: invite.id }),
  },
  'POST /invites/accept': {
    statuses: allowSignedIn(404),
    buildBody: ({ invite }) => ({ id: invite.id }),
  },
  'POST /invites/decline': {
    statuses: allowSignedIn(404),
    buildBody: ({ invite }) => ({ id: invite.id }),
  },
  'GET /integrations': { statuses: allowSignedIn(200) },
  'DELETE /integrations/:integrationId': { statuses: allowSignedIn(204) },
  'GET /notion/connection': { statuses: allowSignedIn(200) },
  'POST /notion/connection': {
    statuses: allowSignedIn(200),
    buildBody: () => ({ token: getFakeNotionToken(randomUUID()) }),
  },
  'GET /notion/databases': { statuses: [401, 404, 404, 404, 200] },
  'POST /notion/pages': {
    statuses: [401, 404, 404, 404, 200],
    buildBody: async ({ owner }) => ({
      databaseId: (await owner.sendRequest('GET', '/notion/databases')).body[0].id,
    }),
  },
  'POST /calendar/connections': {
    statuses: allowSignedIn(200),
    buildBody: () => ({ address: getFakeCalendarAddress(randomUUID()) }),
  },
  'GET /calendar/events': {
    statuses: allowSignedIn(200),
    query: '?firstDate=2027-01-11&lastDate=2027-01-11',
  },
};

const OWNER = ['owner'];
const MEMBERS = ['member', 'owner'];

const ENTITY_PERMISSIONS = {
  user: { readers: OWNER, writers: OWNER, fields: { displayName: 'Changed' } },
  settings: { readers: OWNER, writers: OWNER, fields: { workMin: 50 } },
  project: { readers: MEMBERS, writers: OWNER, fields: { archived: true } },
  recurrence: { readers: MEMBERS, writers: [], fields: { interval: 2 }, refusalStatus: 400 },
  task: { readers: MEMBERS, writers: MEMBERS, fields: { title: 'Changed' } },
  subtask: { readers: MEMBERS, writers: MEMBERS, fields: { done: true } },
  reminder: { readers: OWNER, writers: OWNER, fields: { deleted: true } },
  focusSession: { readers: OWNER, writers: OWNER, fields: { plannedSec: 120 } },
  template: { readers: OWNER, writers: OWNER, fields: { name: 'Changed' } },
  savedPlace: { readers: OWNER, writers: OWNER, fields: { name: 'Changed' } },
  notification: { readers: OWNER, writers: OWNER, fields: { isRead: true } },
};

test('the tables cover every registered route and every entity', () => {
  const routes = listRegisteredRoutes(getBackend().servers[0].context);
  expect(Object.keys(ROUTE_PERMISSIONS).sort()).toEqual(routes.sort());
  expect(Object.keys(ENTITY_PERMISSIONS)).toEqual(ENTITY_NAMES);
});

test.for(Object.entries(ROUTE_PERMISSIONS))(
  '%s',
  async ([route, { statuses, buildBody, query = '' }]) => {
    const backend = getBackend();
    const scenario = await createSharedAccount(backend);
    const { owner, member, invite, integrationId } = scenario;
    const parameters = {
      projectId: owner.workId,
      memberId: member.userId,
      inviteId: invite.id,
      integrationId,
    };
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_match, name) => parameters[name]) + query;
    const privateIds = [owner.personalId, integrationId, invite.id];

    for (const [index, role] of ROLES.entries()) {
      if (role === 'owner') {
        // No other role has changed what only the owner may change.
        const ownPaths = ['/sync', '/integrations', `/projects/${owner.workId}/invites`];
        const responses = await Promise.all(
          ownPaths.map((ownPath) => owner.sendRequest('GET', ownPath)),
        );
        for (const id of privateIds) expect(JSON.stringify(responses)).toContain(id);
      }
      const body = await buildBody?.(scenario);
      const response = await backend.sendRequest({
        method,
        path,
        body,
        token: scenario[role]?.token,
      });
      expect(response.status, role).toBe(statuses[index]);
      if (role === 'owner') continue;
      const hiddenValues = role === 'member' ? privateIds : [...privateIds, owner.email];
      for (const value of hiddenValues) expect(JSON.stringify(response), role).not.toContain(value);
    }
  },
);

test.for(Object.entries(ENTITY_PERMISSIONS))('%s rows', async ([entity, permissions]) => {
  const { readers, writers, fields, refusalStatus = 403 } = permissions;
  const scenario = await createSharedAccount(getBackend());
  const id = scenario.rowIds[entity];

  for (const role of ROLES.filter((name) => name !== 'signedOut')) {
    const client = scenario[role];
    for (const device of [client, await client.addDevice()]) {
      expect(Boolean(await device.pullRow(entity, id)), role).toBe(readers.includes(role));
    }
    const { status } = await client.pushChanges(buildUpdate(entity, id, fields));
    expect(status, role).toBe(writers.includes(role) ? 200 : refusalStatus);
  }
});

test('a member removes nobody else, and the owner cannot leave', async () => {
  const { owner, member, nonMember } = await createSharedAccount(getBackend());
  await owner.setWorkMembers(member, nonMember);
  for (const [actor, target] of [
    [member, nonMember],
    [member, owner],
    [owner, owner],
  ]) {
    const path = `/projects/${owner.workId}/members/${target.userId}`;
    expect((await actor.sendRequest('DELETE', path)).status).toBe(403);
  }
});
