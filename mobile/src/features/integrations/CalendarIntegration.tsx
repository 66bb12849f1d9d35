import { LIMITS } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useDeviceValue } from '../../store/hooks';
import { CALENDAR_CACHE } from '../calendar/calendarCache';
import { useCalendarRefresh } from '../calendar/useCalendarEvents';
import { useProGate } from '../entitlement/useProGate';
import { CalendarAddressSheet } from './CalendarAddressSheet';
import { ConnectionRow } from './ConnectionRow';
import { IntegrationCard } from './IntegrationCard';
import { useDisconnectCalendar } from './useCalendarConnection';

export function CalendarIntegration(): ReactNode {
  const [calendars] = useDeviceValue(CALENDAR_CACHE);
  const refresh = useCalendarRefresh();
  const disconnection = useDisconnectCalendar();
  const { hasPro, requirePro } = useProGate();
  const { CalendarIntegrationFooter } = useServices().slots;
  const [sheet, setSheet] = useState<{ integrationId?: string } | null>(null);
  const hasCalendars = calendars.length > 0;

  function openAddressSheet(integrationId?: string): void {
    requirePro('integrations', () => setSheet({ integrationId }));
  }

  return (
    <IntegrationCard
      icon="calendar"
      title={t('integrations.calendar.title')}
      subtitle={t('integrations.calendar.subtitle')}
      description={t('integrations.calendar.description')}
    >
      {refresh.error && (
        <Banner tone="warning" icon="cloud-off" message={getErrorMessage(refresh.error)} />
      )}
      {calendars.map(({ integration }) => (
        <ConnectionRow
          key={integration.id}
          integration={integration}
          name={integration.externalTarget}
          disconnectMessage={t('integrations.calendar.disconnectMessage')}
          onReconnect={() => openAddressSheet(integration.id)}
          onDisconnect={() => disconnection.mutate(integration)}
        />
      ))}
      {calendars.length < LIMITS.calendarsPerAccount && (
        <Button
          variant={hasCalendars ? 'secondary' : 'primary'}
          label={t(`integrations.calendar.${hasCalendars ? 'connectAnother' : 'connect'}`)}
          onPress={() => openAddressSheet()}
        />
      )}
      {hasCalendars && hasPro && (
        <Button
          variant="text"
          icon="refresh-cw"
          label={t('integrations.calendar.refresh')}
          loading={refresh.isFetching}
          onPress={() => void refresh.refetch()}
        />
      )}
      {CalendarIntegrationFooter && <CalendarIntegrationFooter />}
      <CalendarAddressSheet visible={sheet !== null} {...sheet} onClose={() => setSheet(null)} />
    </IntegrationCard>
  );
}
