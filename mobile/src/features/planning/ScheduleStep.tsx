import {
  applyDayPlan,
  applyPlanSelection,
  fromLogicalDateTime,
  getIntervalMin,
  getRow,
  PROJECT_DEFAULTS,
  toInstant,
  toLocalDateTime,
  toTimeSpan,
  type PlanBlock,
  type Rows,
} from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimeSheet } from '../../components/TimeSheet';
import { t, useFormatter, type Formatter } from '../../i18n';
import { useAccountQuery, useSettings } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { TimeGrid, type GridBlock } from '../calendar/TimeGrid';
import { useCalendarEvents } from '../calendar/useCalendarEvents';
import { abbreviateTitle } from '../tasks/taskLabels';
import { CapacityCard } from './CapacityCard';
import { PlanStepScreen, StepTitle } from './PlanStepScreen';
import { ScheduleNotes } from './ScheduleNotes';
import { StepButtons } from './StepButtons';
import type { PlanDraft } from './usePlanDraft';
import type { PlanFlow } from './usePlanFlow';

function toGridBlock(block: PlanBlock, rows: Rows, { formatDuration }: Formatter): GridBlock {
  const { id, title, projectId, estimateMin } = block.task;
  const extraMin = getIntervalMin(block) - (estimateMin ?? Infinity);
  return {
    ...toTimeSpan(block),
    id,
    title,
    color: getRow(rows, 'project', projectId)?.colour ?? PROJECT_DEFAULTS.colour,
    detail:
      estimateMin && extraMin > 0
        ? t('planning.schedule.extraTime', {
            estimate: formatDuration(estimateMin),
            extra: formatDuration(extraMin),
          })
        : undefined,
  };
}

export function ScheduleStep({ flow, draft }: { flow: PlanFlow; draft: PlanDraft }): ReactNode {
  const { date, dayName } = flow;
  const { plan, commitments } = draft;
  const formatter = useFormatter();
  const { dayStartHour } = useSettings();
  const { isShort } = useLayout();
  const rows = useAccountQuery((context) => context.rows);
  const events = useCalendarEvents(date);
  const [editedBlock, setEditedBlock] = useState<PlanBlock>();

  return (
    <PlanStepScreen
      step="schedule"
      scrollable={false}
      onSkip={() => flow.finishPlan((context) => applyPlanSelection(context, plan))}
      footer={
        <StepButtons
          label={t(`planning.schedule.accept.${dayName}`)}
          onPress={() => flow.finishPlan((context) => applyDayPlan(context, plan))}
          onBack={() => flow.setStep('choose')}
        />
      }
    >
      {!isShort && (
        <StepTitle
          title={t(`planning.schedule.title.${dayName}`)}
          subtitle={t('planning.schedule.subtitle')}
        />
      )}
      <View style={styles.capacity}>
        <CapacityCard draft={draft}>
          <ScheduleNotes plan={plan} />
        </CapacityCard>
      </View>
      <TimeGrid
        dates={[date]}
        blocks={plan.blocks.map((block) => toGridBlock(block, rows, formatter))}
        events={events}
        initialScrollAt={toInstant(commitments.window.startMs)}
        onMove={draft.pinBlock}
        onResize={draft.resizeBlock}
        onPress={(id) => setEditedBlock(plan.blocks.find(({ taskId }) => taskId === id))}
      />
      {editedBlock && (
        <TimeSheet
          visible
          title={t('planning.schedule.startTime', {
            title: abbreviateTitle(editedBlock.task.title),
          })}
          value={toLocalDateTime(editedBlock.startMs, formatter.timeZone).time}
          onChange={(time) =>
            draft.pinBlock(
              editedBlock.taskId,
              fromLogicalDateTime(date, time, formatter.timeZone, dayStartHour),
            )
          }
          onClose={() => setEditedBlock(undefined)}
        />
      )}
    </PlanStepScreen>
  );
}

const styles = StyleSheet.create({
  capacity: { marginBottom: SPACING.sm },
});
