import { Router } from 'express';
import type { FakeCalendar } from '../../test/fakes/fakeCalendar';

export function createCalendarControlRouter(calendar: FakeCalendar): Router {
  return Router().post('/dev/calendar/:token', (request, response) => {
    calendar.setRefused(request.params.token, request.body?.isRefused === true);
    response.status(204).end();
  });
}
