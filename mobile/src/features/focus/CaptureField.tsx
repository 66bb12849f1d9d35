import { createTask, parseAccountText } from '@nowlane/core';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import type { DeviceValue } from '../../store/deviceValues';
import { useAccount, useDeviceValue } from '../../store/hooks';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';

const CAPTURE_DRAFT: DeviceValue<string> = { key: 'focusCaptureDraft', defaultValue: '' };

/** "Park a thought": creates a task, with the syntax of Quick add, without leaving the timer. */
export function CaptureField(): ReactNode {
  const account = useAccount();
  const commit = useCommit();
  const [text, setText] = useDeviceValue(CAPTURE_DRAFT);

  function saveTask(): void {
    const parsed = parseAccountText(account.getContext(), text);
    // Text that consists only of recognised phrases, such as "Friday", becomes the title.
    const draft = parsed.title ? parsed : { title: text.trim() };
    const message = t('focus.capture.saved', { title: abbreviateTitle(draft.title) });
    if (commit((context) => createTask(context, draft), { message })) setText('');
  }

  return (
    <TextField
      labelHidden
      label={t('focus.capture.label')}
      placeholder={t('focus.capture.placeholder')}
      icon="edit-3"
      enterKeyHint="done"
      autoComplete="off"
      value={text}
      onChangeText={setText}
      onSubmitEditing={saveTask}
      trailing={
        text.trim() !== '' && (
          <IconButton
            variant="plain"
            color="accent"
            icon="arrow-up"
            label={t('focus.capture.save')}
            onPress={saveTask}
          />
        )
      }
    />
  );
}
