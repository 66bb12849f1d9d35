import { useState, type ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeSheet } from '../../components/TimeSheet';
import { t, useFormatter } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { OptionRow } from '../settings/OptionRow';
import { useUpdateSettings } from '../settings/useUpdateSettings';

const BUFFERS_MIN = [0, 5, 10, 15, 20, 30];
const DEFAULT_ESTIMATES_MIN = [10, 15, 20, 25, 30, 45, 60];
const DAY_START_HOURS = Array.from({ length: 13 }, (_, hour) => hour);

const TIME_PRESETS = {
  workStartTime: ['07:00', '08:00', '09:00', '10:00'],
  workEndTime: ['16:00', '17:00', '18:00', '21:00'],
  morningPromptTime: ['07:00', '08:00', '08:30', '09:00'],
  eveningPromptTime: ['17:00', '18:00', '20:00', '21:00'],
} as const;

type TimeRowProps = {
  name: keyof typeof TIME_PRESETS;
  subtitle?: string;
  isOptional?: boolean;
};

function TimeRow({ name, subtitle, isOptional = false }: TimeRowProps): ReactNode {
  const time = useSettings()[name];
  const updateSettings = useUpdateSettings();
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`planning.settings.${name}`);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={time ? formatTime(time) : t('common.off')}
        onPress={() => setIsOpen(true)}
      />
      <TimeSheet
        visible={isOpen}
        title={title}
        value={time}
        presets={TIME_PRESETS[name]}
        defaultTime={TIME_PRESETS[name][1]}
        onChange={(value) => updateSettings({ [name]: value })}
        onClear={isOptional ? () => updateSettings({ [name]: null }) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PlanningSettingsSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { formatHour, formatLongDuration } = useFormatter();
  const endsNextDay = settings.workEndTime <= settings.workStartTime;

  function toDurationOption(value: number): { value: number; label: string } {
    return { value, label: value === 0 ? t('common.none') : formatLongDuration(value) };
  }

  return (
    <>
      <SectionHeader title={t('planning.title')} />
      <ListCard>
        <TimeRow name="workStartTime" />
        <TimeRow
          name="workEndTime"
          subtitle={endsNextDay ? t('planning.settings.pastMidnight') : undefined}
        />
        <OptionRow
          title={t('planning.settings.buffer')}
          options={BUFFERS_MIN.map(toDurationOption)}
          value={settings.bufferMin}
          onChange={(bufferMin) => updateSettings({ bufferMin })}
        />
        <OptionRow
          title={t('planning.settings.defaultEstimate')}
          hint={t('planning.settings.defaultEstimateHint')}
          options={DEFAULT_ESTIMATES_MIN.map(toDurationOption)}
          value={settings.defaultEstimateMin}
          onChange={(defaultEstimateMin) => updateSettings({ defaultEstimateMin })}
        />
      </ListCard>
      <SectionHeader title={t('navigation.Today')} />
      <ListCard>
        <OptionRow
          title={t('planning.settings.dayStart')}
          hint={t('planning.settings.dayStartHint')}
          options={DAY_START_HOURS.map((value) => ({ value, label: formatHour(value) }))}
          value={settings.dayStartHour}
          onChange={(dayStartHour) => updateSettings({ dayStartHour })}
        />
        <SwitchRow
          title={t('planning.settings.nowOnly')}
          subtitle={t('planning.settings.nowOnlyHint')}
          value={settings.nowOnlyEnabled}
          onChange={(nowOnlyEnabled) => updateSettings({ nowOnlyEnabled })}
        />
      </ListCard>
      <SectionHeader title={t('planning.settings.prompts')} />
      <ListCard>
        <TimeRow name="morningPromptTime" isOptional />
        <TimeRow name="eveningPromptTime" isOptional />
      </ListCard>
    </>
  );
}
