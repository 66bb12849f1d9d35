import { clampNumber } from '../math';

export type Coordinates = { lat: number; lng: number };
export type Displacement = { eastM: number; northM: number };

// A flat approximation, which is accurate over the few kilometres around a reminder.
const METRES_PER_DEGREE = 111_320;

function getMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

function normalizeLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function addDisplacement(origin: Coordinates, { eastM, northM }: Displacement): Coordinates {
  return {
    lat: clampNumber(origin.lat + northM / METRES_PER_DEGREE, -90, 90),
    lng: normalizeLongitude(origin.lng + eastM / getMetresPerLongitudeDegree(origin.lat)),
  };
}

export function getDisplacement(origin: Coordinates, target: Coordinates): Displacement {
  return {
    eastM: normalizeLongitude(target.lng - origin.lng) * getMetresPerLongitudeDegree(origin.lat),
    northM: (target.lat - origin.lat) * METRES_PER_DEGREE,
  };
}
