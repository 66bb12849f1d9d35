import {
  listSubtasks,
  MINUTE_MS,
  SHORT_START_MIN,
  toEpochMs,
  type Agenda,
  type Instant,
  type Task,
} from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { EnterTransition } from '../../components/EnterTransition';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter, type Formatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { useStartFocus } from '../focus/useStartFocus';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { TaskSummary } from '../tasks/TaskSummary';
import { useCompleteTask } from '../tasks/useCompleteTask';
import { useOpenTask } from '../tasks/useOpenTask';

type NowCardProps = { task: Task; agenda: Agenda; onSkip: () => void };

function getCountdownText(
  { nowStartAt, nextFixedItem }: Agenda,
  now: Date,
  formatter: Formatter,
): string | null {
  function formatTimeUntil(instant: Instant): string {
    return formatter.formatLongDuration(
      Math.ceil((toEpochMs(instant) - toEpochMs(now)) / MINUTE_MS),
    );
  }

  if (nextFixedItem && (!nowStartAt || nextFixedItem.startAt < nowStartAt)) {
    const { title, startAt } = nextFixedItem;
    return t('today.now.timeUntil', { title, duration: formatTimeUntil(startAt) });
  }
  return nowStartAt && t('today.now.startsIn', { duration: formatTimeUntil(nowStartAt) });
}

export function NowCard({ task, agenda, onSkip }: NowCardProps): ReactNode {
  const { id: taskId, title } = task;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const openTask = useOpenTask();
  const completeTask = useCompleteTask();
  const startFocus = useStartFocus();
  const countdownText = useAccountQuery(({ now }) => getCountdownText(agenda, now, formatter));
  const nextSubtask = useAccountQuery(({ rows }) =>
    listSubtasks(rows, taskId).find(({ done }) => !done),
  );

  return (
    <Card variant="accent" testID="now-card" style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="overline" color="accent">
          {t(agenda.nowStartAt ? 'today.now.upNext' : 'today.now.title')}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          style={styles.fill}
        >
          {countdownText}
        </Text>
      </View>
      <EnterTransition key={taskId} offsetY={SPACING.sm} style={styles.row}>
        <Checkbox
          label={t('tasks.completeTask', { title })}
          checked={false}
          color={PRIORITY_STYLES[task.priority]?.color}
          onChange={() => completeTask(taskId)}
        />
        <Touchable onPress={() => openTask(taskId)} style={styles.body}>
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <TaskSummary taskId={taskId} impliedDate={formatter.today} />
          {nextSubtask && (
            <Text variant="caption" numberOfLines={2} style={styles.nextSubtask}>
              {t('today.now.nextSubtask', { title: nextSubtask.title })}
            </Text>
          )}
        </Touchable>
      </EnterTransition>
      {agenda.isNowRunning ? (
        <Button
          icon="clock"
          label={t('today.now.openFocus')}
          onPress={() => navigation.navigate('Focus')}
          style={styles.actions}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            compact
            icon="play"
            label={t('today.now.startFocus')}
            aria-label={t('today.now.startFocusOn', { title })}
            onPress={() => startFocus({ taskId })}
            style={styles.primaryAction}
          />
          <View style={styles.secondaryActions}>
            <Button
              compact
              variant="secondary"
              label={t('today.now.shortStart', { minutes: SHORT_START_MIN })}
              onPress={() => startFocus({ taskId, plannedMin: SHORT_START_MIN })}
              style={styles.shortStart}
            />
            {agenda.later.length > 0 && (
              <IconButton
                variant="filled"
                icon="skip-forward"
                iconSize={18}
                label={t('today.now.skip')}
                onPress={onSkip}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  body: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.checkbox },
  nextSubtask: { marginTop: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  // The secondary actions grow only after they have wrapped onto their own line.
  primaryAction: { flexGrow: 100 },
  secondaryActions: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  shortStart: { flexGrow: 1 },
});
