import { getAgenda, type AccountContext, type Task } from '@nowlane/core';
import { useAccountQuery } from '../../store/hooks';

const MAX_SUGGESTION_COUNT = 20;

function listSuggestedTasks(context: AccountContext): Task[] {
  const { nowTask, later, overdue, carriedOver } = getAgenda(context);
  return [nowTask ?? [], later, overdue, carriedOver].flat().slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the first open tasks of Today, in its order. */
export function useSuggestedTasks(): Task[] {
  return useAccountQuery(listSuggestedTasks);
}
