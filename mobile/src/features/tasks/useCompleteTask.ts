import { useTaskCommands } from './useTaskCommands';

/** Returns a function that completes an open task or reopens a completed one, and offers Undo. */
export function useCompleteTask(): (taskId: string) => void {
  return useTaskCommands().toggleCompletion;
}
