import { zodResolver } from '@hookform/resolvers/zod';
import { calendarConnectionSchema } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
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
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge tone="accent" label={index + 1} style={styles.stepNumber} />
          <Text style={styles.stepText}>
            {t(`integrations.calendar.sources.${source}.${step}`)}
          </Text>
        </View>
      ))}
      <FormTextField
        control={control}
        name="address"
        label={t('integrations.calendar.address')}
        placeholder={t('integrations.calendar.addressPlaceholder')}
        hint={t('integrations.calendar.addressHint')}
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
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepNumber: { minWidth: 24, justifyContent: 'center' },
  stepText: { flex: 1 },
});
