import type { LocalDate } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DateSheet } from '../../components/DateSheet';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { t } from '../../i18n';
import { useDeviceValue } from '../../store/hooks';
import { CALENDAR_PREFERENCES } from './calendarPreferences';

type CalendarOptionsProps = { date: LocalDate; onChangeDate: (date: LocalDate) => void };

/** The options button and its sheets. */
export function CalendarOptions({ date, onChangeDate }: CalendarOptionsProps): ReactNode {
  const navigation = useNavigation();
  const [preferences, setPreferences] = useDeviceValue(CALENDAR_PREFERENCES);
  const [sheet, setSheet] = useState<'options' | 'date' | null>(null);

  return (
    <>
      <IconButton
        icon="sliders"
        label={t('calendar.options')}
        onPress={() => setSheet('options')}
      />
      <Sheet
        visible={sheet === 'options'}
        title={t('calendar.options')}
        onClose={() => setSheet(null)}
      >
        <ListCard>
          <ListRow
            icon="calendar"
            title={t('calendar.goToDate')}
            onPress={() => setSheet('date')}
          />
          <SwitchRow
            icon="check-square"
            title={t('calendar.showCompleted')}
            value={preferences.showsCompleted}
            onChange={(showsCompleted) => setPreferences({ ...preferences, showsCompleted })}
          />
          <SwitchRow
            icon="repeat"
            title={t('calendar.showPreviews')}
            value={preferences.showsPreviews}
            onChange={(showsPreviews) => setPreferences({ ...preferences, showsPreviews })}
          />
          <ListRow
            icon="link"
            title={t('calendar.connectedCalendars')}
            onPress={() => {
              setSheet(null);
              navigation.navigate('Integrations');
            }}
          />
        </ListCard>
      </Sheet>
      <DateSheet
        visible={sheet === 'date'}
        title={t('calendar.goToDate')}
        value={date}
        onChange={onChangeDate}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
