import {
  getRow,
  isOverdue,
  listSubtasks,
  type LocalDate,
  type Project,
  type Subtask,
  type Task,
} from '@nowlane/core';
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Dot } from '../../components/Dot';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { TYPOGRAPHY, type ColorToken } from '../../theme';
import { PRIORITY_STYLES } from './priorityStyles';
import {
  abbreviateTitle,
  getScheduleLabels,
  INLINE_NAME_LENGTH,
  type ScheduleLabels,
} from './taskLabels';

const SEPARATOR = ' · ';

export type TaskSummaryOptions = {
  /** The date that the parent already shows. On that date, only times appear. */
  impliedDate?: LocalDate;
  /** Omits the project's name and colour. */
  hideProjectName?: boolean;
};

type TaskSummaryProps = TaskSummaryOptions & {
  taskId: string;
  /** Text after the task's own values. */
  suffix?: string;
};

type SummaryValues = ScheduleLabels & {
  task: Task;
  project: Project | undefined;
  subtasks: readonly Subtask[];
  isLate: boolean;
};

/** Centres its content on the first line of the text beside it, at any text size. */
function LineMark(props: ViewProps): ReactNode {
  const height = TYPOGRAPHY.caption.lineHeight * PixelRatio.getFontScale();
  return <View {...props} style={[styles.mark, { height }]} />;
}

type LabelledIconProps = { name: IconName; label: string; color: ColorToken };

function LabelledIcon({ name, label, color }: LabelledIconProps): ReactNode {
  return (
    <LineMark accessible role="img" aria-label={label}>
      <Icon name={name} size={13} color={color} />
    </LineMark>
  );
}

/** The metadata line under a task's title, in rows and on cards. */
export const TaskSummary = memo(function TaskSummary({
  taskId,
  impliedDate,
  hideProjectName = false,
  suffix,
}: TaskSummaryProps): ReactNode {
  const formatter = useFormatter();
  const values = useAccountQuery((context): SummaryValues | null => {
    const task = getRow(context.rows, 'task', taskId);
    if (!task) return null;
    return {
      task,
      project: getRow(context.rows, 'project', task.projectId),
      subtasks: listSubtasks(context.rows, taskId),
      isLate: isOverdue(task, context),
      ...getScheduleLabels(task, context, formatter, impliedDate),
    };
  });
  if (!values) return null;

  const { task, project, subtasks, isLate, planLabel, dueLabel } = values;
  const priority = PRIORITY_STYLES[task.priority];
  const assignee = project?.members.find(({ id }) => id === task.assigneeId);
  const projectName = project && abbreviateTitle(project.name, INLINE_NAME_LENGTH);
  const leadingText = [!hideProjectName && projectName, planLabel].filter(Boolean).join(SEPARATOR);
  const trailingText = [
    task.estimateMin && formatter.formatDuration(task.estimateMin),
    subtasks.length > 0 && `${subtasks.filter(({ done }) => done).length}/${subtasks.length}`,
    suffix,
  ]
    .filter(Boolean)
    .join(SEPARATOR);

  return (
    <View style={styles.summary}>
      {project && !hideProjectName && (
        <LineMark>
          <Dot color={project.colour} />
        </LineMark>
      )}
      {leadingText || dueLabel || trailingText ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
          {leadingText}
          {leadingText && dueLabel ? SEPARATOR : null}
          {isLate && dueLabel ? (
            <Text variant="inherit" color="warning">
              {dueLabel}
            </Text>
          ) : (
            dueLabel
          )}
          {(leadingText || dueLabel) && trailingText ? SEPARATOR : null}
          {trailingText}
        </Text>
      ) : null}
      {priority && (
        <LabelledIcon
          name="flag"
          label={t(`tasks.priority.${priority.name}`)}
          color={priority.color}
        />
      )}
      {task.recurrenceId !== null && (
        <LabelledIcon name="repeat" label={t('tasks.repeats')} color="textSecondary" />
      )}
      {assignee && (
        <LineMark>
          <Avatar name={assignee.displayName} size={22} />
        </LineMark>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 6 },
  mark: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
