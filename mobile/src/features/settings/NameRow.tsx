import { zodResolver } from '@hookform/resolvers/zod';
import { buildDiff, LIMITS, userFieldsSchema, type User } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';

const nameFormSchema = userFieldsSchema.pick({ displayName: true });

export function NameRow({ user }: { user: User }): ReactNode {
  const commit = useCommit();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    values: { displayName: user.displayName },
  });
  const submitForm = handleSubmit((fields) => {
    commit(() => buildDiff('user', user, fields));
    setIsOpen(false);
  });

  return (
    <>
      <ListRow
        icon="user"
        title={t('settings.name')}
        value={user.displayName}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('settings.nameTitle')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('settings.name')}
          hint={t('settings.nameHint')}
          invalidMessage={t('settings.nameRequired')}
          maxLength={LIMITS.nameLength}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      </Sheet>
    </>
  );
}
