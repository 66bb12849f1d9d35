import type { ReactNode } from 'react';
import { ChooseStep } from './ChooseStep';
import { LeftoversStep } from './LeftoversStep';
import { ScheduleStep } from './ScheduleStep';
import { usePlanDraft } from './usePlanDraft';
import { usePlanFlow, type PlanFlow } from './usePlanFlow';

function DraftSteps({ flow }: { flow: PlanFlow }): ReactNode {
  const draft = usePlanDraft(flow);
  const Step = flow.step === 'schedule' ? ScheduleStep : ChooseStep;
  return <Step flow={flow} draft={draft} />;
}

export function PlanDayScreen(): ReactNode {
  const flow = usePlanFlow();
  const [leftover] = flow.leftovers;
  if (flow.step === 'leftovers' && leftover) return <LeftoversStep flow={flow} task={leftover} />;
  return <DraftSteps key={flow.date} flow={flow} />;
}
