import { calendarConnectionSchema, calendarRangeSchema, parseInput } from '@nowlane/core';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getSession } from '../middleware/authentication';
import { connectCalendar, readCalendars } from '../services/calendar.service';

export function handleConnectCalendar(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const connection = parseInput(calendarConnectionSchema, request.body);
    response.json(await connectCalendar(context, getSession(request).userId, connection));
  };
}

export function handleListEvents(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const range = parseInput(calendarRangeSchema, request.query);
    response.json(await readCalendars(context, getSession(request).userId, range));
  };
}
