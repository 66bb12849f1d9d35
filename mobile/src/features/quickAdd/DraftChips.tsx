import {
  addDays,
  getTargetProject,
  listAssignableMembers,
  listOccurrences,
  removeDraftTag,
  removeDraftValue,
  type DraftField,
  type DraftValues,
  type QuickAddDraft,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { PREVIEW_DATE_COUNT } from '../taskFields/RecurrenceSheet';
import { describeChips, type ChipDescription } from './chipDescriptions';

type DraftChipsProps = {
  draft: QuickAddDraft;
  values: DraftValues;
  onChange: (draft: QuickAddDraft) => void;
  onOpenPicker: (field: DraftField) => void;
};

export function DraftChips({ draft, values, onChange, onOpenPicker }: DraftChipsProps): ReactNode {
  const { getContext } = useAccount();
  const formatter = useFormatter();
  const { recurrence, dueDate } = values;
  const chips = describeChips(getContext(), values, formatter);
  const members = listAssignableMembers(getTargetProject(getContext(), values.projectId));
  const nextDates =
    recurrence && dueDate
      ? listOccurrences(recurrence, PREVIEW_DATE_COUNT, addDays(dueDate, 1))
      : [];

  function removeChip({ field, label }: ChipDescription): void {
    onChange(
      field === 'tags'
        ? removeDraftTag(getContext(), draft, label)
        : removeDraftValue(getContext(), draft, field),
    );
  }

  return (
    <>
      <ChipRow>
        {chips.map((chip) => (
          <Chip
            key={`${chip.field} ${chip.label}`}
            testID="draft-chip"
            variant={chip.isIncomplete ? 'warning' : 'accent'}
            label={chip.label}
            icon={chip.dotColor ? undefined : chip.icon}
            dotColor={chip.dotColor}
            onPress={() => onOpenPicker(chip.field)}
            onRemove={() => removeChip(chip)}
          />
        ))}
        {members.length > 0 && values.assigneeId === null && (
          <Chip
            variant="muted"
            icon="user"
            label={t('taskDetail.assign')}
            onPress={() => onOpenPicker('assigneeId')}
          />
        )}
        {draft.notes !== '' && (
          <Chip
            variant="accent"
            icon="file-text"
            label={draft.notes}
            removeLabel={t('quickAdd.removeNotes')}
            onRemove={() => onChange({ ...draft, notes: '' })}
          />
        )}
      </ChipRow>
      {nextDates.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('quickAdd.nextDates', {
            dates: nextDates.map(formatter.formatDayMonth).join(t('format.listSeparator')),
          })}
        </Text>
      )}
    </>
  );
}
