import { addDays, type LeftoverDecision, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Chip } from '../../components/Chip';
import { DateSheet } from '../../components/DateSheet';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';
import { useLayout } from '../../theme';
import { abbreviateTitle } from '../tasks/taskLabels';

/** At the default text size. Below it, a chip would leave the title one word per line. */
const MIN_CHIP_LAYOUT_WIDTH = 350;

type WrapUpRowProps = {
  task: Task;
  decision: LeftoverDecision;
  onChange: (decision: LeftoverDecision) => void;
};

/** An unfinished task, and what Wrap up will do with it. */
export function WrapUpRow({ task, decision, onChange }: WrapUpRowProps): ReactNode {
  const { title } = task;
  const { today, formatRelativeDay } = useFormatter();
  const project = useRow('project', task.projectId);
  const { width, fontScale } = useLayout();
  const hasChip = width / fontScale >= MIN_CHIP_LAYOUT_WIDTH;
  const [openSheet, setOpenSheet] = useState<'actions' | 'date' | null>(null);

  function formatDecision(value: LeftoverDecision): string {
    if (value.type !== 'plan') return t(`planning.decisions.${value.type}`);
    return value.date === today ? t('planning.decisions.keep') : formatRelativeDay(value.date);
  }

  function buildAction(icon: IconName, value: LeftoverDecision): SheetAction {
    return { icon, label: formatDecision(value), onPress: () => onChange(value) };
  }

  const label = formatDecision(decision);
  const openActions = (): void => setOpenSheet('actions');
  return (
    <>
      <ListRow
        title={title}
        dotColor={project?.colour}
        subtitle={hasChip ? undefined : label}
        onPress={hasChip ? undefined : openActions}
        trailing={
          hasChip && (
            <Chip
              dropdown
              label={label}
              aria-label={t('planning.wrapUp.changeDecision', { title, decision: label })}
              onPress={openActions}
            />
          )
        }
      />
      <ActionSheet
        visible={openSheet === 'actions'}
        title={abbreviateTitle(title)}
        onClose={() => setOpenSheet(null)}
        actions={[
          buildAction('sunrise', { type: 'plan', date: addDays(today, 1) }),
          {
            icon: 'calendar',
            label: t('planning.decisions.pickDay'),
            onPress: () => setOpenSheet('date'),
          },
          buildAction('check', { type: 'complete' }),
          task.recurrenceId
            ? buildAction('skip-forward', { type: 'skip' })
            : {
                ...buildAction('inbox', { type: 'someday' }),
                description: t('planning.decisions.somedayHint'),
              },
          buildAction('sun', { type: 'plan', date: today }),
        ]}
      />
      <DateSheet
        visible={openSheet === 'date'}
        title={t('planning.decisions.pickDay')}
        value={decision.type === 'plan' ? decision.date : null}
        minDate={today}
        onChange={(date) => onChange({ type: 'plan', date })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
