import type { Agenda } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EnterTransition } from '../../components/EnterTransition';
import { t, useFormatter } from '../../i18n';
import { SPACING, useLayout } from '../../theme';
import { formatDaySummary } from './daySummary';
import { QuickAddExamples } from './QuickAddExamples';

/** The part of the window between the project chips and the tab bar. */
const CONTENT_HEIGHT_RATIO = 0.66;

type EmptyDayProps = { agenda: Agenda; projectId: string | null };

/** Replaces the Now card when no open task belongs to today. */
export function EmptyDay({ agenda, projectId }: EmptyDayProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { height } = useLayout();

  function openPlanDay(): void {
    navigation.navigate('PlanDay');
  }

  if (agenda.completed.length > 0) {
    return (
      <EnterTransition offsetY={SPACING.lg}>
        <EmptyState
          illustration="allDone"
          title={t('today.allDone.title')}
          message={formatDaySummary(agenda, formatter)}
        >
          <Button variant="secondary" label={t('today.allDone.planMore')} onPress={openPlanDay} />
        </EmptyState>
      </EnterTransition>
    );
  }

  if (agenda.overdue.length + agenda.carriedOver.length + agenda.assigned.length > 0) {
    return (
      <EmptyState
        illustration="sunrise"
        title={t('today.freshStart.title')}
        message={t('today.freshStart.message')}
        actionLabel={t('planning.title')}
        actionIcon="sun"
        onAction={openPlanDay}
      />
    );
  }

  const isOnlyContent = agenda.undatedCount + agenda.replanned.length === 0;
  return (
    <EmptyState
      illustration="sunrise"
      title={t('today.empty.title')}
      message={t('today.empty.message')}
      style={isOnlyContent && { minHeight: height * CONTENT_HEIGHT_RATIO }}
    >
      <QuickAddExamples projectId={projectId} />
      {agenda.undatedCount > 0 ? (
        <Button icon="sun" label={t('planning.title')} onPress={openPlanDay} />
      ) : (
        <Button
          variant="secondary"
          icon="copy"
          label={t('today.empty.checklist')}
          onPress={() => navigation.navigate('Templates')}
        />
      )}
    </EmptyState>
  );
}
