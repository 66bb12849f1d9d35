import { splitPastedText, type DraftTask, type QuickAddDraft } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { ROW_PADDING } from '../../theme';
import { DraftTaskBadges } from './DraftTaskBadges';

const MAX_PREVIEW_TASKS = 10;

type DraftLinesPreviewProps = {
  draft: QuickAddDraft;
  tasks: readonly DraftTask[];
  onChange: (draft: QuickAddDraft) => void;
};

/** Offers the two ways to save text of several lines, and lists the tasks of the first. */
export function DraftLinesPreview({ draft, tasks, onChange }: DraftLinesPreviewProps): ReactNode {
  const omittedCount = tasks.length - MAX_PREVIEW_TASKS;
  return (
    <>
      <SegmentedControl
        role="radio"
        label={t('quickAdd.lineMode')}
        options={[
          {
            value: 'tasks',
            label: t('quickAdd.linesAsTasks', { count: splitPastedText(draft.text).length }),
          },
          { value: 'notes', label: t('quickAdd.linesAsNotes') },
        ]}
        value={draft.lineMode}
        onChange={(lineMode) => onChange({ ...draft, lineMode })}
      />
      {tasks.length > 1 && (
        <ListCard>
          {tasks.slice(0, MAX_PREVIEW_TASKS).map((task, index) => (
            <View key={index} testID="task-preview" style={styles.row}>
              <Text variant="row" numberOfLines={1}>
                {task.title}
              </Text>
              <DraftTaskBadges task={task} />
            </View>
          ))}
          {omittedCount > 0 && (
            <Text variant="caption" color="textSecondary" style={styles.row}>
              {t('quickAdd.moreTasks', { count: omittedCount })}
            </Text>
          )}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: ROW_PADDING, paddingVertical: 10 } });
