import { getRow, SHORT_START_MIN, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DurationSheet } from '../../components/DurationSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccount, useSettings } from '../../store/hooks';
import { ControlRow } from './ControlRow';
import { CurrentSubtaskCard } from './CurrentSubtaskCard';
import { getDurationSheetProps } from './durationSettings';
import { WorkHeading } from './FocusHeading';
import { FocusLayout } from './FocusLayout';
import { TimerRing } from './TimerRing';
import { useBreak } from './useBreak';
import { useStartFocus } from './useStartFocus';
import { useSuggestedTasks } from './useSuggestedTasks';

type ReadyViewProps = {
  task: Task | undefined;
  onSelectTask: (taskId: string | undefined) => void;
};

/** The Focus screen while no timer runs. */
export function ReadyView({ task, onSelectTask }: ReadyViewProps): ReactNode {
  const { rows } = useAccount().getContext();
  const startFocus = useStartFocus();
  const { startBreak } = useBreak(task?.id);
  const { workMin } = useSettings();
  const suggestedTasks = useSuggestedTasks();
  const { formatTimer, formatLongDuration } = useFormatter();
  const [customMin, setCustomMin] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'length' | 'task' | null>(null);
  const plannedMin = customMin ?? workMin;
  const taskId = task?.id;

  return (
    <FocusLayout
      footer={
        <>
          <ControlRow
            controls={[
              {
                label: t('focus.actions.startShort', { minutes: SHORT_START_MIN }),
                onPress: () => startFocus({ taskId, plannedMin: SHORT_START_MIN }),
              },
              { label: t('focus.actions.break'), icon: 'coffee', onPress: startBreak },
            ]}
          />
          <Button
            icon="play"
            label={t('focus.actions.start')}
            onPress={() => startFocus({ taskId, plannedMin })}
          />
        </>
      }
    >
      <WorkHeading task={task} />
      <TimerRing digits={formatTimer(plannedMin * 60)} progress={1}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('focus.timer.ready')}
        </Text>
      </TimerRing>
      <ChipRow style={styles.chips}>
        <Chip
          dropdown
          icon="clock"
          label={formatLongDuration(plannedMin)}
          aria-label={t('focus.timer.length', { duration: formatLongDuration(plannedMin) })}
          onPress={() => setOpenSheet('length')}
        />
        {(task || suggestedTasks.length > 0) && (
          <Chip
            dropdown
            icon="check-square"
            label={t(task ? 'focus.task.change' : 'focus.task.choose')}
            onPress={() => setOpenSheet('task')}
          />
        )}
      </ChipRow>
      {task && <CurrentSubtaskCard taskId={task.id} />}
      <DurationSheet
        {...getDurationSheetProps('workMin')}
        visible={openSheet === 'length'}
        value={plannedMin}
        onChange={setCustomMin}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'task'}
        title={t('focus.task.choose')}
        options={[
          { value: null, label: t('focus.task.none'), icon: 'target' },
          ...suggestedTasks.map(({ id, title, projectId }) => ({
            value: id,
            label: title,
            dotColor: getRow(rows, 'project', projectId)?.colour,
          })),
        ]}
        value={taskId ?? null}
        onChange={(id: string | null) => onSelectTask(id ?? undefined)}
        onClose={() => setOpenSheet(null)}
      />
    </FocusLayout>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center' },
});
