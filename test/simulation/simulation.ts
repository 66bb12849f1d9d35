import { DAY_MS, HOUR_MS, listProjects, type Action } from '@nowlane/core';
import { updateServerRow } from '@nowlane/core/sync';
import type { Backend } from '../support/backends';
import { Random } from '../support/random';
import { History } from './history';
import { assertInvariants } from './invariants';
import { chooseEdit } from './randomEdits';
import { createDevices, SimulatedDevice, syncDevices, type Network } from './simulatedDevice';

const DEVICE_COUNTS = [2, 2, 1];
const STEP_COUNT = 80;
const CLOCK_SKEWS_MS = [0, 0, -HOUR_MS, HOUR_MS, -3 * DAY_MS, 400 * DAY_MS];
const FAULT_PROBABILITY = 0.1;

/** Alters the traffic of a device as if one protocol rule did not exist. */
export type RuleRemoval = (device: SimulatedDevice) => Network;

class NetworkFault extends Error {}

class Simulation {
  private readonly history = new History();
  private readonly devices: SimulatedDevice[] = [];
  private readonly undoActions = new Map<SimulatedDevice, Action>();
  private readonly sharedProjectIds: string[] = [];
  private textCount = 0;

  constructor(
    private readonly backend: Backend,
    private readonly random: Random,
    private readonly removeRule?: RuleRemoval,
  ) {}

  async run() {
    for (const count of DEVICE_COUNTS)
      this.devices.push(...(await createDevices(this.backend, count)));
    const users = Array.from(
      new Map(this.devices.map(({ session: { user } }) => [user.id, user])).values(),
    );
    for (const { rows } of this.devices) {
      for (const { id, memberIds } of listProjects(rows))
        this.history.memberIdsByProject.set(id, memberIds);
    }
    for (const { rows, userId } of [this.devices[0], this.devices[2]]) {
      const projectId = listProjects(rows)[1].id;
      this.sharedProjectIds.push(projectId);
      await this.setMembers(projectId, [...new Set([userId, ...users.map(({ id }) => id)])]);
    }
    await syncDevices(this.devices);

    for (let step = 0; step < STEP_COUNT; step++)
      await this.runStep(this.random.pickItem(this.devices));

    await syncDevices(this.devices, (device) => this.createReliableNetwork(device));
    const freshDevices = await Promise.all(
      users.map(({ email }) => SimulatedDevice.signIn(this.backend, email)),
    );
    assertInvariants(this.history, this.devices, freshDevices);
  }

  private async runStep(device: SimulatedDevice) {
    const percentile = this.random.getInteger(100);
    if (percentile < 50) return this.makeEdit(device);
    if (percentile < 80) return this.syncWithFaults(device);
    if (percentile < 90) return this.crashDevice(device);
    if (percentile < 95) return this.toggleMembership(device.userId);
    device.clockSkewMs = this.random.pickItem(CLOCK_SKEWS_MS);
  }

  private async makeEdit(device: SimulatedDevice) {
    const undoAction = this.undoActions.get(device);
    this.undoActions.delete(device);
    const { rows: rowsBefore, outbox } = device.replica;
    const { action, isUndoable } =
      undoAction && this.random.getBoolean(0.5)
        ? { action: undoAction }
        : chooseEdit(this.random, rowsBefore, `text ${++this.textCount}`);

    const { inverseAction } = await device.commit(action);
    if (isUndoable) this.undoActions.set(device, inverseAction);
    for (const { mutation } of device.replica.outbox.slice(outbox.length)) {
      this.history.edits.push({
        device,
        mutation,
        rowsBefore,
        isDurable: !device.store.getState().status.hasWriteFailure,
      });
    }
  }

  /** Stops storage after a random number of keys, during an edit or a sync, and restarts. */
  private async crashDevice(device: SimulatedDevice) {
    device.storage.remainingWriteCount = this.random.getInteger(8);
    await (this.random.getBoolean(0.2) ? this.makeEdit(device) : this.syncWithFaults(device));
    this.undoActions.delete(device);
    await device.restart();
  }

  private createReliableNetwork(device: SimulatedDevice): Network {
    const observeTraffic = this.history.observeTraffic(device.userId);
    return (api) => observeTraffic(this.removeRule?.(device)(api) ?? api);
  }

  private async syncWithFaults(device: SimulatedDevice) {
    const sendWithFaults = async <T>(sendRequest: () => Promise<T>): Promise<T> => {
      if (this.random.getBoolean(FAULT_PROBABILITY)) throw new NetworkFault('Request lost');
      if (this.random.getBoolean(FAULT_PROBABILITY)) await sendRequest();
      const response = await sendRequest();
      if (this.random.getBoolean(FAULT_PROBABILITY)) await this.makeEdit(device);
      if (this.random.getBoolean(FAULT_PROBABILITY)) throw new NetworkFault('Response lost');
      return response;
    };
    try {
      await device.runSync((directApi) => {
        const api = this.createReliableNetwork(device)(directApi);
        return {
          pushMutations: (request) => sendWithFaults(() => api.pushMutations(request)),
          pullRows: (cursor) => sendWithFaults(() => api.pullRows(cursor)),
        };
      });
    } catch (error) {
      if (!(error instanceof NetworkFault)) throw error;
    }
  }

  private async toggleMembership(userId: string) {
    const projectId = this.random.pickItem(this.sharedProjectIds);
    const [ownerId, ...otherIds] = this.history.memberIdsByProject.get(projectId);
    if (userId === ownerId) return;
    const nextIds = otherIds.includes(userId)
      ? otherIds.filter((id) => id !== userId)
      : [...otherIds, userId];
    await this.setMembers(projectId, [ownerId, ...nextIds]);
  }

  private async setMembers(projectId: string, memberIds: string[]) {
    this.history.memberIdsByProject.set(projectId, memberIds);
    await this.backend.editRows((draft) =>
      updateServerRow(draft, 'project', projectId, { memberIds }),
    );
  }
}

/** Rejects with the violated invariant and the seed that reproduces it. */
export async function runSimulation(backend: Backend, seed: number, removeRule?: RuleRemoval) {
  try {
    await new Simulation(backend, new Random(seed), removeRule).run();
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  }
}
