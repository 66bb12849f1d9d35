import { buildUpdate, type SettingsFields } from '@nowlane/core';
import { useCommit } from '../undo/useCommit';

export function useUpdateSettings(): (fields: Partial<SettingsFields>) => void {
  const commit = useCommit();
  return (fields) => commit(({ userId }) => [buildUpdate('settings', userId, fields)]);
}
