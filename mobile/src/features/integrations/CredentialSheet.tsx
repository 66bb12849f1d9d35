import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet, type SheetBaseProps } from '../../components/Sheet';
import type { TextFieldProps } from '../../components/TextField';
import { t } from '../../i18n';
import { SPACING } from '../../theme';

type CredentialSheetProps = SheetBaseProps & {
  field: Pick<TextFieldProps, 'label' | 'placeholder' | 'inputMode'>;
  schema: z.ZodType<string, string>;
  invalidMessage: string;
  onConnect: (credential: string) => Promise<unknown>;
  /** Tells the user where to find the credential. */
  children: ReactNode;
};

/** Asks for the secret that connects an integration. */
export function CredentialSheet({
  field,
  schema,
  invalidMessage,
  onConnect,
  children,
  ...sheetProps
}: CredentialSheetProps): ReactNode {
  const { control, formState, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(z.object({ credential: schema }), { error: () => invalidMessage }),
    defaultValues: { credential: '' },
  });
  const submitForm = handleSubmit(async ({ credential }) => {
    try {
      await onConnect(credential);
      reset();
      sheetProps.onClose();
    } catch (error) {
      setError('credential', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      {...sheetProps}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('integrations.connect')}
          loading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {children}
      <FormTextField
        {...field}
        control={control}
        name="credential"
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
