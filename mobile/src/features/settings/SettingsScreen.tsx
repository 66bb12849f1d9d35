import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { DeleteAccountRow } from '../auth/DeleteAccountRow';
import { SignOutRow } from '../auth/SignOutRow';
import { AboutSection } from './AboutSection';
import { GeneralSection } from './GeneralSection';
import { SETTINGS_PAGES } from './settingsPages';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useRow('user', useAccount().userId);
  return (
    <Screen header={<ScreenHeader title={t('navigation.Settings')} onBack={navigation.goBack} />}>
      <GeneralSection />
      <SectionHeader title={t('settings.preferences')} />
      <ListCard>
        {SETTINGS_PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.pages.${name}.title`)}
            subtitle={t(`settings.pages.${name}.summary`)}
            onPress={() => navigation.navigate('SettingsPage', { pageName: name })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <ListRow icon="mail" title={t('settings.email')} subtitle={user?.email} />
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
      <AboutSection />
    </Screen>
  );
}
