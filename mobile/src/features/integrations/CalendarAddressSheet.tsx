import { zodResolver } from '@hookform/resolvers/zod';
import { calendarConnectionSchema } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { useConnectCalendar } from './useCalendarConnection';

const SOURCES = ['google', 'outlook', 'icloud'] as const;
const STEPS = ['open', 'find', 'copy'] as const;

type CalendarAddressSheetProps = {
  visible: boolean;
  /** The calendar to reconnect. */
  integrationId?: string;
  onClose: () => void;
};

export function CalendarAddressSheet({
  visible,
  integrationId,
  onClose,
}: CalendarAddressSheetProps): ReactNode {
  const [source, setSource] = useState<(typeof SOURCES)[number]>('google');
  const connection = useConnectCalendar();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(calendarConnectionSchema, {
      error: () => t('integrations.calendar.invalidAddress'),
    }),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(({ address }) =>
    connection.mutate(
      { address, integrationId },
      {
        onSuccess() {
          reset();
          onClose();
        },
        onError: (error) => setError('address', { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <Sheet
      visible={visible}
      title={t('integrations.calendar.connect')}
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
      <SegmentedControl
        label={t('integrations.calendar.source')}
        options={SOURCES.map((value) => ({
          value,
          label: t(`integrations.calendar.sources.${value}.name`),
        }))}
        value={source}
        onChange={setSource}
      />
      <NumberedSteps
        steps={STEPS.map((step) => t(`integrations.calendar.sources.${source}.${step}`))}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('integrations.calendar.address')}
        placeholder={t('integrations.calendar.addressPlaceholder')}
        hint={t('integrations.credentialHint')}
        inputMode="url"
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
