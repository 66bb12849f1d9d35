import { zodResolver } from '@hookform/resolvers/zod';
import { notionConnectionSchema } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Sheet, type SheetBaseProps } from '../../components/Sheet';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { useConnectNotion } from './useNotionConnection';

const STEPS = ['create', 'share', 'copy'] as const;

export function NotionTokenSheet({ visible, onClose }: Omit<SheetBaseProps, 'title'>): ReactNode {
  const connection = useConnectNotion();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(notionConnectionSchema, {
      error: () => t('integrations.notion.invalidToken'),
    }),
    defaultValues: { token: '' },
  });
  const submitForm = handleSubmit((values) =>
    connection.mutate(values, {
      onSuccess() {
        reset();
        onClose();
      },
      onError: (error) => setError('token', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Sheet
      visible={visible}
      title={t('integrations.notion.connect')}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('integrations.connect')}
          loading={connection.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <NumberedSteps steps={STEPS.map((step) => t(`integrations.notion.steps.${step}`))} />
      <FormTextField
        control={control}
        name="token"
        label={t('integrations.notion.token')}
        placeholder={t('integrations.notion.tokenPlaceholder')}
        hint={t('integrations.credentialHint')}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
