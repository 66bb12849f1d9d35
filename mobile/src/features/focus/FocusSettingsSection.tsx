import { useState, type ReactNode } from 'react';
import { DurationSheet } from '../../components/DurationSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { t, useFormatter } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { OptionRow } from '../settings/OptionRow';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { getDurationSheetProps, type DurationSetting } from './durationSettings';

const SESSION_COUNTS = [2, 3, 4, 5, 6, 8];
const CHIME_INTERVALS_MIN = [0, 2, 5, 10, 15, 30];

function DurationRow({ name }: { name: DurationSetting }): ReactNode {
  const value = useSettings()[name];
  const updateSettings = useUpdateSettings();
  const { formatLongDuration } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = getDurationSheetProps(name);
  return (
    <>
      <ListRow
        title={sheetProps.title}
        value={formatLongDuration(value)}
        onPress={() => setIsOpen(true)}
      />
      <DurationSheet
        {...sheetProps}
        visible={isOpen}
        value={value}
        onChange={(durationMin) => updateSettings({ [name]: durationMin })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function FocusSettingsSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListCard>
      <DurationRow name="workMin" />
      <DurationRow name="shortBreakMin" />
      <DurationRow name="longBreakMin" />
      <OptionRow
        title={t('focus.settings.sessionsPerLongBreak')}
        options={SESSION_COUNTS.map((count) => ({
          value: count,
          label: t('focus.sessions.count', { count }),
        }))}
        value={settings.sessionsPerLongBreak}
        onChange={(sessionsPerLongBreak) => updateSettings({ sessionsPerLongBreak })}
      />
      <DurationRow name="dailyFocusGoalMin" />
      <SwitchRow
        title={t('focus.settings.sound')}
        value={settings.soundEnabled}
        onChange={(soundEnabled) => updateSettings({ soundEnabled })}
      />
      <OptionRow
        title={t('focus.settings.overtimeChime')}
        hint={t('focus.settings.overtimeChimeHint')}
        options={CHIME_INTERVALS_MIN.map((minutes) => ({
          value: minutes,
          label: minutes === 0 ? t('common.off') : t('focus.settings.chimeInterval', { minutes }),
        }))}
        value={settings.overtimeChimeMin}
        onChange={(overtimeChimeMin) => updateSettings({ overtimeChimeMin })}
      />
    </ListCard>
  );
}
