import { createTask, parseAccountText, type QuickAddDefaults } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';

type QuickAddSheetProps = { defaults: QuickAddDefaults; onClose: () => void };

export function QuickAddSheet({ defaults, onClose }: QuickAddSheetProps): ReactNode {
  const commit = useCommit();
  const [text, setText] = useState(defaults.text ?? '');

  function saveTask(): void {
    const result = commit((context) => {
      const parsed = parseAccountText(context, text, defaults);
      const projectId = parsed.projectId ?? defaults.projectId;
      return createTask(context, { ...(!parsed.dueDate && defaults), ...parsed, projectId });
    });
    if (result) onClose();
  }

  return (
    <Sheet
      visible
      title={t('quickAdd.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveTask} />}
    >
      <TextField autoFocus label={t('quickAdd.field')} value={text} onChangeText={setText} />
    </Sheet>
  );
}
