import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { SETTINGS_PAGES } from './settingsPages';
import { SettingsScreen } from './SettingsScreen';

export function SettingsPageScreen({ navigation, route }: ScreenProps<'SettingsPage'>): ReactNode {
  const page = SETTINGS_PAGES.find(({ name }) => name === route.params.pageName);
  if (!page) return <SettingsScreen />;
  return (
    <Screen
      header={
        <ScreenHeader title={t(`settings.pages.${page.name}.title`)} onBack={navigation.goBack} />
      }
    >
      <page.Section />
    </Screen>
  );
}
