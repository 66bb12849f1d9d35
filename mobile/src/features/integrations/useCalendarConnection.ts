import type { CalendarConnection, Integration } from '@nowlane/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { connectCalendar } from '../../api/calendar';
import { getErrorMessage } from '../../api/errorMessage';
import { disconnectIntegration } from '../../api/integrations';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { CALENDAR_CACHE } from '../calendar/calendarCache';
import { CALENDAR_QUERY_KEY } from '../calendar/useCalendarEvents';

export function useConnectCalendar(): UseMutationResult<Integration, Error, CalendarConnection> {
  const { http } = useAccount();
  const queryClient = useQueryClient();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    mutationFn: (connection) => connectCalendar(http, connection),
    async onSuccess({ externalTarget }) {
      await queryClient.resetQueries({ queryKey: CALENDAR_QUERY_KEY });
      showSnackbar({ message: t('integrations.connected', { name: externalTarget }) });
    },
  });
}

export function useDisconnectCalendar(): UseMutationResult<void, Error, Integration> {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    mutationFn: ({ id }) => disconnectIntegration(account.http, id),
    onSuccess(_result, { id, externalTarget }) {
      account.setDeviceValue(
        CALENDAR_CACHE,
        account.getDeviceValue(CALENDAR_CACHE).filter(({ integration }) => integration.id !== id),
      );
      // This also cancels a request in flight, whose result would restore the calendar.
      void queryClient.resetQueries({ queryKey: CALENDAR_QUERY_KEY });
      showSnackbar({ message: t('integrations.disconnected', { name: externalTarget }) });
    },
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });
}
