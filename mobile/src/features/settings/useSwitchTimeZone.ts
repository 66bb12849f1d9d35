import { setTimeZone } from '@nowlane/core';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';
import { getZoneCity } from './timeZoneLabels';

export function useSwitchTimeZone(): (timeZone: string) => void {
  const commit = useCommit();
  return (timeZone) =>
    commit((context) => setTimeZone(context, timeZone), {
      message: t('settings.timeZoneChanged', { city: getZoneCity(timeZone) }),
    });
}
