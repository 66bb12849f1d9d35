import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * Describes a JSON value that one account keeps on this device only: a draft, a filter, a cache.
 * `key` and the value's shape are part of the persisted format.
 */
export type DeviceValue<T> = { key: string; defaultValue: T };

export type DeviceValuesState = Readonly<Record<string, unknown>>;

const deviceValuesSlice = createSlice({
  name: 'deviceValues',
  initialState: {} as DeviceValuesState,
  reducers: {
    deviceValueChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      if (payload.value === undefined) delete state[payload.key];
      else state[payload.key] = payload.value;
    },
  },
});

export const { deviceValueChanged } = deviceValuesSlice.actions;
export const deviceValuesReducer = deviceValuesSlice.reducer;

export function readDeviceValue<T>(
  state: DeviceValuesState,
  { key, defaultValue }: DeviceValue<T>,
): T {
  return key in state ? (state[key] as T) : defaultValue;
}
