import { listGeofences } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useLocationPermission } from './useLocationPermission';

function MissingPermissionBanner(): ReactNode {
  const { showSnackbar } = useSnackbar();
  const { access, requestAccess } = useLocationPermission();
  if (access === undefined || access === 'granted') return null;

  async function enableLocation(): Promise<void> {
    if ((await requestAccess('background')) === 'granted') return;
    showSnackbar({
      message: t('locationReminders.inactive'),
      actionLabel: t('locationReminders.openSettings'),
      onAction: () => void Linking.openSettings(),
    });
  }

  return (
    <Banner
      icon="map-pin"
      tone="warning"
      message={t('locationReminders.inactive')}
      detail={t('locationReminders.inactiveDetail')}
      actionLabel={t('locationReminders.turnOn')}
      onAction={enableLocation}
      style={styles.banner}
    />
  );
}

/** Warns a phone that has location reminders, perhaps from another device, and cannot monitor them. */
export function LocationPermissionBanner(): ReactNode {
  const { geofencing } = useServices();
  const hasGeofences = useAccountQuery(({ rows }) => listGeofences(rows).length > 0);
  return geofencing && hasGeofences ? <MissingPermissionBanner /> : null;
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
