import { getDefaultProject, listProjects } from '@nowlane/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { useAccount, useAccountQuery, useDeviceValue, useRow } from '../../store/hooks';
import { NameRow } from './NameRow';
import { OptionRow } from './OptionRow';
import { THEME_PREFERENCE } from './themePreference';
import { useUpdateSettings } from './useUpdateSettings';

const THEMES = ['system', 'light', 'dark'] as const;

export function GeneralSection(): ReactNode {
  const user = useRow('user', useAccount().userId);
  const projects = useAccountQuery(({ rows }) => listProjects(rows));
  const defaultProject = useAccountQuery(getDefaultProject);
  const updateSettings = useUpdateSettings();
  const [theme, setTheme] = useDeviceValue(THEME_PREFERENCE);

  return (
    <>
      <ListCard>
        {user && <NameRow user={user} />}
        <OptionRow
          icon="folder"
          title={t('settings.defaultProject')}
          hint={t('settings.defaultProjectHint')}
          options={projects.map(({ id, name, colour }) => ({
            value: id,
            label: name,
            dotColor: colour,
          }))}
          value={defaultProject?.id}
          onChange={(defaultProjectId) => updateSettings({ defaultProjectId })}
        />
      </ListCard>
      <SectionHeader title={t('settings.appearance')} />
      <SegmentedControl
        role="radio"
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
    </>
  );
}
