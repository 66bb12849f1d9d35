import {
  getRow,
  type AccountContext,
  type EntityName,
  type LocalDate,
  type Row,
  type SettingsFields,
} from '@nowlane/core';
import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, useCallback, useContext, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import type { Account } from './account';
import type { AccountManager } from './accountManager';
import { selectAccountContext, type AccountState } from './accountStore';
import { readDeviceValue, type DeviceValue } from './deviceValues';

export const AccountManagerContext = createContext<AccountManager | null>(null);
export const CurrentAccountContext = createContext<Account | null>(null);

export const useAccountState = useSelector.withTypes<AccountState>();

export function useAccountManager(): AccountManager {
  const accountManager = useContext(AccountManagerContext);
  if (!accountManager) throw new Error('useAccountManager requires an AccountManagerContext value');
  return accountManager;
}

/** Returns a stable object; it does not subscribe to changes. */
export function useAccount(): Account {
  const account = useContext(CurrentAccountContext);
  if (!account) throw new Error('useAccount requires a CurrentAccountContext value');
  return account;
}

/**
 * Subscribes to a query. `runQuery` runs after every row change, once a minute, and whenever its
 * identity changes, so it must read through row indexes; wrap a costly one in `useCallback`.
 * The component renders only when the result differs under `isEqual`.
 */
export function useAccountQuery<T>(
  runQuery: (context: AccountContext) => T,
  isEqual: (a: T, b: T) => boolean = shallowEqual,
): T {
  const selectResult = useMemo(() => {
    const runMemoizedQuery = lruMemoize(runQuery);
    return (state: AccountState): T => runMemoizedQuery(selectAccountContext(state));
  }, [runQuery]);
  return useAccountState(selectResult, isEqual);
}

export function useRow<E extends EntityName>(entity: E, id: string | null): Row<E> | undefined {
  return useAccountState(({ replica }) => getRow(replica.rows, entity, id));
}

export function useSettings(): SettingsFields {
  return useAccountQuery(({ settings }) => settings);
}

export function useToday(): LocalDate {
  return useAccountQuery(({ today }) => today);
}

/** Like `useState`, but persisted on this device for the current account. */
export function useDeviceValue<T>(definition: DeviceValue<T>): [T, (value: T) => void] {
  const account = useAccount();
  const { key, defaultValue } = definition;
  const value = useAccountState(({ deviceValues }) => readDeviceValue(deviceValues, definition));
  const setValue = useCallback(
    (nextValue: T) => account.setDeviceValue({ key, defaultValue }, nextValue),
    [account, key, defaultValue],
  );
  return [value, setValue];
}
