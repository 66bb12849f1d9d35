import { DEFAULT_TASK_FILTER, pruneTaskFilter, type TaskFilter } from '@nowlane/core';
import type { DeviceValue } from '../../store/deviceValues';
import { useAccountQuery, useDeviceValue } from '../../store/hooks';

const TASK_FILTER: DeviceValue<TaskFilter> = {
  key: 'viewFilter',
  defaultValue: DEFAULT_TASK_FILTER,
};

function areFiltersEqual(a: TaskFilter, b: TaskFilter): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Returns the remembered filter, which keeps its identity until its content changes. */
export function useTaskFilter(): [TaskFilter, (filter: TaskFilter) => void] {
  const [storedFilter, setFilter] = useDeviceValue(TASK_FILTER);
  const filter = useAccountQuery(
    ({ rows }) => pruneTaskFilter(rows, storedFilter),
    areFiltersEqual,
  );
  return [filter, setFilter];
}
