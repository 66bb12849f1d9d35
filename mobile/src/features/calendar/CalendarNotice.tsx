import type { CalendarRange } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { useAccountState, useDeviceValue } from '../../store/hooks';
import { selectHasPro } from '../entitlement/entitlementCache';
import { CALENDAR_CACHE } from './calendarCache';
import { useMonthResults } from './useCalendarEvents';

/** Says why the events of the range are missing or outdated, so that it is not mistaken for free. */
export function CalendarNotice({ firstDate, lastDate }: CalendarRange): ReactNode {
  const navigation = useNavigation();
  const hasPro = useAccountState(selectHasPro);
  const [calendars] = useDeviceValue(CALENDAR_CACHE);
  const { isUnavailable } = useMonthResults(firstDate, lastDate);
  const stoppedCalendar = calendars.find(
    ({ integration }) => !hasPro || integration.status === 'expired',
  );

  if (stoppedCalendar) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle"
        message={t('calendar.stoppedUpdating', {
          name: stoppedCalendar.integration.externalTarget,
        })}
        actionLabel={t(hasPro ? 'integrations.reconnect' : 'calendar.showReason')}
        onAction={() => navigation.navigate('Integrations')}
      />
    );
  }
  return isUnavailable && <Banner icon="calendar" message={t('calendar.eventsUnavailable')} />;
}
