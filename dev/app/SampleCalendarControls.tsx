import { getErrorMessage } from '@nowlane/mobile/src/api/errorMessage';
import { Button } from '@nowlane/mobile/src/components/Button';
import { useSnackbar } from '@nowlane/mobile/src/components/SnackbarProvider';
import { CALENDAR_CACHE } from '@nowlane/mobile/src/features/calendar/calendarCache';
import { useCalendarRefresh } from '@nowlane/mobile/src/features/calendar/useCalendarEvents';
import { useProGate } from '@nowlane/mobile/src/features/entitlement/useProGate';
import { useConnectCalendar } from '@nowlane/mobile/src/features/integrations/useCalendarConnection';
import { useAccount, useDeviceValue } from '@nowlane/mobile/src/store/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FAKE_CALENDAR_NAME, getFakeCalendarAddress } from '../demo/fakeCalendarAddress';

/** Connects the fake calendar in one tap, and makes it refuse its token. */
export function SampleCalendarControls(): ReactNode {
  const { http, userId } = useAccount();
  const { requirePro } = useProGate();
  const { showSnackbar } = useSnackbar();
  const connection = useConnectCalendar();
  const refresh = useCalendarRefresh();
  const [calendars] = useDeviceValue(CALENDAR_CACHE);
  const isConnected = calendars.some(
    ({ integration }) =>
      integration.externalTarget === FAKE_CALENDAR_NAME && integration.status === 'connected',
  );
  const command = useMutation({
    async mutationFn(isRefused: boolean) {
      await http.post(`/dev/calendar/${userId}`, { isRefused });
      if (isRefused) await refresh.refetch();
      else await connection.mutateAsync({ address: getFakeCalendarAddress(userId) });
    },
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });

  return (
    <Button
      variant="text"
      icon="tool"
      label={isConnected ? 'Refuse the sample’s token' : 'Use the sample calendar'}
      loading={command.isPending}
      onPress={() => requirePro('integrations', () => command.mutate(isConnected))}
    />
  );
}
