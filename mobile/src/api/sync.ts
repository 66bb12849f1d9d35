import type { PullResponse, PushRequest, PushResponse } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export type SyncApi = {
  pushMutations: (request: PushRequest) => Promise<PushResponse>;
  pullRows: (cursor: string | null) => Promise<PullResponse>;
};

export function createSyncApi(http: HttpClient): SyncApi {
  return {
    pushMutations: async (request) => (await http.post<PushResponse>('/sync', request)).data,
    pullRows: async (cursor) =>
      (await http.get<PullResponse>('/sync', { params: { since: cursor } })).data,
  };
}
