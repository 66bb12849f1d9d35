import { useState, type ReactNode } from 'react';
import { DurationSheet } from '../../components/DurationSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { t, useFormatter } from '../../i18n';
import { useSettings } from '../../store/hooks';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { getDurationSheetProps, DURATION_SETTINGS, type DurationSetting } from './durationSettings';

const SESSION_COUNTS = [2, 3, 4, 5, 6, 8];
const CHIME_INTERVALS_MIN = [0, 2, 5, 10, 15, 30];

type EditedSetting = DurationSetting | 'sessionsPerLongBreak' | 'overtimeChimeMin';

function formatSessionCount(count: number): string {
  return t('focus.sessions.count', { count });
}

function formatChimeInterval(minutes: number): string {
  return minutes === 0 ? t('common.off') : t('focus.settings.chimeInterval', { minutes });
}

export function FocusSettingsSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { formatLongDuration } = useFormatter();
  const [editedSetting, setEditedSetting] = useState<EditedSetting | null>(null);

  function closeSheet(): void {
    setEditedSetting(null);
  }

  return (
    <>
      <SectionHeader title={t('focus.settings.title')} />
      <ListCard>
        {DURATION_SETTINGS.map((name) => (
          <ListRow
            key={name}
            title={t(`focus.settings.${name}`)}
            value={formatLongDuration(settings[name])}
            onPress={() => setEditedSetting(name)}
          />
        ))}
        <ListRow
          title={t('focus.settings.sessionsPerLongBreak')}
          value={formatSessionCount(settings.sessionsPerLongBreak)}
          onPress={() => setEditedSetting('sessionsPerLongBreak')}
        />
        <SwitchRow
          title={t('focus.settings.sound')}
          value={settings.soundEnabled}
          onChange={(soundEnabled) => updateSettings({ soundEnabled })}
        />
        <ListRow
          title={t('focus.settings.overtimeChime')}
          value={formatChimeInterval(settings.overtimeChimeMin)}
          onPress={() => setEditedSetting('overtimeChimeMin')}
        />
      </ListCard>
      {DURATION_SETTINGS.map((name) => (
        <DurationSheet
          key={name}
          {...getDurationSheetProps(name)}
          visible={editedSetting === name}
          value={settings[name]}
          onChange={(value) => updateSettings({ [name]: value })}
          onClose={closeSheet}
        />
      ))}
      <OptionSheet
        visible={editedSetting === 'sessionsPerLongBreak'}
        title={t('focus.settings.sessionsPerLongBreak')}
        options={SESSION_COUNTS.map((value) => ({ value, label: formatSessionCount(value) }))}
        value={settings.sessionsPerLongBreak}
        onChange={(sessionsPerLongBreak) => updateSettings({ sessionsPerLongBreak })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={editedSetting === 'overtimeChimeMin'}
        title={t('focus.settings.overtimeChime')}
        subtitle={t('focus.settings.overtimeChimeHint')}
        options={CHIME_INTERVALS_MIN.map((value) => ({ value, label: formatChimeInterval(value) }))}
        value={settings.overtimeChimeMin}
        onChange={(overtimeChimeMin) => updateSettings({ overtimeChimeMin })}
        onClose={closeSheet}
      />
    </>
  );
}
