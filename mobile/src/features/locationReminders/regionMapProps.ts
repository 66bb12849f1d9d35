import type { Coordinates, Region } from '@nowlane/core';

export const MAP_HEIGHT = 200;

/** The distance that `MAP_HEIGHT` covers; the largest radius fits within it. */
export const MAP_SPAN_M = 2_200;

export type RegionMapProps = {
  region: Region;
  label: string;
  onMove: (center: Coordinates) => void;
};
