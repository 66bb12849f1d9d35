import {
  getHabitHistory,
  listHabits,
  type AccountContext,
  type HabitHistory,
  type Task,
} from '@nowlane/core';
import { shallowEqual } from 'react-redux';
import { useAccountQuery } from '../../store/hooks';

export type HabitEntry = { habit: Task; history: HabitHistory };

function listHabitEntries(context: AccountContext): HabitEntry[] {
  return listHabits(context).map((habit) => ({ habit, history: getHabitHistory(context, habit) }));
}

function areEntriesEqual(a: HabitEntry[], b: HabitEntry[]): boolean {
  return a.length === b.length && a.every((entry, index) => shallowEqual(entry, b[index]));
}

export function useHabits(): HabitEntry[] {
  return useAccountQuery(listHabitEntries, areEntriesEqual);
}
