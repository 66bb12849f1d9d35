import {
  getDefaultOptions,
  type ColumnMapping,
  type ImportOptions,
  type ImportSource,
} from '@nowlane/core/import';
import { useState } from 'react';
import type { DeviceValue } from '../../store/deviceValues';
import { useDeviceValue } from '../../store/hooks';

/** Keyed by a table's column names. A re-import with another mapping would rewrite its tasks. */
const COLUMN_MAPPINGS: DeviceValue<Record<string, ColumnMapping>> = {
  key: 'importColumnMappings',
  defaultValue: {},
};

/** Holds the choices of one preview, and persists a changed column mapping on this device. */
export function useImportOptions(
  source: ImportSource,
): [ImportOptions, (update: Partial<ImportOptions>) => void] {
  const [mappings, setMappings] = useDeviceValue(COLUMN_MAPPINGS);
  const tableKey = source.format === 'notion' ? JSON.stringify(source.table.columnNames) : '';
  const [options, setOptions] = useState(() => {
    const defaults = getDefaultOptions(source);
    return { ...defaults, mapping: mappings[tableKey] ?? defaults.mapping };
  });

  function updateOptions(update: Partial<ImportOptions>): void {
    setOptions({ ...options, ...update });
    if (update.mapping) setMappings({ ...mappings, [tableKey]: update.mapping });
  }

  return [options, updateOptions];
}
