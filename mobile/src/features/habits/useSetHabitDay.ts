import { setHabitDay, type HabitMark, type LocalDate, type Task } from '@nowlane/core';
import { t, useFormatter } from '../../i18n';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';

/** Returns a function that marks or clears a day of `habit` and offers Undo. */
export function useSetHabitDay(habit: Task): (date: LocalDate, mark: HabitMark) => void {
  const commit = useCommit();
  const { formatRelativeDay } = useFormatter();
  return (date, mark) =>
    commit((context) => setHabitDay(context, habit.id, date, mark), {
      message: t(`habits.marked.${mark ?? 'cleared'}`, {
        title: abbreviateTitle(habit.title),
        day: formatRelativeDay(date, 'past'),
      }),
    });
}
