import { listSubtasks, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EnterTransition } from '../../components/EnterTransition';
import { InlineButton } from '../../components/InlineButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { TaskSummary } from '../tasks/TaskSummary';
import { BreakDownSheet } from './BreakDownSheet';

const BREAK_DOWN_DEFER_COUNT = 3;

function BreakDownOffer({ task }: { task: Task }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstStep = useAccountQuery(({ rows }) =>
    listSubtasks(rows, task.id).find(({ done }) => !done),
  );
  return (
    <Card variant="raised" style={styles.offer}>
      <Text variant="caption" color="textSecondary">
        {firstStep
          ? t('planning.leftovers.firstStep', { title: firstStep.title })
          : t('planning.leftovers.deferred', { count: task.deferCount })}
      </Text>
      <InlineButton
        label={t(firstStep ? 'planning.leftovers.addSteps' : 'planning.leftovers.breakDown')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.offerButton}
      />
      {isSheetOpen && <BreakDownSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

export function LeftoverCard({ task, hasNext }: { task: Task; hasNext: boolean }): ReactNode {
  const { isShort } = useLayout();
  return (
    <View>
      {hasNext && <Card style={styles.nextCard} />}
      <Card variant="accent" testID="leftover-card" aria-live="polite" style={styles.card}>
        <EnterTransition key={task.id} offsetY={SPACING.md} style={styles.content}>
          <TaskSummary taskId={task.id} />
          <Text variant="heading" numberOfLines={isShort ? 2 : 4} style={styles.title}>
            {task.title}
          </Text>
          {task.deferCount >= BREAK_DOWN_DEFER_COUNT && <BreakDownOffer task={task} />}
        </EnterTransition>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  nextCard: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: -SPACING.md,
    height: 60,
  },
  content: { gap: SPACING.md },
  title: { fontSize: 24, lineHeight: 32 },
  offer: { marginTop: SPACING.sm, alignItems: 'flex-start' },
  offerButton: { marginVertical: -SPACING.md },
});
