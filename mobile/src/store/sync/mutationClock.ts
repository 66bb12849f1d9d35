import { ENTITY_NAMES, toEpochMs, type Instant, type RowLists } from '@nowlane/core';

/** Orders this device's edits after everything it has seen, whatever its wall clock says. */
export type MutationClock = {
  /** Server time minus device time at the last response. */
  offsetMs: number;
  lastTimestampMs: number;
  highestPulledMs: number;
};

/** The server's time in a response, and the device's time when the response arrived. */
export type ClockSample = { serverTime: Instant; deviceTimeMs: number };

export const INITIAL_CLOCK: MutationClock = { offsetMs: 0, lastTimestampMs: 0, highestPulledMs: 0 };

export function getNextTimestampMs(clock: MutationClock, deviceTimeMs: number): number {
  return Math.max(
    deviceTimeMs + clock.offsetMs,
    clock.lastTimestampMs + 1,
    clock.highestPulledMs + 1,
  );
}

export function adjustClock(
  clock: MutationClock,
  sample: ClockSample,
  pulledRows: RowLists = {},
): MutationClock {
  const serverTimeMs = toEpochMs(sample.serverTime);
  let highestUpdatedAt = new Date(clock.highestPulledMs).toISOString();
  for (const entity of ENTITY_NAMES) {
    for (const { updatedAt } of pulledRows[entity] ?? []) {
      if (updatedAt > highestUpdatedAt) highestUpdatedAt = updatedAt;
    }
  }
  return {
    offsetMs: serverTimeMs - sample.deviceTimeMs,
    lastTimestampMs: Math.min(clock.lastTimestampMs, serverTimeMs),
    highestPulledMs: toEpochMs(highestUpdatedAt),
  };
}
