import type { Geofence } from '@nowlane/core';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';

const TASK_NAME = 'geofencing';

/** Reported at each crossing, and also for the current state whenever a region is registered. */
export type GeofenceEvent = { id: string; isInside: boolean };

export type Geofencing = {
  /** Whether the app may use location in the background. */
  hasPermission: () => Promise<boolean>;
  /** Requires the permission of `Locator`. */
  requestPermission: () => Promise<boolean>;
  /** Replaces all monitored regions. */
  setGeofences: (geofences: Geofence[]) => Promise<void>;
  /** Must be called once, at module scope, because an event can launch the app. */
  setEventHandler: (handler: (event: GeofenceEvent) => Promise<void>) => void;
};

type TaskData = { region: Location.LocationRegion };

export const geofencing: Geofencing | null = {
  hasPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestBackgroundPermissionsAsync()).granted,
  async setGeofences(geofences) {
    // Both directions are monitored, because a crossing is recognized as a change of state.
    const regions = geofences.map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
      notifyOnEnter: true,
      notifyOnExit: true,
    }));
    if (regions.length > 0) await Location.startGeofencingAsync(TASK_NAME, regions);
    else if (await isTaskRegisteredAsync(TASK_NAME)) await unregisterTaskAsync(TASK_NAME);
  },
  setEventHandler(handleEvent) {
    defineTask<TaskData>(TASK_NAME, async ({ data, error }) => {
      if (error) return;
      // `eventType` is not used, because on iOS it is also `Exit` when the position becomes unknown.
      const { identifier: id, state } = data.region;
      if (!id || state === Location.GeofencingRegionState.Unknown) return;
      await handleEvent({ id, isInside: state === Location.GeofencingRegionState.Inside });
    });
  },
};
