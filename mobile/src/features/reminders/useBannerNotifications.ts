import { useEffect, useEffectEvent, useLayoutEffect, useSyncExternalStore } from 'react';
import { useHasOpenModal } from '../../components/modalStack';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useCurrentRouteName } from '../../config/navigationRef';
import type { LocalNotification } from '../../services/notifications/types';
import type { ObservableValue } from '../../services/observableValue';
import { useServices } from '../../services/services';
import { abbreviateTitle } from '../tasks/taskLabels';

/** Returns the delivered notifications that the current screen does not show itself, oldest first. */
export function useBannerNotifications(
  banners: ObservableValue<LocalNotification[]>,
): LocalNotification[] {
  const { notifier } = useServices();
  const notifications = useSyncExternalStore(banners.subscribe, banners.getValue);
  const isFocusOpen = useCurrentRouteName() === 'Focus';

  // A user who leaves Focus has seen the end of the timer.
  useLayoutEffect(() => {
    if (!isFocusOpen) return;
    return () => {
      for (const { alert } of banners.getValue()) {
        if (alert.kind === 'timer') void notifier.dismissDelivered(alert.id);
      }
    };
  }, [isFocusOpen, banners, notifier]);

  return notifications.filter(({ alert }) => !isFocusOpen || alert.kind !== 'timer');
}

/** An open sheet covers the banner, so a notification that arrives then also shows as a snackbar. */
export function useCoveredBannerSnackbar(notification: LocalNotification | undefined): void {
  const hasOpenModal = useHasOpenModal();
  const { showSnackbar } = useSnackbar();
  const announceNotification = useEffectEvent(({ title, body }: LocalNotification) => {
    if (hasOpenModal) showSnackbar({ message: abbreviateTitle(title), detail: body });
  });

  useEffect(() => {
    if (notification) announceNotification(notification);
  }, [notification]);
}
