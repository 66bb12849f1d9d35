import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { LocationPermissionState } from '../../services/location/locator';
import { useServices, type Services } from '../../services/services';

const QUERY_KEY = ['locationPermission'];

/** `granted` means that this device has everything that it can use for location reminders. */
export type LocationAccess = LocationPermissionState | 'foregroundOnly';

type LocationPermission = {
  access: LocationAccess | undefined;
  requestAccess: (scope: 'foreground' | 'background') => Promise<LocationAccess>;
};

async function getAccess(
  { geofencing }: Services,
  foregroundState: LocationPermissionState,
): Promise<LocationAccess> {
  if (foregroundState !== 'granted' || !geofencing) return foregroundState;
  return (await geofencing.hasPermission()) ? 'granted' : 'foregroundOnly';
}

/** Reads the permission again whenever the user returns to the app, such as from Settings. */
export function useLocationPermission(): LocationPermission {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => getAccess(services, await services.locator.getPermission()),
  });

  const requestAccess = useCallback<LocationPermission['requestAccess']>(
    async (scope) => {
      const foregroundState = await services.locator.requestPermission();
      if (scope === 'background' && foregroundState === 'granted') {
        await services.geofencing?.requestPermission();
      }
      const nextAccess = await getAccess(services, foregroundState);
      // A read that began before the prompt must not overwrite the answer.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, nextAccess);
      return nextAccess;
    },
    [services, queryClient],
  );

  return { access, requestAccess };
}
