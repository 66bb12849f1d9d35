import { calendarConnectionSchema } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { CredentialSheet } from './CredentialSheet';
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

  return (
    <CredentialSheet
      visible={visible}
      title={t('integrations.calendar.connect')}
      onClose={onClose}
      field={{
        label: t('integrations.calendar.address'),
        placeholder: t('integrations.calendar.addressPlaceholder'),
        inputMode: 'url',
      }}
      schema={calendarConnectionSchema.shape.address}
      invalidMessage={t('integrations.calendar.invalidAddress')}
      onConnect={(address) => connection.mutateAsync({ address, integrationId })}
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
    </CredentialSheet>
  );
}
