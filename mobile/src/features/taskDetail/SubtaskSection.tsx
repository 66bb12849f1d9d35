import {
  getVisibleTask,
  listSubtasks,
  moveSubtask,
  moveSubtaskToIndex,
  setSubtaskDone,
} from '@nowlane/core';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import type { TextInputHandle } from '../../components/TextInput';
import { t } from '../../i18n';
import type { DeviceValue } from '../../store/deviceValues';
import { useAccount, useAccountQuery, useDeviceValue } from '../../store/hooks';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { useCommit } from '../undo/useCommit';
import { AddSubtaskField } from './AddSubtaskField';
import { SubtaskList } from './SubtaskList';

/** From this length, the header offers "Hide done" and a shortcut to the add field. */
const LONG_LIST_LENGTH = 8;
const HIDE_DONE_SUBTASKS: DeviceValue<boolean> = { key: 'hideDoneSubtasks', defaultValue: false };

export const SubtaskSection = memo(function SubtaskSection({
  taskId,
}: {
  taskId: string;
}): ReactNode {
  const account = useAccount();
  const commit = useCommit();
  const { showSnackbar } = useSnackbar();
  const { completeTasks } = useTaskCommands();
  const inputRef = useRef<TextInputHandle>(null);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [prefersHidden, setPrefersHidden] = useDeviceValue(HIDE_DONE_SUBTASKS);

  const subtasks = useAccountQuery(({ rows }) => listSubtasks(rows, taskId));
  const totalCount = subtasks.length;
  const doneCount = subtasks.filter(({ done }) => done).length;
  const isLongList = totalCount >= LONG_LIST_LENGTH;
  const isDoneHidden = isLongList && prefersHidden;
  const visibleSubtasks = useMemo(
    () => subtasks.filter(({ done }) => !(done && isDoneHidden)),
    [subtasks, isDoneHidden],
  );

  const checkSubtask = useCallback(
    (subtaskId: string, done: boolean) => {
      const { rows } = account.getContext();
      const openSubtasks = listSubtasks(rows, taskId).filter((subtask) => !subtask.done);
      const title = openSubtasks.find(({ id }) => id === subtaskId)?.title;
      // A row that stays visible is its own Undo.
      const confirmation =
        title && isDoneHidden
          ? { message: t('tasks.completed', { title: abbreviateTitle(title) }) }
          : undefined;
      commit((context) => setSubtaskDone(context, subtaskId, done), confirmation);
      if (done && openSubtasks.length === 1 && getVisibleTask(rows, taskId)?.status !== 'done') {
        showSnackbar({
          message: t('taskDetail.subtasks.allDone'),
          actionLabel: t('taskDetail.subtasks.completeTask'),
          onAction: () => completeTasks([taskId]),
        });
      }
    },
    [account, commit, completeTasks, isDoneHidden, showSnackbar, taskId],
  );

  const moveByOne = useCallback(
    (subtaskId: string, direction: 'up' | 'down') =>
      commit((context) => moveSubtask(context, subtaskId, direction, isDoneHidden)),
    [commit, isDoneHidden],
  );

  const visibilityLabel = t(`taskDetail.subtasks.${isDoneHidden ? 'showDone' : 'hideDone'}`);
  return (
    <View>
      <SectionHeader
        title={t('taskDetail.subtasks.title')}
        detail={
          totalCount > 0 ? t('taskDetail.subtasks.progress', { doneCount, totalCount }) : undefined
        }
        actionLabel={isLongList && doneCount > 0 ? visibilityLabel : undefined}
        onAction={() => setPrefersHidden(!prefersHidden)}
        trailing={
          isLongList && (
            <IconButton
              variant="plain"
              icon="plus"
              color="accent"
              label={t('taskDetail.subtasks.jumpToAdd')}
              onPress={() => inputRef.current?.focus()}
            />
          )
        }
      />
      <Card padded={false}>
        <SubtaskList
          // A browser reports no layout for a row that only moved, so the list measures anew.
          key={String(isDoneHidden)}
          subtasks={visibleSubtasks}
          editedId={editedId}
          onEdit={setEditedId}
          onCheck={checkSubtask}
          onMove={moveByOne}
          onDrop={({ id }, target) =>
            commit((context) => moveSubtaskToIndex(context, id, subtasks.indexOf(target)))
          }
        />
        <AddSubtaskField taskId={taskId} subtaskCount={totalCount} inputRef={inputRef} />
      </Card>
    </View>
  );
});
