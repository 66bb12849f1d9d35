import { Router } from 'express';
import type { FakeNotion } from '../../test/fakes/fakeNotion';

export function createNotionControlRouter(notion: FakeNotion): Router {
  return Router().post('/dev/notion/:token', (request, response) => {
    notion.updateWorkspace(request.params.token, request.body);
    response.status(204).end();
  });
}
