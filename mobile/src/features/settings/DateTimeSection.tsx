import { settingsFieldsSchema } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { t, useFormatter } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { OptionRow } from './OptionRow';
import { getZoneCity } from './timeZoneLabels';
import { TimeZoneSheet } from './TimeZoneSheet';
import { useUpdateSettings } from './useUpdateSettings';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const DATE_ORDERS = settingsFieldsSchema.shape.dateOrder.options;
const CLOCK_FORMATS = settingsFieldsSchema.shape.clockFormat.options;

export function DateTimeSection(): ReactNode {
  const { timeZone, formatWeekday } = useFormatter();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          title={t('settings.timeZone')}
          value={getZoneCity(timeZone)}
          onPress={() => setIsZoneSheetOpen(true)}
        />
        <OptionRow
          title={t('settings.weekStart')}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'long') }))}
          value={settings.weekStart}
          onChange={(weekStart) => updateSettings({ weekStart })}
        />
        <OptionRow
          title={t('settings.dateOrder')}
          hint={t('settings.dateOrderHint')}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`settings.dateOrders.${value}`),
            description: t(`settings.dateOrderExamples.${value}`),
          }))}
          value={settings.dateOrder}
          onChange={(dateOrder) => updateSettings({ dateOrder })}
        />
        <OptionRow
          title={t('settings.clockFormat')}
          options={CLOCK_FORMATS.map((value) => ({
            value,
            label: t(`settings.clockFormats.${value}`),
          }))}
          value={settings.clockFormat}
          onChange={(clockFormat) => updateSettings({ clockFormat })}
        />
      </ListCard>
      <TimeZoneSheet visible={isZoneSheetOpen} onClose={() => setIsZoneSheetOpen(false)} />
    </>
  );
}
