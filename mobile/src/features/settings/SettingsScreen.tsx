import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { SignOutRow } from '../auth/SignOutRow';
import { FocusSettingsSection } from '../focus/FocusSettingsSection';
import { AboutSection } from './AboutSection';
import { DateTimeSection } from './DateTimeSection';
import { GeneralSection } from './GeneralSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const user = useRow('user', useAccount().userId);
  return (
    <Screen header={<ScreenHeader title={t('navigation.Settings')} onBack={navigation.goBack} />}>
      <GeneralSection />
      <FocusSettingsSection />
      <DateTimeSection />
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <ListRow icon="mail" title={t('settings.email')} subtitle={user?.email} />
        <SignOutRow />
      </ListCard>
      <AboutSection />
    </Screen>
  );
}
