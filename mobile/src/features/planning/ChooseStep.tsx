import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { useQuickAdd } from '../quickAdd/useQuickAdd';
import {
  formatCommittedCaption,
  formatDeclinedCaption,
  formatSuggestionCaption,
} from './candidateCaptions';
import { CandidateSection } from './CandidateSection';
import { CapacityCard } from './CapacityCard';
import { PlanNotices } from './PlanNotices';
import { PlanStepScreen, StepTitle } from './PlanStepScreen';
import { StepButtons } from './StepButtons';
import type { PlanDraft } from './usePlanDraft';
import type { PlanFlow } from './usePlanFlow';

const MIN_VISIBLE_SUGGESTION_COUNT = 6;

export function ChooseStep({ flow, draft }: { flow: PlanFlow; draft: PlanDraft }): ReactNode {
  const { date, dayName } = flow;
  const { commitments, suggestions, selectedTaskIds, plan } = draft;
  const navigation = useNavigation();
  const context = useAccount().getContext();
  const formatter = useFormatter();
  const { isShort } = useLayout();
  const { openQuickAdd } = useQuickAdd();
  const suggestedTaskIds = suggestions.map(({ task }) => task.id);
  const addButton = (
    <Button
      variant="text"
      icon="plus"
      label={t('planning.choose.addTask')}
      onPress={() => openQuickAdd({ plannedDate: date })}
      style={styles.addButton}
    />
  );

  function openSchedule(): void {
    flow.setStep('schedule');
  }

  function skipSuggestions(): void {
    draft.setSelected(suggestedTaskIds, false);
    openSchedule();
  }

  if (commitments.flexibleTasks.length + suggestions.length === 0) {
    const hasBlocks = plan.blocks.length > 0;
    return (
      <PlanStepScreen
        step="choose"
        footer={
          <StepButtons
            label={t(hasBlocks ? 'common.continue' : 'common.done')}
            onPress={hasBlocks ? openSchedule : () => navigation.goBack()}
          />
        }
      >
        <PlanNotices flow={flow} />
        <EmptyState
          illustration="sunrise"
          title={t('planning.choose.emptyTitle')}
          message={t('planning.choose.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      </PlanStepScreen>
    );
  }

  const capacityCard = (
    <CapacityCard draft={draft}>
      {plan.load !== 'light' && (
        <Text variant="caption" color="textSecondary">
          {t(`planning.capacity.${plan.load}Hint`)}
        </Text>
      )}
    </CapacityCard>
  );

  return (
    <PlanStepScreen
      step="choose"
      onSkip={skipSuggestions}
      footer={
        <>
          {!isShort && capacityCard}
          <StepButtons
            label={t('common.continue')}
            onPress={openSchedule}
            onBack={flow.leftovers.length > 0 ? () => flow.setStep('leftovers') : undefined}
          />
        </>
      }
    >
      <StepTitle
        title={t(`planning.choose.title.${dayName}`)}
        subtitle={t('planning.choose.subtitle')}
      />
      <PlanNotices flow={flow} />
      {isShort && capacityCard}
      <CandidateSection
        title={t(`planning.choose.committed.${dayName}`)}
        candidates={commitments.flexibleTasks.map((task) => ({
          task,
          caption: selectedTaskIds.has(task.id)
            ? formatCommittedCaption(task, context, formatter)
            : formatDeclinedCaption(task, date, formatter),
        }))}
        flow={flow}
        draft={draft}
      />
      <CandidateSection
        title={t('planning.choose.suggestions')}
        candidates={suggestions.map((suggestion) => ({
          task: suggestion.task,
          caption: formatSuggestionCaption(suggestion, context, formatter),
        }))}
        initialRowCount={Math.max(
          MIN_VISIBLE_SUGGESTION_COUNT,
          suggestedTaskIds.map((id) => selectedTaskIds.has(id)).lastIndexOf(true) + 1,
        )}
        flow={flow}
        draft={draft}
      />
      {addButton}
    </PlanStepScreen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: SPACING.sm },
});
