import type { ZoneContext } from '@nowlane/core';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '../../../components/drag/geometry';
import type { DragState, GridController } from './gridController';
import type { GridMetrics } from './gridMetrics';

export type Grid = GridMetrics & {
  controller: GridController;
  pointer: SharedValue<Point>;
  width: number;
  columnWidth: number;
  zone: ZoneContext;
};

export const GridContext = createContext<Grid | null>(null);

export function useGrid(): Grid {
  const grid = useContext(GridContext);
  if (!grid) throw new Error('useGrid requires a TimeGrid ancestor');
  return grid;
}

/** `selectValue` must return a primitive or a part of the state. */
export function useDragState<T>(selectValue: (state: DragState | null) => T): T {
  const { controller } = useGrid();
  return useSyncExternalStore(controller.subscribe, () => selectValue(controller.getState()));
}
