// Models the documented behaviour and limits of location permission and geofencing.
import { getDisplacement, type Coordinates } from '@nowlane/core';
import type { LocationRegion } from 'expo-location';
import { Platform } from 'react-native';
import { registerTask, runTasks, taskRegistrations } from './expoTaskManager';

const GeofencingEventType = { Enter: 1, Exit: 2 };
const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };

function isInsideRegion({ latitude, longitude, radius }: LocationRegion, position: Coordinates) {
  const { eastM, northM } = getDisplacement({ lat: latitude, lng: longitude }, position);
  return Math.hypot(eastM, northM) <= radius;
}

class LocationManager {
  grants = { foreground: true, background: true };
  /** The user's answers to the permission prompts. */
  promptAnswers = { foreground: true, background: true };
  isPrecise = true;
  position: Coordinates = { lat: 0, lng: 0 };
  regions: LocationRegion[] = [];

  resetState() {
    Object.assign(this, new LocationManager());
  }

  listMonitoredRegions() {
    return [...taskRegistrations.values()].includes('geofencing') ? this.regions : [];
  }

  /** iOS reports the state `Unknown` as an exit. */
  emitState(
    region: LocationRegion,
    stateName: keyof typeof GeofencingRegionState = isInsideRegion(region, this.position)
      ? 'Inside'
      : 'Outside',
  ) {
    return runTasks('geofencing', {
      eventType: GeofencingEventType[stateName === 'Inside' ? 'Enter' : 'Exit'],
      region: { ...region, state: GeofencingRegionState[stateName] },
    });
  }

  /** Reports both directions, as iOS does whatever `notifyOnEnter` says. */
  async moveTo(position: Coordinates) {
    const crossedRegions = this.listMonitoredRegions().filter(
      (region) => isInsideRegion(region, position) !== isInsideRegion(region, this.position),
    );
    this.position = position;
    for (const region of crossedRegions) await this.emitState(region);
  }
}

export const locationManager = new LocationManager();

async function getForegroundPermissionsAsync() {
  const { grants, isPrecise } = locationManager;
  return Platform.OS === 'ios'
    ? { granted: grants.foreground, ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
    : { granted: grants.foreground, android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
}

export const expoLocation = {
  Accuracy: { High: 4 },
  GeofencingRegionState,
  getForegroundPermissionsAsync,
  getBackgroundPermissionsAsync: async () => ({ granted: locationManager.grants.background }),
  async requestForegroundPermissionsAsync() {
    locationManager.grants.foreground ||= locationManager.promptAnswers.foreground;
    return getForegroundPermissionsAsync();
  },
  async requestBackgroundPermissionsAsync() {
    const { grants, promptAnswers } = locationManager;
    grants.background ||= grants.foreground && promptAnswers.background;
    return { granted: grants.background };
  },
  async getCurrentPositionAsync() {
    const { lat, lng } = locationManager.position;
    return { coords: { latitude: lat, longitude: lng } };
  },
  async startGeofencingAsync(taskName: string, regions: LocationRegion[]) {
    if (!locationManager.grants.background) throw new Error('Background location is not allowed');
    if (regions.length === 0 || regions.length > (Platform.OS === 'ios' ? 20 : 100)) {
      throw new Error(`Cannot monitor ${regions.length} regions`);
    }
    registerTask(taskName, 'geofencing');
    locationManager.regions = regions;
    // Both platforms report the current state of each region at every registration.
    for (const region of regions) void locationManager.emitState(region);
  },
};
