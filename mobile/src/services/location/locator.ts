import type { Coordinates } from '@nowlane/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

/** With `approximate`, the OS reports no geofence crossings. */
export type LocationPermissionState = 'granted' | 'approximate' | 'denied';

/** The device's position while the app is in use. */
export type Locator = {
  getPermission: () => Promise<LocationPermissionState>;
  requestPermission: () => Promise<LocationPermissionState>;
  getCurrentPosition: () => Promise<Coordinates>;
};

function toPermissionState({
  granted,
  ios,
  android,
}: LocationPermissionResponse): LocationPermissionState {
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const locator: Locator = {
  getPermission: async () => toPermissionState(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestForegroundPermissionsAsync()),
  async getCurrentPosition() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
