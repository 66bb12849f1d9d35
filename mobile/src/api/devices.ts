import type { DeviceRegistration } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export async function registerDevice(
  http: HttpClient,
  registration: DeviceRegistration,
): Promise<void> {
  await http.post('/devices', registration);
}
