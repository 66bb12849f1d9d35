import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useHasOpenModal } from '../../components/modalStack';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import type { DeviceValue } from '../../store/deviceValues';
import { useDeviceValue } from '../../store/hooks';
import { ALERT_STATUS } from './alertStatus';
import { useNotificationPermission } from './useNotificationPermission';

/** Long enough to reopen Quick add for another task without being asked. */
const IDLE_DELAY_MS = 2_000;

const WAS_ASKED: DeviceValue<boolean> = { key: 'notificationPermissionAsked', defaultValue: false };

/** Asks once, with the reason, when there is a first alert to deliver and no sheet is open. */
export function NotificationPermissionSheet(): ReactNode {
  const { permission, enableNotifications } = useNotificationPermission();
  const [{ hasAlerts }] = useDeviceValue(ALERT_STATUS);
  const [wasAsked, setWasAsked] = useDeviceValue(WAS_ASKED);
  const [isOpen, setIsOpen] = useState(false);
  const shouldAsk = !useHasOpenModal() && hasAlerts && !wasAsked && permission === 'undetermined';

  useEffect(() => {
    if (!shouldAsk) return;
    const timer = setTimeout(() => setIsOpen(true), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldAsk]);

  function closeSheet(): void {
    setWasAsked(true);
    setIsOpen(false);
  }

  function allowNotifications(): void {
    closeSheet();
    void enableNotifications?.();
  }

  return (
    <Sheet
      visible={isOpen}
      title={t('reminders.permission.title')}
      header={null}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('reminders.permission.allow')} onPress={allowNotifications} />
          <Button variant="text" label={t('reminders.permission.notNow')} onPress={closeSheet} />
        </>
      }
    >
      <EmptyState
        illustration="bell"
        title={t('reminders.permission.title')}
        message={t('reminders.permission.reason')}
      />
    </Sheet>
  );
}
