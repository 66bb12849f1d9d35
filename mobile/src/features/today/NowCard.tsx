import {
  MINUTE_MS,
  SHORT_START_MIN,
  toEpochMs,
  toInstant,
  type Agenda,
  type Instant,
  type Task,
} from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t, useFormatter, type Formatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useStartFocus } from '../focus/useStartFocus';
import { TaskSelectionContext, useTaskActions } from '../tasks/taskActionsContext';
import { abbreviateTitle } from '../tasks/taskLabels';
import { TaskRow } from '../tasks/TaskRow';
import { NowTask } from './NowTask';

type NowCardProps = {
  task: Task;
  agenda: Agenda;
  onSkip: () => void;
  onBeforeComplete: () => void;
};

function getCountdownText(
  { nowStartAt, currentEvent, nextFixedItem }: Agenda,
  now: Date,
  formatter: Formatter,
): string | null {
  function formatTimeUntil(instant: Instant): string {
    return formatter.formatLongDuration(
      Math.ceil((toEpochMs(instant) - toEpochMs(now)) / MINUTE_MS),
    );
  }

  if (currentEvent) {
    const title = abbreviateTitle(currentEvent.title || t('calendar.untitledEvent'));
    return t('today.now.eventUntil', {
      title,
      time: formatter.formatTime(toInstant(currentEvent.endMs)),
    });
  }
  if (nextFixedItem && (!nowStartAt || nextFixedItem.startAt < nowStartAt)) {
    const title = nextFixedItem.title || t('calendar.untitledEvent');
    return t('today.now.timeUntil', { title, duration: formatTimeUntil(nextFixedItem.startAt) });
  }
  return nowStartAt && t('today.now.startsIn', { duration: formatTimeUntil(nowStartAt) });
}

export function NowCard({ task, agenda, onSkip, onBeforeComplete }: NowCardProps): ReactNode {
  const { id: taskId, title } = task;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const startFocus = useStartFocus();
  const { openSheet } = useTaskActions();
  const countdownText = useAccountQuery(({ now }) => getCountdownText(agenda, now, formatter));
  const isSelecting = useContext(TaskSelectionContext).size > 0;

  if (isSelecting) {
    return (
      <Card variant="accent" padded={false}>
        <TaskRow taskId={taskId} impliedDate={formatter.today} />
      </Card>
    );
  }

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
          maxFontSizeMultiplier={1.5}
          style={styles.fill}
        >
          {countdownText}
        </Text>
      </View>
      <NowTask key={taskId} task={task} onBeforeComplete={onBeforeComplete} />
      {agenda.isNowRunning ? (
        <Button
          icon="clock"
          label={t('focus.actions.backToWork')}
          onPress={() => navigation.navigate('Focus')}
          style={styles.actions}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            compact
            icon="play"
            label={t('focus.actions.start')}
            aria-label={t('today.now.startFocusOn', { title })}
            onPress={() => startFocus({ taskId })}
            style={styles.primaryAction}
          />
          <View style={styles.secondaryActions}>
            <Button
              compact
              variant="secondary"
              label={t('focus.actions.startShort', { minutes: SHORT_START_MIN })}
              onPress={() => startFocus({ taskId, plannedMin: SHORT_START_MIN })}
              style={styles.shortStart}
            />
            <IconButton
              variant="filled"
              icon="skip-forward"
              iconSize={18}
              label={t('today.now.skip')}
              onPress={agenda.later.length > 0 ? onSkip : () => openSheet('reschedule', [taskId])}
            />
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
