import type { ReactNode } from 'react';
import { useServices } from '../../services/services';
import { AlertBanner } from './AlertBanner';
import { AlertResponseNavigator } from './AlertResponseNavigator';
import { NotificationPermissionSheet } from './NotificationPermissionSheet';

/** The parts of notifications that belong to no screen. It lays out above the navigator. */
export function AlertHost(): ReactNode {
  const { banners } = useServices().notifier;
  return (
    <>
      {banners ? <AlertBanner banners={banners} /> : <NotificationPermissionSheet />}
      <AlertResponseNavigator />
    </>
  );
}
