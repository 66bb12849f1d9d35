import assert from 'node:assert';
import type { Mutation, MutationResult, Rows } from '@nowlane/core';
import type { Network, SimulatedDevice } from './simulatedDevice';

export type RecordedEdit = {
  device: SimulatedDevice;
  mutation: Mutation;
  rowsBefore: Rows;
  /** False if the write to storage failed, which the app reports. */
  isDurable: boolean;
};

/** What happened in a run, recorded independently of the client and the server. */
export class History {
  readonly memberIdsByProject = new Map<string, string[]>();
  readonly edits: RecordedEdit[] = [];
  readonly results = new Map<string, MutationResult>();

  listAcceptedEdits(): RecordedEdit[] {
    return this.edits.filter(({ mutation }) => this.results.get(mutation.id)?.status === 200);
  }

  /** Records push results, and fails as soon as a pull returns a row that `userId` must not see. */
  observeTraffic(userId: string): Network {
    return (api) => ({
      pushMutations: async (request) => {
        const response = await api.pushMutations(request);
        for (const result of response.results) {
          assert.deepEqual(
            result,
            this.results.get(result.id) ?? result,
            'Replay: the result changed',
          );
          this.results.set(result.id, result);
        }
        return response;
      },
      pullRows: async (cursor) => {
        const page = await api.pullRows(cursor);
        const {
          project = [],
          task = [],
          reminder = [],
          focusSession = [],
          notification = [],
        } = page.rows;
        for (const projectId of [
          ...project.map(({ id }) => id),
          ...task.map((row) => row.projectId),
        ]) {
          assert(
            this.memberIdsByProject.get(projectId)?.includes(userId),
            `Leak: a row of project ${projectId}`,
          );
        }
        for (const row of [...reminder, ...focusSession, ...notification]) {
          assert.equal(row.userId, userId, `Leak: private row ${row.id}`);
        }
        return page;
      },
    });
  }
}
