import { listSessionsBetween, sumFocusSec, type Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useAccountQuery, useRow } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useOpenTask } from '../tasks/useOpenTask';
import { useTaskFocusTime } from './useTaskFocusTime';

type FocusHeadingProps = { title: string; caption: string; dotColor?: string };

export function FocusHeading({ title, caption, dotColor }: FocusHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" align="center" numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.captionRow}>
        {dotColor ? <Dot color={dotColor} /> : null}
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

function TaskHeading({ task }: { task: Task }): ReactNode {
  const openTask = useOpenTask();
  const project = useRow('project', task.projectId);
  const { label } = useTaskFocusTime(task.id);
  return (
    <Touchable onPress={() => openTask(task.id)}>
      <FocusHeading
        title={task.title}
        caption={project ? `${project.name} · ${label}` : label}
        dotColor={project?.colour}
      />
    </Touchable>
  );
}

function GoalHeading(): ReactNode {
  const progress = useAccountQuery((context) => ({
    spentMin: Math.round(
      sumFocusSec(listSessionsBetween(context, context.today, context.today), context.now) / 60,
    ),
    goalMin: context.settings.dailyFocusGoalMin,
  }));
  return <FocusHeading title={t('focus.untitled')} caption={t('focus.goalProgress', progress)} />;
}

/** Shows the task and its focus time or, without a task, the progress toward the daily goal. */
export function WorkHeading({ task }: { task: Task | undefined }): ReactNode {
  return task ? <TaskHeading task={task} /> : <GoalHeading />;
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
