import { addSubtask, deleteSubtask, LIMITS, listSubtasks, type Task } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PickerFooter } from '../../components/PickerFooter';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useCommit } from '../undo/useCommit';

/** Adds subtasks. They are not part of the plan, so its Undo keeps them. */
export function BreakDownSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const commit = useCommit();
  const subtasks = useAccountQuery(({ rows }) =>
    listSubtasks(rows, task.id).filter(({ done }) => !done),
  );
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function saveStep(): boolean {
    if (!commit((context) => addSubtask(context, task.id, text))) {
      setError(t(text.trim() ? 'planning.breakDown.full' : 'planning.breakDown.blank'));
      return false;
    }
    setText('');
    setError(undefined);
    return true;
  }

  function saveAndClose(): void {
    if (!text.trim() || saveStep()) onClose();
  }

  return (
    <Sheet
      visible
      title={t('planning.leftovers.breakDown')}
      subtitle={t('planning.breakDown.hint')}
      onClose={saveAndClose}
      contentStyle={styles.content}
      footer={<PickerFooter onDone={saveAndClose} />}
    >
      {subtasks.length > 0 && (
        <ListCard>
          {subtasks.map(({ id, title }) => (
            <ListRow
              key={id}
              title={title}
              trailing={
                <IconButton
                  variant="plain"
                  icon="x"
                  iconSize={16}
                  label={t('common.removeItem', { label: title })}
                  onPress={() =>
                    commit((context) => deleteSubtask(context, id), {
                      message: t('planning.breakDown.removed'),
                    })
                  }
                />
              }
            />
          ))}
        </ListCard>
      )}
      <TextField
        autoFocus
        label={t('planning.breakDown.field')}
        placeholder={t('planning.breakDown.placeholder')}
        value={text}
        error={error}
        maxLength={LIMITS.titleLength}
        enterKeyHint="next"
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={saveStep}
        trailing={
          <IconButton variant="plain" icon="plus" label={t('common.add')} onPress={saveStep} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
