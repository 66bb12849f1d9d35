import { listGeofences, triggerLocationReminder } from '@nowlane/core';
import { AppState } from 'react-native';
import type { GeofenceEvent, Geofencing } from '../../services/location/geofencing';
import type { ReconcileTarget } from '../../services/reconciler';
import type { Account } from '../../store/account';
import type { DeviceValue } from '../../store/deviceValues';

/** Whether the device was last inside each monitored region, by reminder id. */
const GEOFENCE_STATES: DeviceValue<Record<string, boolean>> = {
  key: 'geofenceStates',
  defaultValue: {},
};

/** Only a change of state is a crossing: the first event of a region reports where the device is. */
export function applyGeofenceEvent(account: Account, { id, isInside }: GeofenceEvent): void {
  const states = account.getDeviceValue(GEOFENCE_STATES);
  if (states[id] === isInside) return;
  if (id in states) {
    account.commit((context) =>
      triggerLocationReminder(context, id, isInside ? 'arrive' : 'leave'),
    );
  }
  account.setDeviceValue(GEOFENCE_STATES, { ...states, [id]: isInside });
}

/** A state that is kept while its region is not monitored would later look like a crossing. */
function pruneStates(account: Account, monitoredIds: string[]): void {
  const entries = Object.entries(account.getDeviceValue(GEOFENCE_STATES));
  const retainedEntries = entries.filter(([id]) => monitoredIds.includes(id));
  if (retainedEntries.length < entries.length) {
    account.setDeviceValue(GEOFENCE_STATES, Object.fromEntries(retainedEntries));
  }
}

export function createGeofenceTarget(geofencing: Geofencing): ReconcileTarget {
  let registeredJson: string | null = null;
  let wasInBackground = false;

  return {
    async applyState(account) {
      // The OS drops geofences when location is switched off, so each foreground registers again.
      const isInBackground = AppState.currentState === 'background';
      if (wasInBackground && !isInBackground) registeredJson = null;
      wasInBackground = isInBackground;

      const candidates = listGeofences(account.getContext().rows);
      const geofences =
        candidates.length > 0 && (await geofencing.hasPermission()) ? candidates : [];
      const json = JSON.stringify(geofences);
      if (json === registeredJson) return;
      pruneStates(
        account,
        geofences.map(({ id }) => id),
      );
      await geofencing.setGeofences(geofences);
      registeredJson = json;
    },
    clearState() {
      registeredJson = null;
      return geofencing.setGeofences([]);
    },
  };
}
