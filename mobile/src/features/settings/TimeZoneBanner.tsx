import { areZonesEquivalent } from '@nowlane/core';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { t, useFormatter } from '../../i18n';
import { getDeviceTimeZone } from '../../services/deviceTimeZone';
import type { DeviceValue } from '../../store/deviceValues';
import { useAccountState, useDeviceValue } from '../../store/hooks';
import { getZoneCity } from './timeZoneLabels';
import { useSwitchTimeZone } from './useSwitchTimeZone';

/** The account zone and the device zone of the last suggestion that the user dismissed. */
const DISMISSED_SUGGESTION: DeviceValue<string | null> = {
  key: 'dismissedTimeZoneSuggestion',
  defaultValue: null,
};

/** Offers the device's zone when its clock differs from the account's. */
export function TimeZoneBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  // The clock advances each minute and on every return to the foreground, which rereads the zone.
  const nowMs = useAccountState(({ status }) => status.nowMs);
  const accountZone = useFormatter().timeZone;
  const [dismissedSuggestion, setDismissedSuggestion] = useDeviceValue(DISMISSED_SUGGESTION);
  const switchTimeZone = useSwitchTimeZone();

  const deviceZone = getDeviceTimeZone();
  const suggestion = `${accountZone} ${deviceZone}`;
  if (suggestion === dismissedSuggestion || areZonesEquivalent(accountZone, deviceZone, nowMs)) {
    return null;
  }
  return (
    <Banner
      icon="globe"
      message={t('settings.timeZoneDiffers', { city: getZoneCity(deviceZone) })}
      detail={t('settings.timeZoneCurrent', { city: getZoneCity(accountZone) })}
      actionLabel={t('settings.timeZoneSwitch')}
      onAction={() => switchTimeZone(deviceZone)}
      onDismiss={() => setDismissedSuggestion(suggestion)}
      style={style}
    />
  );
}
