import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useDeviceValue } from '../../store/hooks';
import { SignOutRow } from '../auth/SignOutRow';
import { FocusSettingsSection } from '../focus/FocusSettingsSection';
import { THEME_PREFERENCE } from './themePreference';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const [theme, setTheme] = useDeviceValue(THEME_PREFERENCE);
  return (
    <Screen header={<ScreenHeader title={t('navigation.Settings')} onBack={navigation.goBack} />}>
      <SectionHeader title={t('settings.appearance')} />
      <SegmentedControl
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <FocusSettingsSection />
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}
