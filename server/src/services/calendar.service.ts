import {
  createLimitError,
  DEFAULT_SETTINGS,
  deriveId,
  getAccountDate,
  LIMITS,
  ServiceError,
  type CalendarConnection,
  type CalendarRange,
  type CalendarResult,
  type Integration,
  type ZoneContext,
} from '@nowlane/core';
import type { ServerContext } from '../context';
import { findRow } from '../repositories/rows.repository';
import { assertProAccess } from './entitlement.service';
import { callProvider, listConnections, saveConnection } from './integration.service';

async function getZoneContext({ pool }: ServerContext, userId: string): Promise<ZoneContext> {
  const [user, settings] = await Promise.all([
    findRow(pool, 'user', userId),
    findRow(pool, 'settings', userId),
  ]);
  return { timeZone: user?.timezone ?? 'UTC', settings: settings ?? DEFAULT_SETTINGS };
}

/** Stores `address` if it can be read. Connecting an address again updates its integration. */
export async function connectCalendar(
  context: ServerContext,
  userId: string,
  { address, integrationId }: CalendarConnection,
): Promise<Integration> {
  await assertProAccess(context, userId, 'integrations');
  const zone = await getZoneContext(context, userId);
  const today = getAccountDate(context.getNow(), zone);
  const range = { firstDate: today, lastDate: today };
  const { name } = await context.calendarProvider.readCalendar(address, { range, zone });

  const connections = await listConnections(context, userId, 'gcal');
  const replaced = connections.find(({ integration }) => integration.id === integrationId);
  if (integrationId && !replaced) {
    throw new ServiceError('NOT_FOUND', `No calendar has id ${integrationId}`);
  }
  const previous = connections.find(({ credential }) => credential === address) ?? replaced;
  if (!previous && connections.length >= LIMITS.calendarsPerAccount) {
    throw createLimitError('calendarsPerAccount');
  }
  return saveConnection(context, {
    userId,
    provider: 'gcal',
    externalTarget: name ?? new URL(address).hostname,
    credential: address,
    previous,
  });
}

/** A calendar that cannot be read reports that in its status and does not fail the others. */
export async function readCalendars(
  context: ServerContext,
  userId: string,
  range: CalendarRange,
): Promise<CalendarResult[]> {
  await assertProAccess(context, userId, 'integrations');
  const connections = await listConnections(context, userId, 'gcal');
  if (connections.length === 0) return [];
  const zone = await getZoneContext(context, userId);

  return Promise.all(
    connections.map(async (connection) => {
      const { integration, ...result } = await callProvider(context, connection, (address) =>
        context.calendarProvider.readCalendar(address, { range, zone }),
      );
      if ('error' in result) return { integration, events: null };
      // An invitation has the same UID in the calendars of all attendees.
      const events = result.value.events.map((event) => ({
        ...event,
        id: deriveId(integration.id, event.id),
      }));
      return { integration, events };
    }),
  );
}
