import {
  getDefaultPlanDate,
  listLeftovers,
  type AccountContext,
  type Action,
  type LocalDate,
  type Task,
} from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { t } from '../../i18n';
import { useAccount, useAccountQuery, useToday } from '../../store/hooks';
import { playHaptic } from '../../theme';
import type { PlanStep } from './PlanStepScreen';
import { useCommitGroup } from './useCommitGroup';

type DecisionResult = { message: string; detail?: string; taskId?: string };

export type PlanFlow = {
  date: LocalDate;
  /** Selects the wording. */
  dayName: 'today' | 'tomorrow';
  setDate: (date: LocalDate) => void;
  step: PlanStep;
  setStep: (step: PlanStep) => void;
  leftovers: readonly Task[];
  decisions: readonly DecisionResult[];
  lastDecision: DecisionResult | undefined;
  commitDecision: (action: Action, result: DecisionResult) => void;
  undoLastDecision: () => void;
  commitStep: (action: Action) => void;
  /** Commits `action`, closes the screen and offers one Undo for the whole flow. */
  finishPlan: (action: Action) => void;
};

export function usePlanFlow(): PlanFlow {
  const account = useAccount();
  const navigation = useNavigation();
  const today = useToday();
  const { commitStep, confirmSteps } = useCommitGroup();
  const [selectedDate, setDate] = useState(() => getDefaultPlanDate(account.getContext()));
  const [step, setStep] = useState<PlanStep>('leftovers');
  const [decisions, setDecisions] = useState<(DecisionResult & { undoStep: () => void })[]>([]);
  // The day can roll over while the screen is open.
  const date = selectedDate > today ? selectedDate : today;
  const dayName = date === today ? 'today' : 'tomorrow';
  const leftovers = useAccountQuery(
    useCallback((context: AccountContext) => listLeftovers(context, date), [date]),
  );

  useEffect(() => () => confirmSteps(t('planning.choicesSaved')), [confirmSteps]);

  return {
    date,
    dayName,
    setDate,
    step,
    setStep,
    leftovers,
    decisions,
    lastDecision: decisions.at(-1),
    commitDecision(action, result) {
      const undoStep = commitStep(action);
      playHaptic('selection');
      if (undoStep) setDecisions([...decisions, { ...result, undoStep }]);
    },
    undoLastDecision() {
      decisions.at(-1)?.undoStep();
      setDecisions(decisions.slice(0, -1));
      setStep('leftovers');
    },
    commitStep,
    finishPlan(action) {
      commitStep(action);
      playHaptic('success');
      confirmSteps(t(`planning.planned.${dayName}`));
      navigation.goBack();
    },
  };
}
