import { compareTaskTime, type Task } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EnterTransition } from '../../components/EnterTransition';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { ControlRow, type Control } from './ControlRow';
import { FocusHeading } from './FocusHeading';
import { FocusLayout } from './FocusLayout';
import { NextTaskCard } from './NextTaskCard';
import { TimeComparisonBars } from './TimeComparisonBars';
import { useBreak } from './useBreak';
import { useStartFocus } from './useStartFocus';
import { useSuggestedTasks } from './useSuggestedTasks';

/** Follows "Complete task": planned against actual time, then a break or the next task. */
export function SummaryView({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const startFocus = useStartFocus();
  const comparison = useAccountQuery((context) => compareTaskTime(context, task.id));
  const [nextTask] = useSuggestedTasks();
  const { label: breakLabel, startBreak } = useBreak(nextTask?.id);
  const controls: Control[] = [{ label: t('focus.summary.leave'), onPress: navigation.goBack }];
  if (nextTask) {
    controls.push({
      label: t('focus.summary.startNext'),
      icon: 'play',
      onPress: () => startFocus({ taskId: nextTask.id }),
    });
  }

  return (
    <FocusLayout
      overline={t('focus.title')}
      footer={
        <>
          <ControlRow controls={controls} />
          <Button icon="coffee" label={breakLabel} onPress={startBreak} />
        </>
      }
    >
      <EnterTransition offsetY={SPACING.md} style={styles.checkmark}>
        <ProgressRing progress={1} size={96} strokeWidth={6}>
          <Icon name="check" size={44} color="accent" />
        </ProgressRing>
      </EnterTransition>
      <FocusHeading title={t('focus.summary.title')} caption={task.title} />
      <Card style={styles.comparison}>
        <TimeComparisonBars {...comparison} />
      </Card>
      {nextTask && <NextTaskCard task={nextTask} />}
    </FocusLayout>
  );
}

const styles = StyleSheet.create({
  checkmark: { alignSelf: 'center', marginTop: SPACING.xl, marginBottom: SPACING.sm },
  comparison: { gap: SPACING.md, marginTop: SPACING.md },
});
