import { updateTask, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { DurationSheet } from '../../components/DurationSheet';
import { t } from '../../i18n';
import { CandidateRow } from './CandidateRow';
import { PagedSection } from './PagedSection';
import type { PlanDraft } from './usePlanDraft';
import type { PlanFlow } from './usePlanFlow';

type CandidateSectionProps = {
  title: string;
  candidates: readonly { task: Task; caption: string }[];
  initialRowCount?: number;
  flow: PlanFlow;
  draft: PlanDraft;
};

export function CandidateSection({
  title,
  candidates,
  initialRowCount,
  flow,
  draft,
}: CandidateSectionProps): ReactNode {
  const [editedTask, setEditedTask] = useState<Task | null>(null);

  function setEstimate(taskId: string, estimateMin: number): void {
    flow.commitStep((context) => updateTask(context, taskId, { estimateMin }));
  }

  return (
    <>
      <PagedSection
        title={title}
        items={candidates}
        initialRowCount={initialRowCount}
        renderRow={({ task, caption }) => (
          <CandidateRow
            key={task.id}
            task={task}
            caption={caption}
            isSelected={draft.selectedTaskIds.has(task.id)}
            onToggle={() => draft.setSelected([task.id], !draft.selectedTaskIds.has(task.id))}
            onSetEstimate={(estimateMin) => setEstimate(task.id, estimateMin)}
            onEditEstimate={() => setEditedTask(task)}
          />
        )}
      />
      {editedTask && (
        <DurationSheet
          visible
          title={t('planning.choose.estimate')}
          value={editedTask.estimateMin}
          onChange={(estimateMin) => setEstimate(editedTask.id, estimateMin)}
          onClose={() => setEditedTask(null)}
        />
      )}
    </>
  );
}
