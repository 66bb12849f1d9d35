import {
  getDueDate,
  getRow,
  type AccountContext,
  type Task,
  type WidgetSnapshot,
} from '@nowlane/core';
import { buildAppLink } from '../../config/appLinks';
import { createAccountFormatter, t, type Formatter } from '../../i18n';
import type { WidgetContent, WidgetTask } from '../../services/widgets/types';
import { COLORS } from '../../theme';
import { getScheduleLabels } from '../tasks/taskLabels';

function joinLabels(labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(t('widgets.separator'));
}

function describeTask(task: Task, context: AccountContext, formatter: Formatter): WidgetTask {
  const { id, title, estimateMin } = task;
  const project = getRow(context.rows, 'project', task.projectId);
  const { planLabel, dueLabel } = getScheduleLabels(task, context, formatter, context.today);
  const estimateLabel = estimateMin !== null && formatter.formatDuration(estimateMin);
  return {
    id,
    title,
    // The time comes first, because a narrow widget truncates the end.
    detail: joinLabels([planLabel, dueLabel, estimateLabel, project?.name]),
    isOverdue: !task.isHabit && (getDueDate(task, context) ?? context.today) < context.today,
    projectColor: project?.colour ?? COLORS.light.textSecondary,
    url: buildAppLink(`task/${id}`),
    completeLabel: t('tasks.completeTask', { title }),
  };
}

/** Returns content that holds nothing of an account. */
export function buildMessageContent(message: string): WidgetContent {
  return {
    palettes: COLORS,
    title: t('navigation.Today'),
    subtitle: '',
    progress: 0,
    message,
    nextTasks: [],
    todayUrl: buildAppLink(),
    addLink: {
      label: t('navigation.addTask'),
      hint: t('widgets.addHint'),
      url: buildAppLink('quick-add'),
    },
  };
}

function getEmptyDayMessage({ progress, nextTasks }: WidgetSnapshot): string {
  if (progress.doneCount > 0) return t('today.allDone.title');
  return nextTasks.length > 0 ? t('today.freshStart.title') : t('today.empty.title');
}

/** Words `snapshot` relative to its own date, which can be in the future. */
export function buildWidgetContent(
  accountContext: AccountContext,
  snapshot: WidgetSnapshot,
): WidgetContent {
  const { startAt, date, nowTask, isNowUpcoming, nextTasks, overdueCount, progress } = snapshot;
  const context = { ...accountContext, now: new Date(startAt), today: date };
  const formatter = createAccountFormatter(context);
  return {
    ...buildMessageContent(getEmptyDayMessage(snapshot)),
    subtitle: joinLabels([
      progress.totalCount > 0 ? t('widgets.progress', progress) : formatter.formatShortDate(date),
      overdueCount > 0 && t('widgets.overdue', { count: overdueCount }),
    ]),
    progress: progress.doneCount / Math.max(1, progress.totalCount),
    nextTasks: nextTasks.map((task) => describeTask(task, context, formatter)),
    ...(nowTask && {
      now: {
        label: t(isNowUpcoming ? 'today.now.upNext' : 'today.now.title').toUpperCase(),
        task: describeTask(nowTask, context, formatter),
        focusLink: {
          label: t('tasks.focusOnTask', { title: nowTask.title }),
          url: buildAppLink(`focus/${nowTask.id}`),
        },
      },
    }),
  };
}
